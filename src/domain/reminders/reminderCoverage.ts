import { addDays, type IsoDate } from '../dates/calendar';
import type { LocalTime } from '../dates/localTime';
import { toZonedNow, type ZonedNow } from '../dates/zonedTime';
import type { PlannerData } from '../plannerData';
import { planNotifications } from './notificationPlan';

/** How far ahead reminders arrive if the app stays closed. */
export type ReminderCoverage =
  | { kind: 'noReminders' | 'complete' }
  | { kind: 'throughDate'; date: IsoDate }
  | { kind: 'untilTimeToday'; time: LocalTime };

export function getReminderCoverage(data: PlannerData, now: ZonedNow): ReminderCoverage {
  const plan = planNotifications(data, now).filter(({ kind }) => kind !== 'phaseEnd');
  const renewal = plan.find(({ kind }) => kind === 'renewal');
  if (!renewal) return { kind: plan.length === 0 ? 'noReminders' : 'complete' };

  const { date, time } = toZonedNow(renewal.fireAtMs, now.timeZone);
  return date === now.date
    ? { kind: 'untilTimeToday', time }
    : { kind: 'throughDate', date: addDays(date, -1) };
}
