import {
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeAppLifecycle } from '../appLifecycle';
import { systemClock } from '../clock';
import { consoleLogger } from '../logger';
import { createResponseSubscriber } from './nativeResponses';
import { fromNativeRequest, toNativeRequest } from './notificationRequest';
import { registerChannelsAndActions } from './notificationSetup';
import type { LocalNotification, Notifier, PermissionStatus } from './notifier';

const ALARM_SOUND_FILE = 'alarm.wav';
/** Android removes an entry whose date passes while it is being issued again. */
const REISSUE_MARGIN_MS = 5000;

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Reads `status`: on Android 13, `granted` stays true when notifications are switched off. */
async function getPermissionStatus(): Promise<PermissionStatus> {
  return (await getPermissionsAsync()).status;
}

/**
 * Call at startup: the library drops a foreground notification that arrives without a handler.
 * A null `alarmSoundFile` selects the default sound, for a binary that does not bundle the file.
 */
export function createNativeNotifier(alarmSoundFile: string | null = ALARM_SOUND_FILE): Notifier {
  let isRegistered = false;
  // Android's pending list is the library's own store. A force stop clears the alarms but not the
  // store, so the first `listPending` after a launch or a return to the foreground sets them again.
  let needsReissue = Platform.OS === 'android';

  setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  if (Platform.OS === 'android') {
    nativeAppLifecycle.addForegroundListener((isForeground) => {
      if (isForeground) needsReissue = true;
    });
  }

  async function registerOnce(): Promise<void> {
    if (isRegistered) return;
    await registerChannelsAndActions(alarmSoundFile);
    isRegistered = true;
  }

  async function issueRequest(notification: LocalNotification): Promise<void> {
    await registerOnce();
    await scheduleNotificationAsync(toNativeRequest(notification, alarmSoundFile));
  }

  async function reissueFutureRequests(pending: LocalNotification[]): Promise<void> {
    for (const notification of pending) {
      if (Date.parse(notification.fireAt) < systemClock.getEpochMs() + REISSUE_MARGIN_MS) continue;
      try {
        await issueRequest(notification);
      } catch (error) {
        consoleLogger.logError(`Reissuing notification ${notification.id} failed.`, error);
      }
    }
  }

  return {
    async schedule(notification) {
      if ((await getPermissionStatus()) === 'granted') await issueRequest(notification);
    },
    cancel: cancelScheduledNotificationAsync,
    async cancelAll() {
      await cancelAllScheduledNotificationsAsync();
      await dismissAllNotificationsAsync();
    },
    async listPending() {
      const pending = (await getAllScheduledNotificationsAsync()).map(fromNativeRequest);
      if (needsReissue) {
        needsReissue = false;
        await reissueFutureRequests(pending);
      }
      return pending;
    },
    async listDeliveredIds() {
      return (await getPresentedNotificationsAsync()).map(({ request }) => request.identifier);
    },
    getPermissionStatus,
    async requestPermission() {
      await registerOnce();
      const response = await requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowBadge: false },
      });
      return response.status;
    },
    dismissNotification: dismissNotificationAsync,
    addResponseListener: createResponseSubscriber(),
  };
}
