import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  type NotificationChannelInput,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { SNOOZE_MIN } from '../../domain/reminders/snooze';
import { t } from '../../i18n';
import type { LocalNotification } from './notifier';

export const REMINDER_CATEGORY_ID = 'reminder';

const PLAIN_VIBRATION_PATTERN_MS = [0, 250, 200, 250];
const ALARM_VIBRATION_PATTERN_MS = [0, 600, 300, 600, 300, 600];

type AlertStyle = Pick<LocalNotification, 'alarm' | 'vibrate'>;
type ChannelId = 'plain' | 'plainVibrating' | 'alarm' | 'alarmVibrating';

// Android never changes the sound or vibration of an existing channel, even a deleted one, so each
// combination has its own. A new sound or pattern needs a new channel id.
const ALERT_STYLES: AlertStyle[] = [
  { alarm: false, vibrate: true },
  { alarm: false, vibrate: false },
  { alarm: true, vibrate: true },
  { alarm: true, vibrate: false },
];

export function getChannelId({ alarm, vibrate }: AlertStyle): ChannelId {
  if (alarm) return vibrate ? 'alarmVibrating' : 'alarm';
  return vibrate ? 'plainVibrating' : 'plain';
}

export function getVibrationPattern({ alarm }: AlertStyle): number[] {
  return alarm ? ALARM_VIBRATION_PATTERN_MS : PLAIN_VIBRATION_PATTERN_MS;
}

function buildChannel(style: AlertStyle, alarmSoundFile: string | null): NotificationChannelInput {
  return {
    name: t(`reminders.channels.${getChannelId(style)}`),
    importance: AndroidImportance.HIGH,
    enableVibrate: style.vibrate,
    ...(style.vibrate && { vibrationPattern: getVibrationPattern(style) }),
    // An absent `sound` key selects the default sound; null would silence the channel.
    ...(style.alarm && alarmSoundFile !== null && { sound: alarmSoundFile }),
    ...(style.alarm && {
      audioAttributes: {
        usage: AndroidAudioUsage.ALARM,
        contentType: AndroidAudioContentType.SONIFICATION,
      },
    }),
  };
}

/** Idempotent. Android 13 shows the permission prompt only after a channel exists. */
export async function registerChannelsAndActions(alarmSoundFile: string | null): Promise<void> {
  if (Platform.OS === 'android') {
    for (const style of ALERT_STYLES) {
      await setNotificationChannelAsync(getChannelId(style), buildChannel(style, alarmSoundFile));
    }
  }
  // A button that leaves the app in the background gets no reliable response from a killed app.
  const options = { opensAppToForeground: true };
  await setNotificationCategoryAsync(REMINDER_CATEGORY_ID, [
    { identifier: 'done', buttonTitle: t('reminders.actions.done'), options },
    {
      identifier: 'snooze',
      buttonTitle: t('reminders.actions.snooze', { minutes: SNOOZE_MIN }),
      options,
    },
  ]);
}
