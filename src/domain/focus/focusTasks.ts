import type { TaskData } from '../plannerData';
import { type CurrentDay, listDayTasks } from '../tasks/dayPlan';
import type { Task } from '../tasks/task';
import { sortTasks } from '../tasks/taskOrder';
import { getTaskStatus } from '../tasks/taskStatus';

interface FocusTasks {
  /** The open tasks of today's list, in its order. */
  todayTasks: Task[];
  /** Every other open to-do and unpaused repeating task, by title. */
  otherTasks: Task[];
}

/** Lists the tasks that the timer can be linked to. */
export function listFocusTasks(data: TaskData, today: CurrentDay): FocusTasks {
  const todayTasks = listDayTasks(data, today.date, today).filter(
    (task) => getTaskStatus(data.history, task, today.date) === 'open',
  );
  const todayTaskIds = new Set(todayTasks.map((task) => task.id));
  const otherTasks = data.tasks.filter((task) => !task.paused && !todayTaskIds.has(task.id));
  return { todayTasks, otherTasks: sortTasks(otherTasks, (task) => task.title.toLowerCase()) };
}
