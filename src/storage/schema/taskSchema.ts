import * as v from 'valibot';

import {
  DAY_OF_MONTH_RANGE,
  DEFAULT_TASK_COLOR,
  DURATION_RANGE_MIN,
  EVERY_N_DAYS_RANGE,
  REMINDER_OFFSET_RANGE_MIN,
  TASK_COLORS,
  type Task,
} from '../../domain/tasks/task';
import {
  createIntegerSchema,
  dateSchema,
  idSchema,
  instantSchema,
  timeSchema,
  weekdaySchema,
} from './primitives';

/** Above the editor's limits, so that a long title does not hide a task and its history. */
const MAX_TEXT_LENGTH = 2000;

const flagSchema = v.nullish(v.boolean(), false);
const weekdaysSchema = v.array(weekdaySchema);
const everyNDaysSchema = createIntegerSchema(EVERY_N_DAYS_RANGE);
const dayOfMonthSchema = createIntegerSchema(DAY_OF_MONTH_RANGE);

/** A parameter is validated only in the mode that uses it. */
const recurrenceEntries = {
  weekdays: v.fallback(weekdaysSchema, () => []),
  everyNDays: v.fallback(everyNDaysSchema, EVERY_N_DAYS_RANGE.min),
  dayOfMonth: v.fallback(dayOfMonthSchema, DAY_OF_MONTH_RANGE.min),
  startDate: dateSchema,
};

const recurrenceSchema = v.variant('mode', [
  v.object({ mode: v.literal('daily'), ...recurrenceEntries }),
  v.object({
    mode: v.literal('weekdays'),
    ...recurrenceEntries,
    weekdays: v.pipe(weekdaysSchema, v.nonEmpty()),
  }),
  v.object({ mode: v.literal('interval'), ...recurrenceEntries, everyNDays: everyNDaysSchema }),
  v.object({ mode: v.literal('monthly'), ...recurrenceEntries, dayOfMonth: dayOfMonthSchema }),
]);

const scheduleEntries = { recurrence: recurrenceSchema, paused: flagSchema };

const scheduleHistorySchema = v.pipe(
  v.array(v.object({ ...scheduleEntries, endDate: dateSchema })),
  v.checkItems((period, index, periods) => period.endDate > (periods[index - 1]?.endDate ?? '')),
);

const textSchema = v.pipe(v.string(), v.maxLength(MAX_TEXT_LENGTH));

const taskEntries = {
  id: idSchema,
  title: v.pipe(textSchema, v.regex(/\S/)),
  notes: v.nullish(textSchema, ''),
  startTime: v.nullish(timeSchema, null),
  durationMin: v.nullish(createIntegerSchema(DURATION_RANGE_MIN), null),
  reminderEnabled: flagSchema,
  reminderOffsetMin: v.nullish(createIntegerSchema(REMINDER_OFFSET_RANGE_MIN), 0),
  alarm: flagSchema,
  color: v.fallback(v.picklist(TASK_COLORS), DEFAULT_TASK_COLOR),
  createdAt: instantSchema,
  updatedAt: instantSchema,
};

/** A field that does not apply to the task's kind. */
const unusedFieldSchema = v.fallback(v.null(), null);

// To-dos come first: segments hold thousands of them, and each option that fails allocates an issue.
export const taskSchema: v.GenericSchema<unknown, Task> = v.variant('kind', [
  v.object({
    ...taskEntries,
    kind: v.literal('oneTime'),
    recurrence: unusedFieldSchema,
    paused: v.fallback(v.literal(false), false),
    date: v.nullish(dateSchema, null),
    completedAt: v.nullish(instantSchema, null),
  }),
  v.object({
    ...taskEntries,
    ...scheduleEntries,
    kind: v.literal('repeating'),
    scheduleHistory: v.nullish(scheduleHistorySchema, () => []),
    importedThroughDate: v.optional(dateSchema),
    date: unusedFieldSchema,
    completedAt: unusedFieldSchema,
  }),
]);
