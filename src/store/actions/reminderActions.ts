import { toIsoMonth } from '../../domain/dates/calendar';
import type { OccurrenceKey } from '../../domain/history/records';
import { findOpenReminderTask, findOpenTask } from '../../domain/reminders/reminderTask';
import { addSnooze, isSnoozeExpired } from '../../domain/reminders/snooze';
import { type AppContext, updateData } from '../appContext';
import { loadHistory } from './historyActions';
import { setCompletion } from './taskActions';

/** Returns false, with nothing changed, unless the occurrence is open. A moved to-do is not. */
export async function completeReminder(
  context: AppContext,
  occurrence: OccurrenceKey,
): Promise<boolean> {
  await loadHistory(context, toIsoMonth(occurrence.date));
  if (!findOpenTask(context.store.getState().data, occurrence)) return false;
  setCompletion(context, occurrence.taskId, occurrence.date, true);
  return true;
}

/** Returns false, with nothing changed, unless the occurrence is open and has a reminder. */
export function snoozeReminder(context: AppContext, occurrence: OccurrenceKey): boolean {
  if (!findOpenReminderTask(context.store.getState().data, occurrence)) return false;
  updateData(context, (data, now) => ({
    ...data,
    snoozes: addSnooze(data.snoozes, occurrence, now),
  }));
  return true;
}

export function pruneExpiredSnoozes(context: AppContext): void {
  updateData(context, (data, now) => {
    const snoozes = data.snoozes.filter((snooze) => !isSnoozeExpired(snooze, now));
    return snoozes.length === data.snoozes.length ? data : { ...data, snoozes };
  });
}
