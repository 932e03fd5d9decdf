import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';

import { ALARM, buildContent, PHASE_END } from '../../../test/factories/notificationFactories';
import { describeOnPlatform } from '../../../test/support/describeOnPlatform';
import { consoleLogger } from '../logger';
import { createNativeNotifier } from './nativeNotifier';
import type { LocalNotification } from './notifier';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../test/support/mockExpoNotifications').createLibraryMock(),
);

const library = jest.mocked(Notifications);

function mockPending(...notifications: LocalNotification[]): void {
  const requests = notifications.map((notification) => ({
    identifier: notification.id,
    content: buildContent(notification),
  }));
  library.getAllScheduledNotificationsAsync.mockResolvedValue(requests as never);
}

function listScheduledIds() {
  return library.scheduleNotificationAsync.mock.calls.map(([request]) => request.identifier);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: Date.parse('2027-03-03T10:00:00Z') });
  library.getPermissionsAsync.mockResolvedValue({ status: 'granted' } as never);
  library.requestPermissionsAsync.mockResolvedValue({ status: 'denied' } as never);
});

test('shows and sounds a notification that arrives in the foreground', async () => {
  createNativeNotifier();

  const [handler] = library.setNotificationHandler.mock.calls[0]!;

  expect(await handler?.handleNotification({} as never)).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

test('schedules nothing while notifications are switched off', async () => {
  library.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true } as never);

  await createNativeNotifier().schedule(ALARM);

  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('requests alerts and sounds, and returns the answer', async () => {
  expect(await createNativeNotifier().requestPermission()).toBe('denied');
  expect(library.requestPermissionsAsync.mock.calls).toEqual([
    [{ ios: { allowAlert: true, allowSound: true, allowBadge: false } }],
  ]);
});

test('reads pending notifications back from their data', async () => {
  mockPending(ALARM, PHASE_END);

  expect(await createNativeNotifier().listPending()).toEqual([ALARM, PHASE_END]);
});

test('lists a request with unreadable data as long overdue', async () => {
  const request = { identifier: 'old', content: { data: { notification: '{' } } };
  library.getAllScheduledNotificationsAsync.mockResolvedValue([request] as never);

  expect(await createNativeNotifier().listPending()).toMatchObject([
    { id: 'old', fireAt: '1970-01-01T00:00:00.000Z' },
  ]);
});

test('lists the ids of delivered notifications', async () => {
  library.getPresentedNotificationsAsync.mockResolvedValue([
    { request: { identifier: ALARM.id } },
  ] as never);

  expect(await createNativeNotifier().listDeliveredIds()).toEqual([ALARM.id]);
});

test('cancel removes a pending notification by id', async () => {
  await createNativeNotifier().cancel(ALARM.id);

  expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([[ALARM.id]]);
});

test('dismissNotification removes a delivered notification by id', async () => {
  await createNativeNotifier().dismissNotification(PHASE_END.id);

  expect(library.dismissNotificationAsync.mock.calls).toEqual([[PHASE_END.id]]);
});

test('cancelAll removes pending and delivered notifications', async () => {
  await createNativeNotifier().cancelAll();

  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

describeOnPlatform('android', () => {
  test('reissues future requests once after launch, and no due one', async () => {
    mockPending(ALARM, { ...PHASE_END, fireAt: '2027-03-03T10:00:01.000Z' });
    const notifier = createNativeNotifier();

    await notifier.listPending();
    await notifier.listPending();

    expect(listScheduledIds()).toEqual([ALARM.id]);
  });

  test('reissues future requests again after a return to the foreground', async () => {
    mockPending(ALARM);
    const notifier = createNativeNotifier();
    await notifier.listPending();

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
    await notifier.listPending();

    expect(listScheduledIds()).toEqual([ALARM.id, ALARM.id]);
  });

  test('logs a failed reissue and continues', async () => {
    mockPending(ALARM, PHASE_END);
    library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Injected.'));
    const logError = jest.spyOn(consoleLogger, 'logError').mockImplementation(() => {});

    await createNativeNotifier().listPending();

    expect(logError).toHaveBeenCalledTimes(1);
    expect(listScheduledIds()).toEqual([ALARM.id, PHASE_END.id]);
  });
});

describeOnPlatform('ios', () => {
  test('does not reissue pending requests', async () => {
    mockPending(ALARM);

    await createNativeNotifier().listPending();

    expect(listScheduledIds()).toEqual([]);
  });
});
