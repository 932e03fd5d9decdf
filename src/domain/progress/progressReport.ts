import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekStartDate,
  type IsoDate,
  type IsoMonth,
  listDates,
} from '../dates/calendar';
import { sumDayFocusMinutes } from '../focus/focusMinutes';
import type { History } from '../history/history';
import type { TaskData } from '../plannerData';
import { countDayCompletions } from '../tasks/dayPlan';
import type { CompletionCount } from '../tasks/taskStatus';

export const PROGRESS_RANGES = ['days7', 'days30', 'weeks12'] as const;

export type ProgressRange = (typeof PROGRESS_RANGES)[number];

const PERIOD_COUNTS: Record<ProgressRange, number> = { days7: 7, days30: 30, weeks12: 12 };

export interface ProgressTotals extends CompletionCount {
  focusMin: number;
}

export interface DayProgress extends ProgressTotals {
  date: IsoDate;
}

/** One bar and one point: a day, or a week up to today. */
export interface PeriodProgress extends ProgressTotals {
  startDate: IsoDate;
  days: DayProgress[];
}

export interface ProgressReport {
  range: ProgressRange;
  today: IsoDate;
  /** Oldest first. The last period contains `today`. */
  periods: PeriodProgress[];
  totals: ProgressTotals;
}

export function isWeeklyRange(range: ProgressRange): boolean {
  return range === 'weeks12';
}

export function getRangeStartDate(
  range: ProgressRange,
  today: IsoDate,
  weekStart: number,
): IsoDate {
  const pastPeriodCount = PERIOD_COUNTS[range] - 1;
  return isWeeklyRange(range)
    ? addDays(getWeekStartDate(today, weekStart), -pastPeriodCount * DAYS_PER_WEEK)
    : addDays(today, -pastPeriodCount);
}

/** Returns the part of `history` that a range starting in `startMonth` reads. */
export function sliceHistory(history: History, startMonth: IsoMonth): History {
  return Object.fromEntries(Object.entries(history).filter(([month]) => month >= startMonth));
}

function sumTotals(items: ProgressTotals[]): ProgressTotals {
  const sumField = (field: keyof ProgressTotals): number =>
    items.reduce((sum, item) => sum + item[field], 0);
  return {
    completedCount: sumField('completedCount'),
    dueCount: sumField('dueCount'),
    focusMin: sumField('focusMin'),
  };
}

function calculateDayProgress(data: TaskData, date: IsoDate): DayProgress {
  const focusMin = sumDayFocusMinutes(data.history, date);
  return { date, focusMin, ...countDayCompletions(data, date) };
}

/** The history must be loaded from the month of the range's start date. */
export function calculateProgress(
  data: TaskData,
  range: ProgressRange,
  today: IsoDate,
  weekStart: number,
): ProgressReport {
  const rangeStartDate = getRangeStartDate(range, today, weekStart);
  const daysPerPeriod = isWeeklyRange(range) ? DAYS_PER_WEEK : 1;
  const periods = Array.from({ length: PERIOD_COUNTS[range] }, (_, index) => {
    const startDate = addDays(rangeStartDate, index * daysPerPeriod);
    const dayCount = Math.min(daysPerPeriod, countDaysBetween(startDate, today) + 1);
    const days = listDates(startDate, dayCount).map((date) => calculateDayProgress(data, date));
    return { startDate, days, ...sumTotals(days) };
  });
  return { range, today, periods, totals: sumTotals(periods) };
}

/** True if the loaded history has a completed task or a focus phase. */
export function hasProgress(history: History): boolean {
  return Object.values(history).some(
    ({ completions, completedTodos, focusSessions }) =>
      completions.length > 0 ||
      completedTodos.length > 0 ||
      focusSessions.some((session) => session.phase === 'focus'),
  );
}
