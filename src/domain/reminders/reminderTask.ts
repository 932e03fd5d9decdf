import { type IsoDate, MS_PER_MINUTE } from '../dates/calendar';
import type { LocalTime } from '../dates/localTime';
import { toEpochMs } from '../dates/zonedTime';
import type { OccurrenceKey } from '../history/records';
import type { TaskData } from '../plannerData';
import type { Task } from '../tasks/task';
import { findTask } from '../tasks/taskCollection';
import { getTaskStatus } from '../tasks/taskStatus';

/** An unpaused task with a reminder. */
export type ReminderTask = Task & { startTime: LocalTime };

export function isReminderTask(task: Task): task is ReminderTask {
  return task.reminderEnabled && task.startTime !== null && !task.paused;
}

/** Returns undefined if the occurrence is completed, skipped, deleted, moved or no longer due. */
export function findOpenTask(data: TaskData, { taskId, date }: OccurrenceKey): Task | undefined {
  const task = findTask(data, taskId);
  if (!task || (task.kind === 'oneTime' && task.date !== date)) return undefined;
  return getTaskStatus(data.history, task, date) === 'open' ? task : undefined;
}

export function findOpenReminderTask(
  data: TaskData,
  occurrence: OccurrenceKey,
): ReminderTask | undefined {
  const task = findOpenTask(data, occurrence);
  return task && isReminderTask(task) ? task : undefined;
}

export function getReminderEpochMs(task: ReminderTask, date: IsoDate, timeZone: string): number {
  return toEpochMs(date, task.startTime, timeZone) - task.reminderOffsetMin * MS_PER_MINUTE;
}
