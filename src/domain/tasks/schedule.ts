import {
  addDays,
  getWeekday,
  MS_PER_DAY,
  SHORTEST_MONTH_DAY_COUNT,
  toEpochDay,
  toIsoDate,
  type EpochDay,
  type IsoDate,
} from '../dates/calendar';
import { memoizeByReference } from '../memoizeByReference';
import type { Recurrence, RepeatingTask, Schedule, SchedulePeriod } from './task';

/** An unpaused period of a task's schedule, with inclusive bounds. */
interface ActiveRange {
  firstDay: EpochDay;
  lastDay: EpochDay;
  matchesDay: (epochDay: EpochDay) => boolean;
}

function getEpochDayOfMonth(epochDay: EpochDay): number {
  return new Date(epochDay * MS_PER_DAY).getUTCDate();
}

function createDayMatcher(recurrence: Recurrence): ActiveRange['matchesDay'] {
  const { mode, weekdays, everyNDays, dayOfMonth } = recurrence;
  const startDay = toEpochDay(recurrence.startDate);
  switch (mode) {
    case 'daily':
      return () => true;
    case 'weekdays':
      return (epochDay) => weekdays.includes(getWeekday(epochDay));
    case 'interval':
      return (epochDay) => (epochDay - startDay) % everyNDays === 0;
    case 'monthly':
      return (epochDay) => {
        const day = getEpochDayOfMonth(epochDay);
        const isLastDayOfMonth =
          day >= SHORTEST_MONTH_DAY_COUNT && getEpochDayOfMonth(epochDay + 1) === 1;
        return isLastDayOfMonth ? dayOfMonth >= day : dayOfMonth === day;
      };
  }
}

const listActiveRanges = memoizeByReference((task: RepeatingTask): ActiveRange[] => {
  const ranges: ActiveRange[] = [];
  let periodStartDay = -Infinity;
  function addPeriod({ recurrence, paused }: Schedule, lastDay: EpochDay): void {
    const firstDay = Math.max(periodStartDay, toEpochDay(recurrence.startDate));
    const hasNoWeekday = recurrence.mode === 'weekdays' && recurrence.weekdays.length === 0;
    if (!paused && !hasNoWeekday) {
      ranges.push({ firstDay, lastDay, matchesDay: createDayMatcher(recurrence) });
    }
    periodStartDay = lastDay + 1;
  }
  for (const period of task.scheduleHistory) addPeriod(period, toEpochDay(period.endDate));
  addPeriod(task, Infinity);
  return ranges;
});

/** Checks the schedule that applied on `epochDay`. Completions and skips are not considered. */
export function isScheduledOn(task: RepeatingTask, epochDay: EpochDay): boolean {
  const range = listActiveRanges(task).find(({ lastDay }) => epochDay <= lastDay);
  return range !== undefined && epochDay >= range.firstDay && range.matchesDay(epochDay);
}

/** Lists the scheduled days from `startDay` through `endDay`, at most `maxCount` of them. */
export function listScheduledDays(
  task: RepeatingTask,
  startDay: EpochDay,
  endDay: EpochDay,
  maxCount = Infinity,
): EpochDay[] {
  const scheduledDays: EpochDay[] = [];
  for (const { firstDay, lastDay, matchesDay } of listActiveRanges(task)) {
    const rangeEndDay = Math.min(endDay, lastDay);
    for (let day = Math.max(startDay, firstDay); day <= rangeEndDay; day += 1) {
      if (scheduledDays.length === maxCount) return scheduledDays;
      if (matchesDay(day)) scheduledDays.push(day);
    }
  }
  return scheduledDays;
}

/** Lists the first `count` scheduled dates on or after `startDate`; none for a paused task. */
export function listNextDates(task: RepeatingTask, startDate: IsoDate, count: number): IsoDate[] {
  return listScheduledDays(task, toEpochDay(startDate), Infinity, count).map(toIsoDate);
}

function findFirstScheduledDate(task: RepeatingTask): IsoDate | undefined {
  return listScheduledDays(task, -Infinity, Infinity, 1).map(toIsoDate)[0];
}

/** Returns the first scheduled date, or the start date if `task` was paused on or before that. */
export function getFirstDate(task: RepeatingTask): IsoDate {
  const { paused, recurrence } = task.scheduleHistory[0] ?? task;
  return paused ? recurrence.startDate : (findFirstScheduledDate(task) ?? recurrence.startDate);
}

function hasScheduledDateBefore(task: RepeatingTask, date: IsoDate): boolean {
  const firstDate = findFirstScheduledDate(task);
  return firstDate !== undefined && firstDate < date;
}

function toScheduleKey({ recurrence, paused }: Schedule): string {
  const { mode, weekdays, everyNDays, dayOfMonth, startDate } = recurrence;
  const parameter = { daily: '', weekdays, interval: everyNDays, monthly: dayOfMonth }[mode];
  return `${paused} ${startDate} ${mode} ${String(parameter)}`;
}

export function isSameSchedule(first: Schedule, second: Schedule): boolean {
  return toScheduleKey(first) === toScheduleKey(second);
}

/** Returns the periods that cover every date before `today`. */
function listPastPeriods(task: RepeatingTask, today: IsoDate): SchedulePeriod[] {
  const endDate = addDays(today, -1);
  const { recurrence, paused } =
    task.scheduleHistory.find((period) => period.endDate >= endDate) ?? task;
  const earlierPeriods = task.scheduleHistory.filter((period) => period.endDate < endDate);
  return [...earlierPeriods, { recurrence, paused, endDate }];
}

/** Applies `schedule` from `today`. Earlier dates keep the schedule that applied then. */
export function changeSchedule(
  task: RepeatingTask,
  schedule: Schedule,
  today: IsoDate,
): RepeatingTask {
  const changedTask = { ...task, ...schedule, scheduleHistory: [] };
  if (!hasScheduledDateBefore(task, today)) {
    // With no past to preserve, only an explicit new start date may make past dates due.
    const hasNewStartDate = schedule.recurrence.startDate !== task.recurrence.startDate;
    if (hasNewStartDate || !hasScheduledDateBefore(changedTask, today)) return changedTask;
  }

  const periods = listPastPeriods(task, today);
  const lastPeriod = periods.at(-1);
  const continuesLastPeriod = lastPeriod !== undefined && isSameSchedule(lastPeriod, schedule);
  return { ...changedTask, scheduleHistory: continuesLastPeriod ? periods.slice(0, -1) : periods };
}
