import { screen } from '@testing-library/react-native';

import { openFocusScreen, PILL_NAME } from '../drivers/focusScreen';
import {
  advanceTime,
  pressButton,
  restartApp,
  resumeAppAt,
  setForeground,
} from '../drivers/renderApp';
import { readStoredDocument } from '../drivers/storedDocument';
import { buildPausedTimer, buildRunningTimer } from '../factories/timerFactories';

const RUNNING = { data: { timerState: buildRunningTimer() } };
const PAUSED = { data: { timerState: buildPausedTimer() } };

describe('countdown', () => {
  test('waits for Start with the length from the settings', async () => {
    await openFocusScreen({ data: { settings: { focusMin: 50 } } });

    await advanceTime(5000);

    expect(screen.getByRole('timer')).toHaveTextContent('50:00');
  });

  test('counts down each second after Start', async () => {
    await openFocusScreen();
    await pressButton('Start');

    await advanceTime(2000);

    expect(screen.getByRole('timer')).toHaveTextContent('24:58');
  });

  test('names the next phase and its start time', async () => {
    await openFocusScreen({ data: { ...RUNNING.data, settings: { use24h: false } } });

    expect(screen.getByText('Short break at 10:25 AM')).toBeOnTheScreen();
  });

  test('does not update in the background', async () => {
    const device = await openFocusScreen(RUNNING);
    await setForeground(device, false);

    await advanceTime(5000);

    expect(screen.getByRole('timer')).toHaveTextContent('14:59');
  });

  test('continues after the app is killed', async () => {
    const device = await openFocusScreen();
    await pressButton('Start');

    await restartApp(device, '2027-03-17 10:20:01');

    expect(screen.getByRole('button', { name: 'Open timer, 15:00, Focus' })).toBeOnTheScreen();
  });
});

describe('pause', () => {
  test('stops the countdown', async () => {
    await openFocusScreen(RUNNING);

    await pressButton('Pause');
    await advanceTime(5000);

    expect(screen.getByRole('timer')).toHaveTextContent('14:59');
  });

  test('cancels the phase-end notification', async () => {
    const device = await openFocusScreen(RUNNING);
    expect(await device.notifier.listPending()).toHaveLength(1);

    await pressButton('Pause');

    expect(await device.notifier.listPending()).toEqual([]);
  });

  test('Resume schedules the notification for the remaining time', async () => {
    const device = await openFocusScreen({ ...PAUSED, now: '2027-03-17 11:00' });

    await pressButton('Resume');

    expect(await device.notifier.listPending()).toMatchObject([
      { fireAt: expect.stringContaining('T11:15') },
    ]);
  });
});

describe('phase end', () => {
  test('shows the finished state and waits for Start', async () => {
    await openFocusScreen({ ...RUNNING, now: '2027-03-17 10:24:55' });

    await advanceTime(10_000);

    expect(screen.getByText('Focus finished')).toBeOnTheScreen();
    expect(screen.getByText('25 min of focus today')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('05:00');
  });

  test('a return at 10:40 to a focus of 10:00 saves one session that ends at 10:25', async () => {
    const device = await openFocusScreen();
    device.setTime('2027-03-17 10:00');
    await pressButton('Start');

    await resumeAppAt(device, '2027-03-17 10:40');
    await restartApp(device);

    const endedAt = '2027-03-17T10:25:00.000Z';
    expect(device.notifier.listDelivered()).toMatchObject([{ fireAt: endedAt }]);
    expect(readStoredDocument(device).focusSessions).toMatchObject([{ actualSec: 1500, endedAt }]);
  });

  test('Skip shows the next phase without the finished state', async () => {
    await openFocusScreen(RUNNING);

    await pressButton('Skip');

    expect(screen.getByText('Short break')).toBeOnTheScreen();
    expect(screen.queryByText('Focus finished')).toBeNull();
  });
});

describe('stop', () => {
  test('Discard removes the timer and saves nothing', async () => {
    const device = await openFocusScreen(RUNNING);

    await pressButton('Stop');
    await pressButton('Discard session');

    expect(readStoredDocument(device).focusSessions).toEqual([]);
    expect(screen.queryByRole('button', { name: PILL_NAME })).toBeNull();
  });

  test('Cancel keeps the timer running', async () => {
    await openFocusScreen(RUNNING);

    await pressButton('Stop');
    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('under 60 seconds the session cannot be kept', async () => {
    await openFocusScreen({ ...RUNNING, now: '2027-03-17 10:00:30' });

    await pressButton('Stop');

    expect(screen.getByText(/too short to save/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Keep session' })).toBeNull();
  });

  test('asks during a break too', async () => {
    await openFocusScreen({ data: { timerState: buildRunningTimer({ phase: 'long' }) } });

    await pressButton('Stop');

    expect(screen.getByRole('button', { name: 'Stop timer' })).toBeOnTheScreen();
  });
});

test('Focus links to the system settings while notifications are off', async () => {
  const device = await openFocusScreen({ permissionStatus: 'denied' });
  await pressButton('Start');

  await pressButton('Open system settings');

  expect(device.state.settingsOpenCount).toBe(1);
});
