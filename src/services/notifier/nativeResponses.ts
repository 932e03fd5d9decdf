import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse as NativeResponse,
} from 'expo-notifications';

import type { NotificationResponse, Notifier } from './notifier';

function toAction(actionIdentifier: string): NotificationResponse['action'] {
  return actionIdentifier === 'done' || actionIdentifier === 'snooze' ? actionIdentifier : 'open';
}

/** A response can arrive both as an event and as the last response. Each is reported once. */
export function createResponseSubscriber(): Notifier['addResponseListener'] {
  const reportedKeys = new Set<string>();

  return (listener) => {
    function reportResponse({ notification, actionIdentifier }: NativeResponse): void {
      // The library keeps the last response in native memory, which outlives a JavaScript restart.
      clearLastNotificationResponse();
      const notificationId = notification.request.identifier;
      // The delivery time distinguishes two snoozes of one occurrence, which share an id.
      const key = `${notificationId} ${notification.date} ${actionIdentifier}`;
      if (reportedKeys.has(key)) return;
      reportedKeys.add(key);
      listener({ notificationId, action: toAction(actionIdentifier) });
    }

    const subscription = addNotificationResponseReceivedListener(reportResponse);
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) reportResponse(launchResponse);
    return () => subscription.remove();
  };
}
