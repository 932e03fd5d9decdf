import { type EpochDay, toEpochDay, toIsoDate } from '../dates/calendar';
import type { ZonedNow } from '../dates/zonedTime';
import type { History } from '../history/history';
import { getMark } from '../history/marks';
import type { TaskData } from '../plannerData';
import { listScheduledDays } from '../tasks/schedule';
import type { RepeatingTask } from '../tasks/task';
import { toNotificationId } from './notificationId';
import { getReminderEpochMs, isReminderTask, type ReminderTask } from './reminderTask';

const HORIZON_DAY_COUNT = 14;

export interface PlannedReminder {
  kind: 'reminder' | 'snooze';
  id: string;
  fireAtMs: number;
  task: ReminderTask;
}

interface UpcomingReminders {
  /** Occurrences within the horizon, and to-dos of any later date. */
  schedulable: PlannedReminder[];
  /** The first open occurrence of each repeating task after the horizon. */
  beyondHorizon: PlannedReminder[];
}

function findNextOpenDay(
  history: History,
  task: RepeatingTask,
  startDay: EpochDay,
): EpochDay | undefined {
  const [day] = listScheduledDays(task, startDay, Infinity, 1);
  if (day === undefined) return undefined;
  const isOpen = getMark(history, task.id, toIsoDate(day)) === undefined;
  return isOpen ? day : findNextOpenDay(history, task, day + 1);
}

/** Returns pairs of a day and its tasks, in day order. */
function groupTasksByDay(
  { tasks, history }: TaskData,
  firstDay: EpochDay,
  lastDay: EpochDay,
): [EpochDay, ReminderTask[]][] {
  function listDays(task: ReminderTask): EpochDay[] {
    if (task.kind === 'oneTime') return task.date === null ? [] : [toEpochDay(task.date)];
    const days = listScheduledDays(task, firstDay, lastDay);
    return days.concat(findNextOpenDay(history, task, lastDay + 1) ?? []);
  }

  const tasksByDay = new Map<EpochDay, ReminderTask[]>();
  for (const task of tasks.filter(isReminderTask)) {
    for (const day of listDays(task)) {
      const dayTasks = tasksByDay.get(day) ?? [];
      dayTasks.push(task);
      tasksByDay.set(day, dayTasks);
    }
  }
  return [...tasksByDay]
    .filter(([day]) => day >= firstDay)
    .sort(([first], [second]) => first - second);
}

/**
 * Lists the future reminders of open occurrences, unsorted. Time zone conversion is the costly
 * step, so it stops once the nearest `minCount` schedulable reminders are known.
 */
export function listUpcomingReminders(
  data: TaskData,
  now: ZonedNow,
  minCount: number,
): UpcomingReminders {
  const todayDay = toEpochDay(now.date);
  const lastHorizonDay = todayDay + HORIZON_DAY_COUNT - 1;
  const schedulable: PlannedReminder[] = [];
  const beyondHorizon: PlannedReminder[] = [];

  for (const [day, tasks] of groupTasksByDay(data, todayDay, lastHorizonDay)) {
    // One more day is read after `minCount` is reached: its reminders can fire on the day before.
    const isLastNeededDay = schedulable.length >= minCount;
    const date = toIsoDate(day);
    for (const task of tasks) {
      if (getMark(data.history, task.id, date) !== undefined) continue;
      const fireAtMs = getReminderEpochMs(task, date, now.timeZone);
      if (fireAtMs <= now.epochMs) continue;
      const id = toNotificationId('reminder', { taskId: task.id, date });
      const isSchedulable = day <= lastHorizonDay || task.kind === 'oneTime';
      (isSchedulable ? schedulable : beyondHorizon).push({ kind: 'reminder', id, fireAtMs, task });
    }
    if (isLastNeededDay) break;
  }
  return { schedulable, beyondHorizon };
}
