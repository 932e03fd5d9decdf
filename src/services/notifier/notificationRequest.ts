import {
  AndroidNotificationPriority,
  type NotificationContentInput,
  type NotificationRequest,
  type NotificationRequestInput,
  type NotificationTriggerInput,
  SchedulableTriggerInputTypes,
} from 'expo-notifications';
import { Platform } from 'react-native';
import * as v from 'valibot';

import { MS_PER_SECOND } from '../../domain/dates/calendar';
import { toIsoInstant } from '../../domain/dates/zonedTime';
import { getChannelId, getVibrationPattern, REMINDER_CATEGORY_ID } from './notificationSetup';
import type { LocalNotification } from './notifier';

const requestDataSchema = v.object({
  notification: v.pipe(
    v.string(),
    v.parseJson(),
    v.object({
      fireAt: v.string(),
      wallClock: v.nullable(v.object({ date: v.string(), time: v.string() })),
      title: v.string(),
      body: v.string(),
      alarm: v.boolean(),
      vibrate: v.boolean(),
      hasActions: v.boolean(),
    }),
  ),
});

/** Stands for a request in another version's format. No plan matches it, so it gets cancelled. */
const UNREADABLE_FIELDS: Omit<LocalNotification, 'id'> = {
  fireAt: toIsoInstant(0),
  wallClock: null,
  title: '',
  body: '',
  alarm: false,
  vibrate: false,
  hasActions: false,
};

function buildAndroidTrigger(notification: LocalNotification): NotificationTriggerInput {
  return {
    type: SchedulableTriggerInputTypes.DATE,
    date: Date.parse(notification.fireAt),
    channelId: getChannelId(notification),
  };
}

function buildIosTrigger({ fireAt, wallClock }: LocalNotification): NotificationTriggerInput {
  if (wallClock === null) {
    // The library truncates to whole seconds, which would fire before the countdown reaches zero.
    const date = Math.ceil(Date.parse(fireAt) / MS_PER_SECOND) * MS_PER_SECOND;
    return { type: SchedulableTriggerInputTypes.DATE, date };
  }
  // Without `timezone` the trigger follows the device's zone. Its `month` starts at 1.
  const [year, month, day] = wallClock.date.split('-').map(Number);
  const [hour, minute] = wallClock.time.split(':').map(Number);
  return { type: SchedulableTriggerInputTypes.CALENDAR, year, month, day, hour, minute, second: 0 };
}

/** Android 7 has no channels and reads these values from the content. */
function buildAndroidContent(notification: LocalNotification): NotificationContentInput {
  const { alarm, vibrate } = notification;
  return {
    priority: alarm ? AndroidNotificationPriority.MAX : AndroidNotificationPriority.HIGH,
    ...(vibrate && { vibrate: getVibrationPattern(notification) }),
  };
}

export function toNativeRequest(
  notification: LocalNotification,
  alarmSoundFile: string | null,
): NotificationRequestInput {
  const { id, title, body, alarm, hasActions } = notification;
  const content: NotificationContentInput = {
    title,
    body,
    sound: alarm && alarmSoundFile !== null ? alarmSoundFile : true,
    // The pending list returns `data` unchanged, but not the fire time on iOS or the sound's name.
    data: { notification: JSON.stringify(notification) },
    ...(hasActions && { categoryIdentifier: REMINDER_CATEGORY_ID }),
  };
  return Platform.OS === 'android'
    ? {
        identifier: id,
        content: { ...content, ...buildAndroidContent(notification) },
        trigger: buildAndroidTrigger(notification),
      }
    : {
        identifier: id,
        content: { ...content, interruptionLevel: 'timeSensitive' },
        trigger: buildIosTrigger(notification),
      };
}

export function fromNativeRequest({ identifier, content }: NotificationRequest): LocalNotification {
  const result = v.safeParse(requestDataSchema, content.data);
  return { id: identifier, ...(result.success ? result.output.notification : UNREADABLE_FIELDS) };
}
