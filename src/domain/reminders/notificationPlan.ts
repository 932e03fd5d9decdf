import type { IsoInstant, ZonedNow } from '../dates/zonedTime';
import type { TimerState } from '../focus/timerState';
import { isSameOccurrence } from '../history/records';
import type { PlannerData } from '../plannerData';
import { isWithinDeliveryDelay } from './deliveryDelay';
import { parseNotificationId, RENEWAL_ID, toNotificationId } from './notificationId';
import { findOpenReminderTask, getReminderEpochMs } from './reminderTask';
import { listUpcomingReminders, type PlannedReminder } from './upcomingReminders';

/** iOS keeps only 64 pending notifications. */
export const MAX_PENDING_COUNT = 60;

export type PlannedNotification =
  | PlannedReminder
  | { kind: 'phaseEnd'; id: string; fireAtMs: number; timerState: TimerState }
  | { kind: 'renewal'; id: string; fireAtMs: number };

function listPhaseEnds({ timerState }: PlannerData, now: ZonedNow): PlannedNotification[] {
  if (timerState?.status !== 'running') return [];
  const { scheduledNotificationId: id, endsAt } = timerState;
  if (id === null || endsAt === null) return [];
  const fireAtMs = Date.parse(endsAt);
  return fireAtMs > now.epochMs ? [{ kind: 'phaseEnd', id, fireAtMs, timerState }] : [];
}

function listSnoozedReminders(data: PlannerData, now: ZonedNow): PlannedReminder[] {
  return data.snoozes.flatMap((snooze) => {
    const task = findOpenReminderTask(data, snooze);
    const fireAtMs = Date.parse(snooze.fireAt);
    if (!task || fireAtMs <= now.epochMs) return [];
    return { kind: 'snooze', id: toNotificationId('snooze', snooze), fireAtMs, task };
  });
}

/** The id breaks ties, so that the plan does not depend on the order of the tasks. */
function compareReminders(first: PlannedReminder, second: PlannedReminder): number {
  return first.fireAtMs - second.fireAtMs || (first.id < second.id ? -1 : 1);
}

/**
 * Lists the notifications that should be pending, at most `slotCount` and in order of priority:
 * the timer's phase end, the renewal, then reminders nearest first. The renewal fires at the time of
 * the earliest omitted reminder.
 */
export function planNotifications(
  data: PlannerData,
  now: ZonedNow,
  slotCount = MAX_PENDING_COUNT,
): PlannedNotification[] {
  const phaseEnds = listPhaseEnds(data, now);
  const freeSlotCount = slotCount - phaseEnds.length;
  const { schedulable, beyondHorizon } = listUpcomingReminders(data, now, freeSlotCount + 1);
  const reminders = [...listSnoozedReminders(data, now), ...schedulable].sort(compareReminders);
  if (reminders.length <= freeSlotCount && beyondHorizon.length === 0) {
    return [...phaseEnds, ...reminders];
  }

  const reminderCount = freeSlotCount - 1;
  const unscheduled = [...reminders.slice(reminderCount), ...beyondHorizon];
  const renewalAtMs = Math.min(...unscheduled.map(({ fireAtMs }) => fireAtMs));
  return [
    ...phaseEnds,
    { kind: 'renewal', id: RENEWAL_ID, fireAtMs: renewalAtMs },
    ...reminders.slice(0, reminderCount),
  ];
}

/**
 * True if a pending notification is due and still applies. The system is about to deliver it, and
 * both cancelling and rescheduling would lose it.
 */
export function isAwaitingDelivery(
  { id, fireAt }: { id: string; fireAt: IsoInstant },
  data: PlannerData,
  now: ZonedNow,
): boolean {
  const fireAtMs = Date.parse(fireAt);
  if (!isWithinDeliveryDelay(fireAtMs, now)) return false;
  const { kind, occurrence } = parseNotificationId(id);
  // Pause, Skip and Stop cancel a phase end before its time, so a due one belongs to a full phase.
  if (!occurrence) return kind === 'phaseEnd';

  const task = findOpenReminderTask(data, occurrence);
  if (!task) return false;
  if (kind === 'reminder') {
    return getReminderEpochMs(task, occurrence.date, now.timeZone) === fireAtMs;
  }
  return data.snoozes.some(
    (snooze) => isSameOccurrence(snooze, occurrence) && Date.parse(snooze.fireAt) === fireAtMs,
  );
}
