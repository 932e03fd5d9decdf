import {
  countDaysBetween,
  DAYS_PER_WEEK,
  type IsoDate,
  listWeekdays,
} from '../../domain/dates/calendar';
import type { OneTimeTask, Recurrence, Task } from '../../domain/tasks/task';
import { t } from '../../i18n';
import {
  formatDuration,
  formatRelativeDate,
  formatShortDate,
  formatTimeRange,
  formatWeekday,
  joinFacts,
} from '../../i18n/format';

const MIN_WEEKDAY_RANGE_LENGTH = 4;

/** Returns "Mon, Wed, Fri" or, for consecutive days, "Mon–Fri". */
function formatWeekdays(weekdays: number[], weekStart: number): string {
  const week = listWeekdays(weekStart);
  const indexes = week.flatMap((weekday, index) => (weekdays.includes(weekday) ? index : []));
  if (indexes.length === DAYS_PER_WEEK) return t('tasks.recurrence.daily');

  const names = indexes.map((index) => formatWeekday(weekStart + index, 'weekdayShort'));
  const isConsecutive = Math.max(...indexes) - Math.min(...indexes) + 1 === indexes.length;
  return isConsecutive && names.length >= MIN_WEEKDAY_RANGE_LENGTH
    ? t('tasks.recurrence.weekdayRange', { first: names[0] ?? '', last: names.at(-1) ?? '' })
    : names.join(', ');
}

export function formatRecurrence(recurrence: Recurrence, weekStart: number): string {
  switch (recurrence.mode) {
    case 'daily':
      return t('tasks.recurrence.daily');
    case 'weekdays':
      return formatWeekdays(recurrence.weekdays, weekStart);
    case 'interval':
      return t('tasks.recurrence.interval', { count: recurrence.everyNDays });
    case 'monthly':
      return t('tasks.recurrence.monthly', { count: recurrence.dayOfMonth, ordinal: true });
  }
}

/** Returns the time range, the duration of an untimed task, or null. */
export function formatTaskTime({ startTime, durationMin }: Task, use24h: boolean): string | null {
  if (startTime !== null) return formatTimeRange(startTime, durationMin, use24h);
  return durationMin === null ? null : formatDuration(durationMin);
}

/** Returns "Tomorrow · 09:00" or, while overdue, "Mon 15 Mar · 2 days ago". */
export function formatTodoDate(todo: OneTimeTask, today: IsoDate, use24h: boolean): string {
  const time = formatTaskTime(todo, use24h);
  if (todo.date === null) return joinFacts(time);
  const overdueDayCount = todo.completedAt === null ? countDaysBetween(todo.date, today) : 0;
  return overdueDayCount > 1
    ? joinFacts(formatShortDate(todo.date, today), t('dates.daysAgo', { count: overdueDayCount }))
    : joinFacts(formatRelativeDate(todo.date, today), time);
}

export function formatReminderOffset(offsetMin: number): string {
  return offsetMin === 0
    ? t('tasks.reminder.atStart')
    : t('tasks.reminder.minutesBefore', { count: offsetMin });
}
