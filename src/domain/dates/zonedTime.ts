import { DateTime, Info } from 'luxon';

import { type IsoDate, MS_PER_DAY, MS_PER_MINUTE, toEpochDay, toIsoDate } from './calendar';
import { type LocalTime, MINUTES_PER_DAY, toLocalTime, toMinuteOfDay } from './localTime';

/** An instant as an ISO 8601 string. */
export type IsoInstant = string;

/** The current time, which every rule takes as a parameter. */
export interface ZonedNow {
  epochMs: number;
  /** An IANA id, or a fixed offset such as `UTC+05:30`. */
  timeZone: string;
  date: IsoDate;
  time: LocalTime;
}

const FORMAT_OPTIONS = { zone: 'utc', locale: 'en-US' };

// An offset lookup calls Intl, which is slow on Hermes.
const offsetsByTimeZone = new Map<string, Map<number, number>>();

function lookUpOffsetMs(epochMs: number, timeZone: string): number {
  const offsets = offsetsByTimeZone.get(timeZone) ?? new Map<number, number>();
  let offsetMs = offsets.get(epochMs);
  if (offsetMs === undefined) {
    offsetMs = Info.normalizeZone(timeZone).offset(epochMs) * MS_PER_MINUTE;
    offsetsByTimeZone.set(timeZone, offsets.set(epochMs, offsetMs));
  }
  return offsetMs;
}

/** All instants of a UTC day without a transition share two cached lookups. */
function getOffsetMs(epochMs: number, timeZone: string): number {
  const dayStartMs = Math.floor(epochMs / MS_PER_DAY) * MS_PER_DAY;
  const dayStartOffsetMs = lookUpOffsetMs(dayStartMs, timeZone);
  const hasTransition = dayStartOffsetMs !== lookUpOffsetMs(dayStartMs + MS_PER_DAY, timeZone);
  return hasTransition ? lookUpOffsetMs(epochMs, timeZone) : dayStartOffsetMs;
}

export function toIsoInstant(epochMs: number): IsoInstant {
  return new Date(epochMs).toISOString();
}

export function toZonedNow(epochMs: number, timeZone: string): ZonedNow {
  const wallClockMinutes = Math.floor((epochMs + getOffsetMs(epochMs, timeZone)) / MS_PER_MINUTE);
  const epochDay = Math.floor(wallClockMinutes / MINUTES_PER_DAY);
  return {
    epochMs,
    timeZone,
    date: toIsoDate(epochDay),
    time: toLocalTime(wallClockMinutes - epochDay * MINUTES_PER_DAY),
  };
}

export function toLocalDate(instant: IsoInstant, timeZone: string): IsoDate {
  return toZonedNow(Date.parse(instant), timeZone).date;
}

/**
 * Converts a wall-clock time in `timeZone` to epoch milliseconds. A time that does not exist moves
 * forward by the gap. An ambiguous time takes the first instant.
 */
export function toEpochMs(date: IsoDate, time: LocalTime, timeZone: string): number {
  const wallClockMs = toEpochDay(date) * MS_PER_DAY + toMinuteOfDay(time) * MS_PER_MINUTE;
  const earlierOffsetMs = getOffsetMs(wallClockMs - MS_PER_DAY, timeZone);
  const laterOffsetMs = getOffsetMs(wallClockMs + MS_PER_DAY, timeZone);
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? earlierOffsetMs);
}

/** Formats `date` with a Luxon token `pattern`, such as `ccc d LLL`. */
export function formatDatePattern(date: IsoDate, pattern: string): string {
  return DateTime.fromMillis(toEpochDay(date) * MS_PER_DAY, FORMAT_OPTIONS).toFormat(pattern);
}

/** Formats `time` with a Luxon token `pattern`, such as `h:mm a`. */
export function formatTimePattern(time: LocalTime, pattern: string): string {
  return DateTime.fromMillis(toMinuteOfDay(time) * MS_PER_MINUTE, FORMAT_OPTIONS).toFormat(pattern);
}
