import { addDays, DAYS_PER_WEEK, getWeekday, type IsoDate, toEpochDay } from '../dates/calendar';
import {
  createRecurrence,
  EVERY_N_DAYS_RANGE,
  type Recurrence,
  type RepeatingTask,
} from '../tasks/task';
import { listCompletedDates } from './habitHistory';
import type { LoopHabit } from './loopExport';

/** Breaks ties, so that a habit without history gets days spread over the week. */
const WEEKDAY_PREFERENCE = [1, 3, 5, 2, 4, 6, 0];

function listMostCompletedWeekdays(completedDates: IsoDate[], weekdayCount: number): number[] {
  const completedWeekdays = completedDates.map((date) => getWeekday(toEpochDay(date)));
  return WEEKDAY_PREFERENCE.map((weekday, rank) => ({
    weekday,
    rank,
    completionCount: completedWeekdays.filter((other) => other === weekday).length,
  }))
    .sort(
      (first, second) => second.completionCount - first.completionCount || first.rank - second.rank,
    )
    .slice(0, weekdayCount)
    .map(({ weekday }) => weekday)
    .sort();
}

/** Returns the recurrence that applies from `today`. */
export function proposeRecurrence(habit: LoopHabit, today: IsoDate): Recurrence {
  const { repetitionCount, intervalDays } = habit.frequency;
  const startDate = habit.dateRange?.startDate ?? today;
  if (repetitionCount >= intervalDays) return createRecurrence(startDate);

  const completedDates = listCompletedDates(habit.marks);
  if (repetitionCount === 1 && intervalDays <= EVERY_N_DAYS_RANGE.max) {
    const lastCompletedDate = completedDates.at(-1) ?? today;
    return createRecurrence(lastCompletedDate, { mode: 'interval', everyNDays: intervalDays });
  }
  const weekdayCount = Math.max(1, Math.round((DAYS_PER_WEEK * repetitionCount) / intervalDays));
  const weekdays = listMostCompletedWeekdays(completedDates, weekdayCount);
  return createRecurrence(startDate, { mode: 'weekdays', weekdays });
}

/** The past is daily, because Loop has marked each date that its frequency did not require. */
export function createScheduleHistory(
  { dateRange, isArchived }: LoopHabit,
  recurrence: Recurrence,
  today: IsoDate,
): RepeatingTask['scheduleHistory'] {
  if (dateRange === null || dateRange.startDate >= today) return [];
  if (recurrence.mode === 'daily' && !isArchived) return [];
  const endDate = isArchived && dateRange.endDate < today ? dateRange.endDate : addDays(today, -1);
  return [{ recurrence: createRecurrence(dateRange.startDate), paused: false, endDate }];
}
