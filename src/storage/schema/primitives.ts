import * as v from 'valibot';

import { isIsoDate } from '../../domain/dates/calendar';
import { LOCAL_TIME_PATTERN } from '../../domain/dates/localTime';

const ISO_INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)?$/;

export const idSchema = v.pipe(v.string(), v.nonEmpty());
export const dateSchema = v.pipe(v.string(), v.check(isIsoDate));
export const timeSchema = v.pipe(v.string(), v.regex(LOCAL_TIME_PATTERN));
export const instantSchema = v.pipe(
  v.string(),
  v.check((text) => ISO_INSTANT_PATTERN.test(text) && !Number.isNaN(Date.parse(text))),
);

export function createIntegerSchema(range: { min: number; max: number }): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(range.min), v.maxValue(range.max));
}

export const weekdaySchema = createIntegerSchema({ min: 0, max: 6 });
/** May be fractional. */
export const durationSchema = v.pipe(v.number(), v.minValue(0), v.finite());
export const countSchema = createIntegerSchema({ min: 0, max: Number.MAX_SAFE_INTEGER });
