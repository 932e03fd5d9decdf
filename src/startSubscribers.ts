import { startKeepAwakeSync, startTimerSync } from './features/focus/syncTimer';
import { startNotificationSync } from './features/reminders/syncNotifications';
import { startPermissionSync } from './features/reminders/syncPermission';
import { startWidgetSync } from './features/widget/syncWidget';
import type { AppContext } from './store/appContext';
import { startClockSync } from './store/subscribers/syncClock';
import { startStorageSync } from './store/subscribers/syncStorage';

const SUBSCRIBERS = [
  startClockSync,
  startStorageSync,
  startWidgetSync,
  startTimerSync,
  startKeepAwakeSync,
  startPermissionSync,
  startNotificationSync,
];

/** Call before the data loads. Returns a function that stops every subscriber. */
export function startSubscribers(context: AppContext): () => void {
  const stopFunctions = SUBSCRIBERS.map((startSubscriber) => startSubscriber(context));
  return () => stopFunctions.forEach((stopSubscriber) => stopSubscriber());
}
