import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MAIN_KEY } from '../../src/storage/storageKeys';
import { getRow, press, pressButton, restartApp, typeText } from '../drivers/renderApp';
import { openSettings } from '../drivers/settingsScreen';
import { readStoredDocument } from '../drivers/storedDocument';
import { buildReminderTask } from '../factories/reminderFactories';
import type { DeviceOptions } from '../fakes/fakeDevice';

const REMINDER_DATA = { tasks: [buildReminderTask()] };

describe.each([
  { label: 'Focus', name: 'focusMin', min: 5, max: 90 },
  { label: 'Short break', name: 'shortBreakMin', min: 1, max: 30 },
  { label: 'Long break', name: 'longBreakMin', min: 5, max: 60 },
  { label: 'Intervals before long break', name: 'intervalsBeforeLong', min: 2, max: 8 },
])('$label', ({ label, name, min, max }) => {
  async function enterValue(value: number) {
    await pressButton(new RegExp(`^${label},`));
    typeText(label, String(value));
    await pressButton('Done');
  }

  test('shows and stores a value in range', async () => {
    const device = await openSettings();

    await enterValue(max);

    expect(screen.getByRole('button', { name: new RegExp(`^${label}, ${max}`) })).toBeOnTheScreen();
    expect(readStoredDocument(device).settings[name]).toBe(max);
  });

  test('refuses a value out of range', async () => {
    await openSettings();

    await enterValue(max + 1);

    expect(screen.getByText(`Enter a whole number from ${min} to ${max}.`)).toBeOnTheScreen();
  });
});

test.each([
  ['Keep screen on', { keepAwake: true }],
  ['Alarm sound', { alarmSound: false }],
  ['24-hour clock', { use24h: false }],
])('the switch "%s" stores its value', async (label, expected) => {
  const device = await openSettings();

  await press('switch', label);

  expect(readStoredDocument(device).settings).toMatchObject(expected);
});

test('Vibration is offered on Android only', async () => {
  await openSettings();

  const expectedCount = Platform.OS === 'android' ? 1 : 0;
  expect(screen.queryAllByRole('switch', { name: 'Vibration' })).toHaveLength(expectedCount);
});

test('the 12-hour clock applies to Today at once', async () => {
  await openSettings({ data: REMINDER_DATA });

  await press('switch', '24-hour clock');
  await pressButton('Back');

  expect(getRow('Morning run')).toHaveAccessibleName(/9:00 AM/);
});

test('the default reminder applies to a new task', async () => {
  await openSettings();
  await pressButton('Default reminder, 10 min before');

  await press('radio', '30 min before');
  await pressButton('Back');
  await pressButton('Add task');
  await press('switch', 'Reminder');

  expect(screen.getByRole('button', { name: '30 min before' })).toBeOnTheScreen();
});

test('the week start stores its weekday', async () => {
  const device = await openSettings();
  await pressButton('Week starts on, Monday');

  await press('radio', 'Sunday');

  expect(readStoredDocument(device).settings.weekStart).toBe(0);
});

test('the theme also applies to the native window', async () => {
  const device = await openSettings();

  await press('radio', 'Dark');

  expect(device.state.windowTheme).toBe('dark');
});

test('the theme survives a restart', async () => {
  const device = await openSettings();

  await press('radio', 'Dark');
  await restartApp(device);
  await pressButton('Settings');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test.each<[string, DeviceOptions]>([
  ['Allowed', { permissionStatus: 'granted' }],
  ['Off', { permissionStatus: 'denied', data: REMINDER_DATA }],
  ['Not asked yet', { permissionStatus: 'denied' }],
])('shows the permission as "%s"', async (expectedText, options) => {
  await openSettings(options);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('links to the system settings', async () => {
  const device = await openSettings();

  await pressButton('Open system settings');

  expect(device.state.settingsOpenCount).toBe(1);
});

test('shows the date that reminders are scheduled through', async () => {
  await openSettings({ data: REMINDER_DATA });

  expect(screen.getByText(/^Reminders are scheduled through Tue 30 Mar\./)).toBeOnTheScreen();
});

test('shows the privacy statement and the version', async () => {
  await openSettings();

  expect(screen.getByText(/collects and shares nothing/)).toBeOnTheScreen();
  expect(screen.getByText('1.0.0')).toBeOnTheScreen();
});

describe('Delete all data', () => {
  async function typeConfirmation(text: string) {
    const device = await openSettings({ data: REMINDER_DATA });
    await pressButton('Delete all data');
    typeText('Type DELETE to confirm', text);
    return device;
  }

  test('is disabled until the whole word is typed', async () => {
    await typeConfirmation('DELET');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('removes the data and the reminders, and returns to an empty Today', async () => {
    const { keyValueStore, notifier } = await typeConfirmation('delete ');

    await pressButton('Delete everything');

    expect(screen.getByText('Nothing planned for today. Tap + to add a task.')).toBeOnTheScreen();
    expect(keyValueStore.values.has(MAIN_KEY)).toBe(false);
    expect(await notifier.listPending()).toEqual([]);
  });

  test('shows a failure', async () => {
    const { keyValueStore } = await typeConfirmation('DELETE');
    keyValueStore.setFailure(({ method }) => method === 'removeItem');

    await pressButton('Delete everything');

    expect(screen.getByText('Some data could not be deleted. Try again.')).toBeOnTheScreen();
  });

  test('can be repeated after a failure', async () => {
    const { keyValueStore } = await typeConfirmation('DELETE');
    keyValueStore.setFailure(({ method }) => method === 'removeItem');
    await pressButton('Delete everything');
    keyValueStore.setFailure(null);

    await pressButton('Delete everything');

    expect(keyValueStore.values.has(MAIN_KEY)).toBe(false);
  });
});
