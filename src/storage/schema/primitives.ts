import * as v from 'valibot';

import { isIsoDate } from '../../domain/dates/calendar';
import { LOCAL_TIME_PATTERN } from '../../domain/dates/localTime';

// These run for every field of every record. Without a JIT, `v.pipe` costs more than the checks in
// it, so each schema is a single `v.custom`.

const ISO_INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)?$/;

export const idSchema = v.custom<string>((input) => typeof input === 'string' && input !== '');
export const dateSchema = v.custom<string>(
  (input) => typeof input === 'string' && isIsoDate(input),
);
export const timeSchema = v.custom<string>(
  (input) => typeof input === 'string' && LOCAL_TIME_PATTERN.test(input),
);
export const instantSchema = v.custom<string>(
  (input) =>
    typeof input === 'string' &&
    ISO_INSTANT_PATTERN.test(input) &&
    !Number.isNaN(Date.parse(input)),
);
/** May be fractional. */
export const durationSchema = v.custom<number>(
  (input) => typeof input === 'number' && input >= 0 && input < Infinity,
);

export function createIntegerSchema(range: { min: number; max: number }): v.GenericSchema<number> {
  return v.custom<number>(
    (input) =>
      typeof input === 'number' &&
      Number.isInteger(input) &&
      input >= range.min &&
      input <= range.max,
  );
}

export const weekdaySchema = createIntegerSchema({ min: 0, max: 6 });
export const countSchema = createIntegerSchema({ min: 0, max: Number.MAX_SAFE_INTEGER });
