import { type EpochDay, type IsoDate, toEpochDay, toIsoDate } from '../dates/calendar';
import { MINUTES_PER_DAY, toMinuteOfDay } from '../dates/localTime';
import type { TaskData } from '../plannerData';
import { listScheduledDays } from './schedule';
import type { Task } from './task';
import { getTaskStatus } from './taskStatus';

/** The occurrences of a daily task then cover every day of a month. */
const CHECKED_OCCURRENCE_COUNT = 31;
/** A range can cross midnight, so an occurrence of the previous or the next day can overlap. */
const ADJACENT_DAY_OFFSETS = [0, -1, 1];

export interface Overlap {
  task: Task;
  date: IsoDate;
}

function listUpcomingDays(task: Task, today: IsoDate): EpochDay[] {
  if (task.kind === 'oneTime') return task.date === null ? [] : [toEpochDay(task.date)];
  return listScheduledDays(task, toEpochDay(today), Infinity, CHECKED_OCCURRENCE_COUNT);
}

/** Compares the time ranges with `other` shifted by `dayOffset`. No duration counts as a minute. */
function hasTimeOverlap(task: Task, other: Task, dayOffset: number): boolean {
  if (task.startTime === null || other.startTime === null) return false;
  const startMin = toMinuteOfDay(task.startTime);
  const otherStartMin = toMinuteOfDay(other.startTime) + dayOffset * MINUTES_PER_DAY;
  return (
    startMin < otherStartMin + (other.durationMin ?? 1) &&
    otherStartMin < startMin + (task.durationMin ?? 1)
  );
}

function isOpenOn(data: TaskData, task: Task, epochDay: EpochDay): boolean {
  const date = toIsoDate(epochDay);
  return task.kind === 'oneTime'
    ? task.date === date
    : getTaskStatus(data.history, task, date, epochDay) === 'open';
}

/** Finds the first upcoming occurrence of `task` whose time range collides with another task. */
export function findOverlap(data: TaskData, task: Task, today: IsoDate): Overlap | null {
  const candidates = ADJACENT_DAY_OFFSETS.flatMap((dayOffset) =>
    data.tasks
      .filter((other) => other.id !== task.id && hasTimeOverlap(task, other, dayOffset))
      .map((other) => ({ other, dayOffset })),
  );
  for (const day of listUpcomingDays(task, today)) {
    const match = candidates.find(({ other, dayOffset }) => isOpenOn(data, other, day + dayOffset));
    if (match) return { task: match.other, date: toIsoDate(day) };
  }
  return null;
}
