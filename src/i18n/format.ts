import {
  addDays,
  countDaysBetween,
  getMonthStartDate,
  type IsoDate,
  type IsoMonth,
} from '../domain/dates/calendar';
import {
  type LocalTime,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toLocalTime,
  toMinuteOfDay,
} from '../domain/dates/localTime';
import { formatDatePattern, formatTimePattern } from '../domain/dates/zonedTime';
import { t } from '.';
import { dates } from './en/dates';

type DateStyle = Exclude<keyof typeof dates.patterns, 'time12h'>;
type WeekdayStyle = 'weekday' | 'weekdayShort' | 'weekdayNarrow';

const REFERENCE_SUNDAY = '2023-01-01';

export function formatDate(date: IsoDate, style: DateStyle): string {
  return formatDatePattern(date, dates.patterns[style]);
}

function isSameYear(first: IsoDate, second: IsoDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

/** Returns "Fri 19 Mar", with the year if it differs from the year of `today`. */
export function formatShortDate(date: IsoDate, today: IsoDate): string {
  return formatDate(date, isSameYear(date, today) ? 'short' : 'shortWithYear');
}

/** Returns "Friday, 19 March", with the year if it differs from the year of `today`. */
export function formatLongDate(date: IsoDate, today: IsoDate): string {
  return formatDate(date, isSameYear(date, today) ? 'long' : 'longWithYear');
}

/** Returns "19 March", with the year if it differs from the year of `today`. */
export function formatDayMonth(date: IsoDate, today: IsoDate): string {
  return formatDate(date, isSameYear(date, today) ? 'dayMonth' : 'dayMonthYear');
}

/** Returns "Yesterday", "Today", "Tomorrow" or the short date. */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === -1) return t('dates.yesterday');
  if (dayOffset === 0) return t('dates.today');
  if (dayOffset === 1) return t('dates.tomorrow');
  return formatShortDate(date, today);
}

/** Returns "November 2026, December 2026". */
export function formatMonths(months: IsoMonth[]): string {
  return months.map((month) => formatDate(getMonthStartDate(month), 'monthYear')).join(', ');
}

/** `weekday` 0 is Sunday. */
export function formatWeekday(weekday: number, style: WeekdayStyle): string {
  return formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
}

export function formatTime(time: LocalTime, use24h: boolean): string {
  return use24h ? time : formatTimePattern(time, dates.patterns.time12h);
}

/** Returns "07:00", "07:00–07:30" or, past midnight, "23:30–00:30 +1". */
export function formatTimeRange(
  startTime: LocalTime,
  durationMin: number | null,
  use24h: boolean,
): string {
  const start = formatTime(startTime, use24h);
  if (durationMin === null) return start;
  const endMinute = toMinuteOfDay(startTime) + durationMin;
  const end = formatTime(toLocalTime(endMinute), use24h);
  const key = endMinute >= MINUTES_PER_DAY ? 'dates.timeRangePastMidnight' : 'dates.timeRange';
  return t(key, { start, end });
}

/** Returns "45 min", "2 h" or "1 h 30 min". */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / MINUTES_PER_HOUR);
  const minutes = durationMin % MINUTES_PER_HOUR;
  if (hours === 0) return t('dates.minutes', { count: minutes });
  return minutes === 0
    ? t('dates.hours', { hours })
    : t('dates.hoursAndMinutes', { hours, minutes });
}

/** Returns "1,250". */
export function formatInteger(value: number): string {
  return t('common.integer', { value });
}

/** Returns "67%". */
export function formatPercent(percent: number): string {
  return t('common.percent', { percent });
}

/** Makes the space in each 12-hour time of `text` non-breaking. */
export function preventTimeWrap(text: string): string {
  return text.replace(/(\d) (?=[AP]M\b)/g, '$1\u00a0');
}

/** Joins the non-empty `facts` with a spaced middle dot. */
export function joinFacts(...facts: (string | null)[]): string {
  return facts.filter(Boolean).join(' · ');
}
