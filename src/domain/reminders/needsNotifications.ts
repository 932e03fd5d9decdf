import type { IsoDate } from '../dates/calendar';
import type { PlannerData } from '../plannerData';
import type { Task } from '../tasks/task';

function hasActiveReminder(task: Task, today: IsoDate): boolean {
  if (!task.reminderEnabled) return false;
  return task.kind === 'repeating' ? !task.paused : task.date !== null && task.date >= today;
}

export function needsNotifications({ tasks, timerState }: PlannerData, today: IsoDate): boolean {
  return timerState?.status === 'running' || tasks.some((task) => hasActiveReminder(task, today));
}
