import { MS_PER_MINUTE } from '../../domain/dates/calendar';
import type { LocalTime } from '../../domain/dates/localTime';
import { toEpochMs, toIsoInstant, toZonedNow } from '../../domain/dates/zonedTime';
import { getNextPhase } from '../../domain/focus/timerTransitions';
import { memoizeByReference } from '../../domain/memoizeByReference';
import type { PlannedNotification } from '../../domain/reminders/notificationPlan';
import type { PlannedReminder } from '../../domain/reminders/upcomingReminders';
import type { Settings } from '../../domain/settings/settings';
import { t } from '../../i18n';
import { formatDuration, formatTime } from '../../i18n/format';
import type { LocalNotification } from '../../services/notifier/notifier';

/** Returns null in the repeat of an hour after the clocks go back: iOS would match the first. */
function toWallClock(epochMs: number, timeZone: string): LocalNotification['wallClock'] {
  const { date, time } = toZonedNow(epochMs, timeZone);
  return toEpochMs(date, time, timeZone) === epochMs ? { date, time } : null;
}

/** Every reconciliation describes up to 60 reminders, and translation is its costliest step. */
const getStartTextCache = memoizeByReference<object, Map<string, string>>(() => new Map());

function formatStart(startTime: LocalTime, offsetMin: number, use24h: boolean): string {
  const time = formatTime(startTime, use24h);
  return offsetMin === 0
    ? t('reminders.startsNow', { time })
    : t('reminders.startsLater', { time, duration: formatDuration(offsetMin) });
}

function describeStart(reminder: PlannedReminder, use24h: boolean, timeZone: string): string {
  const { startTime, reminderOffsetMin } = reminder.task;
  if (reminder.kind === 'snooze') {
    return t('reminders.snoozed', { time: formatTime(startTime, use24h) });
  }
  // Differs from `startTime` if a clock change skips that time.
  const start = toZonedNow(reminder.fireAtMs + reminderOffsetMin * MS_PER_MINUTE, timeZone);
  const cache = getStartTextCache(reminder.task);
  const cacheKey = `${start.time} ${use24h}`;
  const text = cache.get(cacheKey) ?? formatStart(start.time, reminderOffsetMin, use24h);
  cache.set(cacheKey, text);
  return text;
}

export function toLocalNotification(
  planned: PlannedNotification,
  settings: Settings,
  timeZone: string,
): LocalNotification {
  const followsWallClock = planned.kind === 'reminder' || planned.kind === 'renewal';
  const defaults = {
    id: planned.id,
    fireAt: toIsoInstant(planned.fireAtMs),
    wallClock: followsWallClock ? toWallClock(planned.fireAtMs, timeZone) : null,
    alarm: false,
    vibrate: settings.vibrate,
    hasActions: false,
  };
  switch (planned.kind) {
    case 'reminder':
    case 'snooze':
      return {
        ...defaults,
        title: planned.task.title,
        body: describeStart(planned, settings.use24h, timeZone),
        alarm: planned.task.alarm && settings.alarmSound,
        hasActions: true,
      };
    case 'phaseEnd':
      return {
        ...defaults,
        title: t(`focus.finished.${planned.timerState.phase}`),
        body: t(`reminders.nextPhase.${getNextPhase(planned.timerState, settings)}`),
      };
    case 'renewal':
      return {
        ...defaults,
        title: t('reminders.renewal.title'),
        body: t('reminders.renewal.body'),
      };
  }
}
