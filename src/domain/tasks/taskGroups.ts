import type { IsoDate } from '../dates/calendar';
import { type History, listMonthRecords } from '../history/history';
import { memoizeByReference } from '../memoizeByReference';
import { isDatedBefore } from './dayPlan';
import {
  type CompletedTodo,
  isOneTimeTask,
  isRepeatingTask,
  type OneTimeTask,
  type RepeatingTask,
  type Task,
} from './task';
import { sortTasks } from './taskOrder';

export function groupRepeatingTasks(tasks: Task[]): Record<'active' | 'paused', RepeatingTask[]> {
  const sortedTasks = sortTasks(tasks.filter(isRepeatingTask), (task) => task.startTime);
  return {
    active: sortedTasks.filter((task) => !task.paused),
    paused: sortedTasks.filter((task) => task.paused),
  };
}

export function groupOpenTodos(
  tasks: Task[],
  today: IsoDate,
): Record<'overdue' | 'upcoming' | 'noDate', OneTimeTask[]> {
  const sortedTodos = sortTasks(
    tasks.filter(isOneTimeTask),
    ({ date, startTime }) => date && `${date} ${startTime ?? '24:00'}`,
  );
  return {
    overdue: sortedTodos.filter((todo) => isDatedBefore(todo, today)),
    upcoming: sortedTodos.filter((todo) => todo.date !== null && todo.date >= today),
    noDate: sortedTodos.filter((todo) => todo.date === null),
  };
}

const sortByCompletionTime = memoizeByReference((todos: CompletedTodo[]) =>
  sortTasks(todos, (todo) => todo.completedAt),
);

/** Lists the loaded completed to-dos, latest first. Only a changed month is sorted again. */
export function listCompletedTodos(history: History): CompletedTodo[] {
  return listMonthRecords(history)
    .flatMap((records) => sortByCompletionTime(records.completedTodos))
    .reverse();
}
