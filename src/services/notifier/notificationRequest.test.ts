import * as Notifications from 'expo-notifications';

import { ALARM, buildContent, PHASE_END } from '../../../test/factories/notificationFactories';
import { describeOnPlatform } from '../../../test/support/describeOnPlatform';
import { createNativeNotifier } from './nativeNotifier';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../test/support/mockExpoNotifications').createLibraryMock(),
);

const library = jest.mocked(Notifications);

beforeEach(() => {
  jest.clearAllMocks();
  library.getPermissionsAsync.mockResolvedValue({ status: 'granted' } as never);
  library.requestPermissionsAsync.mockResolvedValue({ status: 'denied' } as never);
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

describeOnPlatform('android', () => {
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
});

describeOnPlatform('ios', () => {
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
});
