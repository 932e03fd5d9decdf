import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { consoleLogger } from '../logger';
import { createNativeNotifier } from './nativeNotifier';
import type { LocalNotification } from './notifier';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../test/mockExpoNotifications').createLibraryMock(),
);

const library = jest.mocked(Notifications);
const describeOnAndroid = (defineTests: () => void) =>
  Platform.OS === 'android' && describe('Android', defineTests);
const describeOnIos = (defineTests: () => void) =>
  Platform.OS === 'ios' && describe('iOS', defineTests);

const ALARM: LocalNotification = {
  id: 'reminder:2027-03-03:task',
  fireAt: '2027-03-03T13:50:00.000Z',
  wallClock: { date: '2027-03-03', time: '08:50' },
  title: 'Morning run',
  body: 'Starts in 10 min, at 09:00',
  alarm: true,
  vibrate: true,
  hasActions: true,
};

const PHASE_END: LocalNotification = {
  id: 'timer:2027-03-03T10:25:00.400Z',
  fireAt: '2027-03-03T10:25:00.400Z',
  wallClock: null,
  title: 'Focus finished',
  body: 'Time for a short break',
  alarm: false,
  vibrate: false,
  hasActions: false,
};

function buildContent(notification: LocalNotification) {
  const { title, body } = notification;
  return { title, body, data: { notification: JSON.stringify(notification) } };
}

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

test('registers the Done and Snooze buttons once', async () => {
  const notifier = createNativeNotifier();

  await notifier.schedule(ALARM);
  await notifier.schedule(PHASE_END);

  const options = { opensAppToForeground: true };
  expect(library.setNotificationCategoryAsync.mock.calls).toEqual([
    [
      'reminder',
      [
        { identifier: 'done', buttonTitle: 'Done', options },
        { identifier: 'snooze', buttonTitle: 'Snooze 10 min', options },
      ],
    ],
  ]);
});

test('uses the default sound if the binary has no alarm sound', async () => {
  await createNativeNotifier(null).schedule(ALARM);

  expect(library.scheduleNotificationAsync.mock.calls[0]?.[0].content.sound).toBe(true);
  expect(JSON.stringify(library.setNotificationChannelAsync.mock.calls)).not.toContain('"sound"');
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

test('cancels and dismisses by id', async () => {
  const notifier = createNativeNotifier();

  await notifier.cancel(ALARM.id);
  await notifier.dismissNotification(PHASE_END.id);

  expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([[ALARM.id]]);
  expect(library.dismissNotificationAsync.mock.calls).toEqual([[PHASE_END.id]]);
});

test('cancelAll removes pending and delivered notifications', async () => {
  await createNativeNotifier().cancelAll();

  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

describeOnAndroid(() => {
  test('creates the four channels', async () => {
    await createNativeNotifier().schedule(ALARM);

    const plain = { importance: Notifications.AndroidImportance.HIGH, enableVibrate: false };
    const audioAttributes = {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    };
    const alarm = { ...plain, sound: 'alarm.wav', audioAttributes };
    const vibrate = (vibrationPattern: number[]) => ({ enableVibrate: true, vibrationPattern });
    expect(library.setNotificationChannelAsync.mock.calls).toStrictEqual([
      ['plainVibrating', { ...plain, name: 'Reminders', ...vibrate([0, 250, 200, 250]) }],
      ['plain', { ...plain, name: 'Reminders without vibration' }],
      ['alarmVibrating', { ...alarm, name: 'Alarms', ...vibrate([0, 600, 300, 600, 300, 600]) }],
      ['alarm', { ...alarm, name: 'Alarms without vibration' }],
    ]);
  });

  test('creates the channels before the permission prompt', async () => {
    await createNativeNotifier().requestPermission();

    expect(library.setNotificationChannelAsync.mock.invocationCallOrder[3]).toBeLessThan(
      library.requestPermissionsAsync.mock.invocationCallOrder[0]!,
    );
  });

  test('schedules an alarm on its channel', async () => {
    await createNativeNotifier().schedule(ALARM);

    expect(library.scheduleNotificationAsync.mock.lastCall?.[0]).toStrictEqual({
      identifier: ALARM.id,
      content: {
        ...buildContent(ALARM),
        sound: 'alarm.wav',
        categoryIdentifier: 'reminder',
        priority: 'max',
        vibrate: [0, 600, 300, 600, 300, 600],
      },
      trigger: { type: 'date', date: Date.parse(ALARM.fireAt), channelId: 'alarmVibrating' },
    });
  });

  test('schedules a plain notification without vibration or buttons', async () => {
    await createNativeNotifier().schedule(PHASE_END);

    expect(library.scheduleNotificationAsync.mock.lastCall?.[0]).toStrictEqual({
      identifier: PHASE_END.id,
      content: { ...buildContent(PHASE_END), sound: true, priority: 'high' },
      trigger: { type: 'date', date: Date.parse(PHASE_END.fireAt), channelId: 'plain' },
    });
  });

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

describeOnIos(() => {
  test('schedules a reminder by calendar time, without a time zone', async () => {
    await createNativeNotifier().schedule(ALARM);

    expect(library.scheduleNotificationAsync.mock.lastCall?.[0]).toStrictEqual({
      identifier: ALARM.id,
      content: {
        ...buildContent(ALARM),
        sound: 'alarm.wav',
        categoryIdentifier: 'reminder',
        interruptionLevel: 'timeSensitive',
      },
      trigger: { type: 'calendar', year: 2027, month: 3, day: 3, hour: 8, minute: 50, second: 0 },
    });
  });

  test('schedules a phase end by date, rounded up to a whole second', async () => {
    await createNativeNotifier().schedule(PHASE_END);

    expect(library.scheduleNotificationAsync.mock.lastCall?.[0]).toStrictEqual({
      identifier: PHASE_END.id,
      content: { ...buildContent(PHASE_END), sound: true, interruptionLevel: 'timeSensitive' },
      trigger: { type: 'date', date: Date.parse('2027-03-03T10:25:01Z') },
    });
  });

  test('creates no channel', async () => {
    await createNativeNotifier().schedule(ALARM);

    expect(library.setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  test('does not reissue pending requests', async () => {
    mockPending(ALARM);

    await createNativeNotifier().listPending();

    expect(listScheduledIds()).toEqual([]);
  });
});
