import type { IsoDate } from '../dates/calendar';
import type { IsoInstant } from '../dates/zonedTime';
import type { TimerPhase } from '../focus/timerState';

/** One date of one task. */
export interface OccurrenceKey {
  taskId: string;
  date: IsoDate;
}

export interface Completion extends OccurrenceKey {
  id: string;
  completedAt: IsoInstant;
}

export type Skip = OccurrenceKey;

export interface FocusSession {
  id: string;
  taskId: string | null;
  phase: TimerPhase;
  plannedMin: number;
  actualSec: number;
  /** The local date of `startedAt`. It is stored so that a time zone change cannot move it. */
  date: IsoDate;
  startedAt: IsoInstant;
  endedAt: IsoInstant;
  completed: boolean;
}

export function isSameOccurrence(first: OccurrenceKey, second: OccurrenceKey): boolean {
  return first.taskId === second.taskId && first.date === second.date;
}

export function toOccurrenceId({ taskId, date }: OccurrenceKey): string {
  return `${date}:${taskId}`;
}
