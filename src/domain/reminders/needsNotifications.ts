import type { IsoDate } from '../dates/calendar';
import type { PlannerData } from '../plannerData';
import type { Task } from '../tasks/task';
import { isReminderTask } from './reminderTask';

function hasCurrentReminder(task: Task, today: IsoDate): boolean {
  if (!isReminderTask(task)) return false;
  return task.kind === 'repeating' || (task.date !== null && task.date >= today);
}

export function needsNotifications({ tasks, timerState }: PlannerData, today: IsoDate): boolean {
  return timerState?.status === 'running' || tasks.some((task) => hasCurrentReminder(task, today));
}
