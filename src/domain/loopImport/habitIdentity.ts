import { type History, listMonthRecords } from '../history/history';
import { getMark } from '../history/marks';
import type { TaskData } from '../plannerData';
import type { Task } from '../tasks/task';
import { listCompletedDates } from './habitHistory';
import type { LoopHabit } from './loopExport';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

export interface HabitIdentity {
  habit: LoopHabit;
  taskId: string;
  /** The task that an earlier import created for this habit. */
  existingTask: Task | undefined;
}

/** FNV-1a. Task ids in users' data depend on it, so it must never change. */
function hashText(text: string): string {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(36);
}

function createIdPrefix({ name }: LoopHabit): string {
  return `loop-${hashText(name.normalize())}-`;
}

/** Omits the position, which changes with Loop's sort order. */
function createBaseId(habit: LoopHabit): string {
  const { question, description, color, frequency, dateRange } = habit;
  const details = [question, description, color, frequency.repetitionCount, frequency.intervalDays];
  return `${createIdPrefix(habit)}${hashText(JSON.stringify([...details, dateRange?.startDate]))}-`;
}

/** Lists every habit with every task, the most likely pair first. */
function rankPairs(
  habits: LoopHabit[],
  tasks: Task[],
  history: History,
): { habit: LoopHabit; task: Task }[] {
  const pairs = habits.flatMap((habit) => {
    const dates = listCompletedDates(habit.marks);
    return tasks.map((task) => ({
      habit,
      task,
      hasSameDetails: task.id.startsWith(createBaseId(habit)),
      sharedCount: dates.filter((date) => getMark(history, task.id, date) === 'done').length,
      completionCount: dates.length,
    }));
  });
  return pairs.sort(
    (first, second) =>
      Number(second.hasSameDetails) - Number(first.hasSameDetails) ||
      second.sharedCount - first.sharedCount ||
      first.completionCount - second.completionCount,
  );
}

/** `habits` share one name, and `tasks` were imported under that name. */
function identifySameNameHabits(
  habits: LoopHabit[],
  tasks: Task[],
  history: History,
): HabitIdentity[] {
  const tasksByHabit = new Map<LoopHabit, Task>();
  const unpairedTasks = new Set(tasks);
  for (const { habit, task } of rankPairs(habits, tasks, history)) {
    if (!tasksByHabit.has(habit) && unpairedTasks.delete(task)) tasksByHabit.set(habit, task);
  }

  const usedIds = new Set(tasks.map((task) => task.id));
  return habits.map((habit) => {
    const existingTask = tasksByHabit.get(habit);
    if (existingTask) return { habit, taskId: existingTask.id, existingTask };
    const baseId = createBaseId(habit);
    let index = 0;
    while (usedIds.has(`${baseId}${index}`)) index += 1;
    const taskId = `${baseId}${index}`;
    usedIds.add(taskId);
    return { habit, taskId, existingTask };
  });
}

/** Loop exports no ids, so a habit is identified by its name. `data` must be fully loaded. */
export function identifyHabits(habits: LoopHabit[], data: TaskData): HabitIdentity[] {
  const habitsByPrefix = new Map<string, LoopHabit[]>();
  for (const habit of habits) {
    const prefix = createIdPrefix(habit);
    habitsByPrefix.set(prefix, [...(habitsByPrefix.get(prefix) ?? []), habit]);
  }
  // The user may have changed an imported routine to a to-do, and completed it.
  const completedTodos = listMonthRecords(data.history).flatMap((month) => month.completedTodos);
  const allTasks = [...data.tasks, ...completedTodos];

  return [...habitsByPrefix]
    .flatMap(([prefix, sameNameHabits]) => {
      const tasks = allTasks.filter((task) => task.id.startsWith(prefix));
      return identifySameNameHabits(sameNameHabits, tasks, data.history);
    })
    .sort((first, second) => first.habit.position - second.habit.position);
}
