/** A calendar date without a time or zone, `YYYY-MM-DD`. String order is date order. */
export type IsoDate = string;
/** A calendar month, `YYYY-MM`. */
export type IsoMonth = string;
/** Days since 1970-01-01. Loops over dates use this type. */
export type EpochDay = number;

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;
export const SHORTEST_MONTH_DAY_COUNT = 28;

const EPOCH_WEEKDAY = 4;
const ISO_DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

export function toEpochDay(date: IsoDate): EpochDay {
  return Date.parse(date) / MS_PER_DAY;
}

export function toIsoDate(epochDay: EpochDay): IsoDate {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Rejects both a wrong format and a date that does not exist, such as 2027-02-30. */
export function isIsoDate(text: string): boolean {
  if (!ISO_DATE_PATTERN.test(text)) return false;
  const day = getDayOfMonth(text);
  return day <= SHORTEST_MONTH_DAY_COUNT || new Date(text).getUTCDate() === day;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(toEpochDay(date) + dayCount);
}

export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

export function listDates(startDate: IsoDate, dayCount: number): IsoDate[] {
  const startDay = toEpochDay(startDate);
  return Array.from({ length: dayCount }, (_, index) => toIsoDate(startDay + index));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(epochDay: EpochDay): number {
  return (((epochDay + EPOCH_WEEKDAY) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Returns the seven weekday numbers in display order. */
export function listWeekdays(weekStart: number): number[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => (weekStart + index) % DAYS_PER_WEEK);
}

export function getWeekStartDate(date: IsoDate, weekStart: number): IsoDate {
  const daysIntoWeek = (getWeekday(toEpochDay(date)) - weekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(date, -daysIntoWeek);
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

export function toIsoMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function getMonthStartDate(month: IsoMonth): IsoDate {
  return `${month}-01`;
}

export function listMonthDates(month: IsoMonth): IsoDate[] {
  const startDate = getMonthStartDate(month);
  return listDates(startDate, countDaysBetween(startDate, getMonthStartDate(addMonths(month, 1))));
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  const date = new Date(getMonthStartDate(month));
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}
