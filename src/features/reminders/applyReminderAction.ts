import type { OccurrenceKey } from '../../domain/history/records';
import { SNOOZE_MIN } from '../../domain/reminders/snooze';
import { findTask } from '../../domain/tasks/taskCollection';
import { t } from '../../i18n';
import { completeReminder, snoozeReminder } from '../../store/actions/reminderActions';
import type { AppContext } from '../../store/appContext';

/** Applies a reminder's button. Returns the confirmation text, or null if nothing changed. */
export async function applyReminderAction(
  context: AppContext,
  action: 'done' | 'snooze',
  occurrence: OccurrenceKey,
): Promise<string | null> {
  const isApplied =
    action === 'done'
      ? await completeReminder(context, occurrence)
      : snoozeReminder(context, occurrence);
  const task = findTask(context.store.getState().data, occurrence.taskId);
  if (!isApplied || !task) return null;
  return t(`reminders.confirmations.${action}`, { title: task.title, minutes: SNOOZE_MIN });
}
