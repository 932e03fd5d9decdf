import { shallow } from 'zustand/vanilla/shallow';

import { parseNotificationId } from '../../domain/reminders/notificationId';
import {
  isAwaitingDelivery,
  MAX_PENDING_COUNT,
  planNotifications,
} from '../../domain/reminders/notificationPlan';
import { findOpenTask } from '../../domain/reminders/reminderTask';
import type { LocalNotification } from '../../services/notifier/notifier';
import { pruneExpiredSnoozes } from '../../store/actions/reminderActions';
import { type AppContext, refreshNow } from '../../store/appContext';
import { toLocalNotification } from './toLocalNotification';

/** After a force stop, due entries never fire. They must not take the slots of future ones. */
const MAX_AWAITING_COUNT = 20;

/** Logs a rejection of `call`, so that one failure does not block the calls after it. */
async function tryCall(
  { services }: AppContext,
  description: string,
  call: () => Promise<void>,
): Promise<boolean> {
  try {
    await call();
    return true;
  } catch (error) {
    services.logger.logError(`${description} failed.`, error);
    return false;
  }
}

function includesNotification(list: LocalNotification[], notification: LocalNotification): boolean {
  const match = list.find(({ id }) => id === notification.id);
  return (
    match !== undefined &&
    shallow(match.wallClock, notification.wallClock) &&
    shallow({ ...match, wallClock: null }, { ...notification, wallClock: null })
  );
}

function listExpected(context: AppContext, pending: LocalNotification[]): LocalNotification[] {
  const now = refreshNow(context);
  const { data } = context.store.getState();
  const awaiting = pending
    .filter((notification) => isAwaitingDelivery(notification, data, now))
    .slice(0, MAX_AWAITING_COUNT);
  const planned = planNotifications(data, now, MAX_PENDING_COUNT - awaiting.length).map((entry) =>
    toLocalNotification(entry, data.settings, now.timeZone),
  );
  return [...awaiting, ...planned];
}

async function updatePending(context: AppContext): Promise<void> {
  const { notifier } = context.services;
  const pending = await notifier.listPending();
  const expected = listExpected(context, pending);
  const outdated = pending.filter((notification) => !includesNotification(expected, notification));
  const missing = expected.filter((notification) => !includesNotification(pending, notification));

  // Cancelling first keeps the list within its limit at every step.
  let freeSlotCount = MAX_PENDING_COUNT - pending.length;
  for (const { id } of outdated) {
    const isCancelled = await tryCall(context, `Cancelling notification ${id}`, () =>
      notifier.cancel(id),
    );
    if (isCancelled) freeSlotCount += 1;
  }
  for (const notification of missing.slice(0, Math.max(0, freeSlotCount))) {
    await tryCall(context, `Scheduling notification ${notification.id}`, () =>
      notifier.schedule(notification),
    );
  }
}

export async function dismissNotification(context: AppContext, id: string): Promise<void> {
  await tryCall(context, `Dismissing notification ${id}`, () =>
    context.services.notifier.dismissNotification(id),
  );
}

async function dismissObsoleteReminders(context: AppContext): Promise<void> {
  for (const id of await context.services.notifier.listDeliveredIds()) {
    const { occurrence } = parseNotificationId(id);
    if (occurrence && !findOpenTask(context.store.getState().data, occurrence)) {
      await dismissNotification(context, id);
    }
  }
}

/** Makes the system's notifications match the state. Never rejects; the next run repairs. */
export async function reconcileNotifications(context: AppContext): Promise<void> {
  await tryCall(context, 'Updating the pending notifications', () => updatePending(context));
  await tryCall(context, 'Dismissing obsolete reminders', () => dismissObsoleteReminders(context));
  pruneExpiredSnoozes(context);
}
