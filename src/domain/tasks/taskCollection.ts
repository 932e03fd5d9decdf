import { addRecords, getTodoMonth, type HistoryRecords, updateMonth } from '../history/history';
import { memoizeByReference } from '../memoizeByReference';
import type { TaskData } from '../plannerData';
import { isCompletedTodo, type Task } from './task';

const indexTasksById = memoizeByReference(
  (tasks: Task[]) => new Map(tasks.map((task) => [task.id, task])),
);

/** Finds a task, including a completed to-do in the loaded history. */
export function findTask({ tasks, history }: TaskData, taskId: string): Task | undefined {
  const task = indexTasksById(tasks).get(taskId);
  if (task) return task;
  const hasTodo = ({ completedTodos }: HistoryRecords): boolean =>
    indexTasksById(completedTodos).has(taskId);
  const records = Object.values(history).find(hasTodo);
  return records && indexTasksById(records.completedTodos).get(taskId);
}

/** Removes `task` alone. Its completions, skips and focus sessions stay. */
export function removeTask<Data extends TaskData>(data: Data, task: Task): Data {
  const isOtherTask = ({ id }: Task): boolean => id !== task.id;
  if (!isCompletedTodo(task)) return { ...data, tasks: data.tasks.filter(isOtherTask) };
  const history = updateMonth(data.history, getTodoMonth(task), (records) => ({
    ...records,
    completedTodos: records.completedTodos.filter(isOtherTask),
  }));
  return { ...data, history };
}

/** Adds a task whose id is not in `data`. */
export function addTask<Data extends TaskData>(data: Data, task: Task): Data {
  return isCompletedTodo(task)
    ? { ...data, history: addRecords(data.history, { completedTodos: [task] }) }
    : { ...data, tasks: [...data.tasks, task] };
}

export function replaceTask<Data extends TaskData>(
  data: Data,
  task: Task,
  replacement: Task,
): Data {
  return addTask(removeTask(data, task), replacement);
}
