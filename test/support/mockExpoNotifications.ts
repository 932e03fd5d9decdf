import type * as Notifications from 'expo-notifications';

const FUNCTION_NAMES: (keyof typeof Notifications)[] = [
  'addNotificationResponseReceivedListener',
  'cancelAllScheduledNotificationsAsync',
  'cancelScheduledNotificationAsync',
  'clearLastNotificationResponse',
  'dismissAllNotificationsAsync',
  'dismissNotificationAsync',
  'getAllScheduledNotificationsAsync',
  'getLastNotificationResponse',
  'getPermissionsAsync',
  'getPresentedNotificationsAsync',
  'requestPermissionsAsync',
  'scheduleNotificationAsync',
  'setNotificationCategoryAsync',
  'setNotificationChannelAsync',
  'setNotificationHandler',
];

/** Mock functions with the library's real enums. Its index cannot load without native modules. */
export function createLibraryMock(): object {
  return {
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    ...Object.fromEntries(FUNCTION_NAMES.map((name) => [name, jest.fn()])),
  };
}
