import { type EpochDay, type IsoDate, toEpochDay } from '../dates/calendar';
import { type History, listMonthRecords } from '../history/history';
import { getTaskMarks, type Mark } from '../history/marks';
import { listScheduledDays } from './schedule';
import type { RepeatingTask } from './task';

export interface Streak {
  currentStreak: number;
  bestStreak: number;
}

function collectMarks(history: History, taskId: string): Map<EpochDay, Mark> {
  const marksByDay = new Map<EpochDay, Mark>();
  for (const records of listMonthRecords(history)) {
    getTaskMarks(records, taskId)?.forEach((mark, date) => marksByDay.set(toEpochDay(date), mark));
  }
  return marksByDay;
}

/**
 * Counts consecutive completed occurrences. Only a missed occurrence before `today` ends a streak;
 * skipped and unscheduled dates are ignored. `history` must be fully loaded.
 */
export function calculateStreak(task: RepeatingTask, history: History, today: IsoDate): Streak {
  const marksByDay = collectMarks(history, task.id);
  const todayDay = toEpochDay(today);
  const firstDay = [...marksByDay.keys()].reduce((min, day) => Math.min(min, day), todayDay);
  const scheduledPastDays = new Set(listScheduledDays(task, firstDay, todayDay - 1));

  let currentStreak = 0;
  let bestStreak = 0;
  for (let day = firstDay; day <= todayDay; day += 1) {
    const mark = marksByDay.get(day);
    if (mark === 'done') {
      currentStreak += 1;
      bestStreak = Math.max(bestStreak, currentStreak);
    } else if (mark === undefined && scheduledPastDays.has(day)) {
      currentStreak = 0;
    }
  }
  return { currentStreak, bestStreak };
}
