import { toIsoMonth } from '../../domain/dates/calendar';
import type { OccurrenceKey } from '../../domain/history/records';
import { findOpenReminderTask, findOpenTask } from '../../domain/reminders/reminderTask';
import { addSnooze, isSnoozeExpired } from '../../domain/reminders/snooze';
import { type AppContext, updateData } from '../appContext';
import { loadHistory } from './historyActions';
import { setCompletion } from './taskActions';

/** Does nothing unless the occurrence is still open, so a moved to-do stays open. */
export async function completeReminder(
  context: AppContext,
  occurrence: OccurrenceKey,
): Promise<void> {
  await loadHistory(context, toIsoMonth(occurrence.date));
  if (findOpenTask(context.store.getState().data, occurrence)) {
    setCompletion(context, occurrence.taskId, occurrence.date, true);
  }
}

/** Does nothing unless the occurrence is still open and has a reminder. */
export function snoozeReminder(context: AppContext, occurrence: OccurrenceKey): void {
  updateData(context, (data, now) =>
    findOpenReminderTask(data, occurrence)
      ? { ...data, snoozes: addSnooze(data.snoozes, occurrence, now) }
      : data,
  );
}

export function pruneExpiredSnoozes(context: AppContext): void {
  updateData(context, (data, now) => {
    const snoozes = data.snoozes.filter((snooze) => !isSnoozeExpired(snooze, now));
    return snoozes.length === data.snoozes.length ? data : { ...data, snoozes };
  });
}
