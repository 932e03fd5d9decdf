import { addDays, type IsoDate, toEpochDay, toIsoMonth } from '../dates/calendar';
import { type LocalTime, toMinuteOfDay } from '../dates/localTime';
import { toLocalDate, type ZonedNow } from '../dates/zonedTime';
import { type HistoryRecords, listMonthRecords } from '../history/history';
import { memoizeByReference } from '../memoizeByReference';
import type { TaskData } from '../plannerData';
import type { CompletedTodo, Task } from './task';
import { sortTasks } from './taskOrder';
import { type CompletionCount, countCompletions, getTaskStatus } from './taskStatus';

export type CurrentDay = Pick<ZonedNow, 'date' | 'timeZone'>;

const indexCompletedTodosByDate = memoizeByReference(({ completedTodos }: HistoryRecords) => {
  const todosByDate = new Map<IsoDate | null, CompletedTodo[]>();
  for (const todo of completedTodos) {
    todosByDate.set(todo.date, [...(todosByDate.get(todo.date) ?? []), todo]);
  }
  return todosByDate;
});

/** Lists the tasks that belong to `date`, skipped ones included, in no particular order. */
function listTasksOnDate({ tasks, history }: TaskData, date: IsoDate): Task[] {
  const epochDay = toEpochDay(date);
  const completedTodos = listMonthRecords(history, toIsoMonth(date)).flatMap(
    (records) => indexCompletedTodosByDate(records).get(date) ?? [],
  );
  const otherTasks = tasks.filter((task) =>
    task.kind === 'oneTime'
      ? task.date === date
      : getTaskStatus(history, task, date, epochDay) !== 'notDue',
  );
  return [...otherTasks, ...completedTodos];
}

export function isDatedBefore(task: Task, date: IsoDate): boolean {
  return task.date !== null && task.date < date;
}

/** Lists open overdue to-dos, and overdue to-dos that were completed on `today`. */
function listOverdueTodos({ tasks, history }: TaskData, today: CurrentDay): Task[] {
  // `completedAt` is in UTC, where the local date can still be the previous day.
  const earliestUtcDate = addDays(today.date, -1);
  const completedToday = listMonthRecords(history, toIsoMonth(earliestUtcDate))
    .flatMap((records) => records.completedTodos)
    .filter((todo) => todo.completedAt >= earliestUtcDate)
    .filter((todo) => toLocalDate(todo.completedAt, today.timeZone) === today.date);
  return [...tasks, ...completedToday].filter((task) => isDatedBefore(task, today.date));
}

/** An overdue to-do has no time on a later day's list. */
export function getStartTimeOn(task: Task, date: IsoDate): LocalTime | null {
  return isDatedBefore(task, date) ? null : task.startTime;
}

/** Lists the rows of `date` by start time, untimed last. Overdue to-dos appear on `today` too. */
export function listDayTasks(data: TaskData, date: IsoDate, today: CurrentDay): Task[] {
  const overdueTodos = date === today.date ? listOverdueTodos(data, today) : [];
  return sortTasks([...listTasksOnDate(data, date), ...overdueTodos], (task) =>
    getStartTimeOn(task, date),
  );
}

export function countTaskCompletions(
  data: TaskData,
  tasks: Task[],
  date: IsoDate,
): CompletionCount {
  const epochDay = toEpochDay(date);
  return countCompletions(tasks.map((task) => getTaskStatus(data.history, task, date, epochDay)));
}

/** Counts for the completion rate of `date`, in which a to-do counts on its own date only. */
export function countDayCompletions(data: TaskData, date: IsoDate): CompletionCount {
  return countTaskCompletions(data, listTasksOnDate(data, date), date);
}

/** True while the current time is inside the time range that `task` has today. */
export function isInProgress(task: Task, now: ZonedNow): boolean {
  const startTime = getStartTimeOn(task, now.date);
  if (startTime === null || task.durationMin === null) return false;
  const elapsedMin = toMinuteOfDay(now.time) - toMinuteOfDay(startTime);
  return elapsedMin >= 0 && elapsedMin < task.durationMin;
}

/** Finds the first open task of `todayTasks`, which is sorted, that has yet to start. */
export function findNextTask(data: TaskData, todayTasks: Task[], now: ZonedNow): Task | undefined {
  return todayTasks.find((task) => {
    const startTime = getStartTimeOn(task, now.date);
    const isAhead = startTime !== null && startTime > now.time;
    return isAhead && getTaskStatus(data.history, task, now.date) === 'open';
  });
}
