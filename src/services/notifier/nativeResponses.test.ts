import * as Notifications from 'expo-notifications';

import { createResponseSubscriber } from './nativeResponses';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../test/support/mockExpoNotifications').createLibraryMock(),
);

const library = jest.mocked(Notifications);
const NOTIFICATION_ID = 'snooze:2027-03-03:task';

// Mirrors the native emitter: it stores each response, then emits it to the current listeners.
let lastResponse: Notifications.NotificationResponse | null;
const nativeListeners = new Set<(response: Notifications.NotificationResponse) => void>();

function emitResponse(actionIdentifier: string, deliveredAt = 1): void {
  const notification = { date: deliveredAt, request: { identifier: NOTIFICATION_ID } };
  const response = { actionIdentifier, notification } as Notifications.NotificationResponse;
  lastResponse = response;
  for (const listener of nativeListeners) listener(response);
}

function subscribeToResponses() {
  const listener = jest.fn();
  return { listener, removeListener: createResponseSubscriber()(listener) };
}

beforeEach(() => {
  lastResponse = null;
  nativeListeners.clear();
  library.getLastNotificationResponse.mockImplementation(() => lastResponse);
  library.clearLastNotificationResponse.mockImplementation(() => {
    lastResponse = null;
  });
  library.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    nativeListeners.add(listener);
    return { remove: () => nativeListeners.delete(listener) };
  });
});

test.each([
  ['expo.modules.notifications.actions.DEFAULT', 'open'],
  ['done', 'done'],
  ['snooze', 'snooze'],
])('reports the action identifier %s as %s', (actionIdentifier, action) => {
  const { listener } = subscribeToResponses();

  emitResponse(actionIdentifier);

  expect(listener.mock.calls).toEqual([[{ notificationId: NOTIFICATION_ID, action }]]);
});

test('reports the response that launched the app', () => {
  emitResponse('done');

  const { listener } = subscribeToResponses();

  expect(listener.mock.calls).toEqual([[{ notificationId: NOTIFICATION_ID, action: 'done' }]]);
});

test('reports the launch response once if it also arrives as an event', () => {
  emitResponse('done');
  const { listener } = subscribeToResponses();

  emitResponse('done');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('does not report a handled response again after a JavaScript restart', () => {
  const firstRun = subscribeToResponses();
  emitResponse('done');
  firstRun.removeListener();

  const { listener } = subscribeToResponses();

  expect(listener).not.toHaveBeenCalled();
});

test('reports responses to two deliveries of the same id', () => {
  const { listener } = subscribeToResponses();

  emitResponse('snooze', 1);
  emitResponse('snooze', 2);

  expect(listener).toHaveBeenCalledTimes(2);
});

test('stops reporting once the listener is removed', () => {
  const { listener, removeListener } = subscribeToResponses();

  removeListener();
  emitResponse('done');

  expect(listener).not.toHaveBeenCalled();
});
