import { type EpochDay, type IsoDate, toEpochDay } from '../dates/calendar';
import type { History } from '../history/history';
import { getMark, type Mark } from '../history/marks';
import { isScheduledOn } from './schedule';
import type { Task } from './task';

/** `open` is due and not done; on a past date the user sees it as missed. */
export type TaskStatus = Mark | 'open' | 'notDue';

/**
 * Returns the status of a repeating task on `date`. A to-do has one status, whatever the date.
 * A loop over many tasks passes `epochDay` to convert `date` only once.
 */
export function getTaskStatus(
  history: History,
  task: Task,
  date: IsoDate,
  epochDay: EpochDay = toEpochDay(date),
): TaskStatus {
  if (task.kind === 'oneTime') return task.completedAt === null ? 'open' : 'done';
  const mark = getMark(history, task.id, date);
  // A date with a completion counts as due, even if the schedule does not include it.
  if (mark === 'done') return mark;
  return isScheduledOn(task, epochDay) ? (mark ?? 'open') : 'notDue';
}

export interface CompletionCount {
  completedCount: number;
  dueCount: number;
}

export function countCompletions(statuses: TaskStatus[]): CompletionCount {
  const completedCount = statuses.filter((status) => status === 'done').length;
  const openCount = statuses.filter((status) => status === 'open').length;
  return { completedCount, dueCount: completedCount + openCount };
}

/** Returns the completion rate as a whole percentage, or null if nothing is due. */
export function getCompletionPercent({ completedCount, dueCount }: CompletionCount): number | null {
  if (dueCount === 0) return null;
  const percent = Math.round((completedCount / dueCount) * 100);
  // Rounding must not report 100% with an open task, or 0% with a completed one.
  return completedCount === 0 || completedCount === dueCount
    ? percent
    : Math.min(99, Math.max(1, percent));
}
