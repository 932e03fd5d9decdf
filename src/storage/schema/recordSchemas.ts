import * as v from 'valibot';

import { TIMER_PHASES, TIMER_STATUSES } from '../../domain/focus/timerState';
import { countSchema, dateSchema, durationSchema, idSchema, instantSchema } from './primitives';

const occurrenceEntries = { taskId: idSchema, date: dateSchema };

export const completionSchema = v.object({
  id: idSchema,
  ...occurrenceEntries,
  completedAt: instantSchema,
});

export const skipSchema = v.object(occurrenceEntries);

const snoozeSchema = v.object({ ...occurrenceEntries, fireAt: instantSchema });

/** Drops only the invalid snoozes. */
export const snoozesSchema = v.pipe(
  v.array(v.unknown()),
  v.transform((items) => items.filter((item) => v.is(snoozeSchema, item))),
);

export const focusSessionSchema = v.object({
  id: idSchema,
  taskId: v.nullish(idSchema, null),
  phase: v.picklist(TIMER_PHASES),
  plannedMin: durationSchema,
  actualSec: durationSchema,
  date: v.nullish(dateSchema),
  startedAt: instantSchema,
  endedAt: instantSchema,
  completed: v.boolean(),
});

export const timerStateSchema = v.pipe(
  v.object({
    status: v.picklist(TIMER_STATUSES),
    phase: v.picklist(TIMER_PHASES),
    intervalIndex: countSchema,
    taskId: v.nullish(idSchema, null),
    plannedMin: v.nullish(v.pipe(countSchema, v.minValue(1))),
    startedAt: v.nullish(instantSchema, null),
    endsAt: v.nullish(instantSchema, null),
    remainingSec: v.pipe(v.nullish(durationSchema, 0), v.transform(Math.ceil)),
    scheduledNotificationId: v.nullish(v.string(), null),
    finishedPhase: v.optional(v.picklist(TIMER_PHASES)),
  }),
  v.check(({ status, endsAt }) => status !== 'running' || endsAt !== null),
);
