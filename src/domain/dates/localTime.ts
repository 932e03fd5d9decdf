/** A wall-clock time without a date or zone, `HH:mm`. String order is time order. */
export type LocalTime = string;

export const SECONDS_PER_MINUTE = 60;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;

export const LOCAL_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

/** A `minuteOfDay` of 1440 or more wraps into the next day. */
export function toLocalTime(minuteOfDay: number): LocalTime {
  const hour = Math.floor((minuteOfDay % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const minute = minuteOfDay % MINUTES_PER_HOUR;
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

export function getNextFullHour(time: LocalTime): LocalTime {
  return toLocalTime((Math.floor(toMinuteOfDay(time) / MINUTES_PER_HOUR) + 1) * MINUTES_PER_HOUR);
}
