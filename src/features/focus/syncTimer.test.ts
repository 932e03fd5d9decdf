import type { DataOptions } from '../../../test/factories/plannerFactories';
import { buildRunningTimer } from '../../../test/factories/timerFactories';
import { createFakeDevice } from '../../../test/fakes/fakeDevice';
import { pauseFocusTimer, skipFocusPhase } from '../../store/actions/focusActions';
import { loadStoredData } from '../../store/actions/loadActions';
import { createAppContext } from '../../store/appContext';
import { startClockSync } from '../../store/subscribers/syncClock';
import { startKeepAwakeSync, startTimerSync } from './syncTimer';

/** Launches at `time` on 17 March with a focus phase that runs from 10:00 to 10:25. */
async function launchApp(time: string, data: DataOptions = {}) {
  const device = createFakeDevice({
    now: `2027-03-17 ${time}`,
    data: { timerState: buildRunningTimer(), ...data },
  });
  const context = createAppContext(device);
  [startClockSync, startTimerSync, startKeepAwakeSync].forEach((start) => start(context));
  await loadStoredData(context);
  return { device, context, getTimer: () => context.store.getState().data.timerState };
}

afterEach(() => {
  jest.clearAllTimers();
});

describe('startTimerSync', () => {
  test('finishes the phase at endsAt and not before', async () => {
    const endsAt = '2027-03-17T10:24:30.000Z';
    const { getTimer } = await launchApp('10:06', { timerState: buildRunningTimer({ endsAt }) });

    jest.advanceTimersByTime(18.5 * 60_000 - 1);
    expect(getTimer()?.phase).toBe('focus');
    jest.advanceTimersByTime(1);
    expect(getTimer()?.phase).toBe('short');
  });

  test('finishes an overdue phase at launch', async () => {
    const { getTimer } = await launchApp('10:40');

    expect(getTimer()?.finishedPhase).toBe('focus');
  });

  test('finishes an overdue phase on foreground', async () => {
    const { device, getTimer } = await launchApp('10:06');
    device.setForeground(false);
    device.setTime('2027-03-17 10:40');

    device.setForeground(true);

    expect(getTimer()?.finishedPhase).toBe('focus');
  });

  test('runs no timeout in the background', async () => {
    const { device } = await launchApp('10:06');

    device.setForeground(false);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('repairs endsAt within a minute of the clock moving backwards', async () => {
    const { device, getTimer } = await launchApp('10:06');
    device.setTime('2027-03-17 08:00');

    jest.advanceTimersByTime(60_000);

    expect(getTimer()?.endsAt).toBe('2027-03-17T08:26:00.000Z');
  });

  test('sets the notification id of a restored timer', async () => {
    const timerState = buildRunningTimer({ startedAt: null, scheduledNotificationId: null });

    const { getTimer } = await launchApp('10:06', { timerState });

    expect(getTimer()?.scheduledNotificationId).toBe('timer:2027-03-17T10:25:00.000Z');
  });

  test('a Skip between endsAt and the timeout does not skip the break', async () => {
    const { device, context, getTimer } = await launchApp('10:24');
    device.setTime('2027-03-17 10:25');

    skipFocusPhase(context, 'focus');

    expect(getTimer()?.phase).toBe('short');
  });
});

describe('startKeepAwakeSync', () => {
  test.each([true, false])('with keepAwake %s follows the setting', async (keepAwake) => {
    const { device } = await launchApp('10:06', { settings: { keepAwake } });

    expect(device.state.isKeptAwake).toBe(keepAwake);
  });

  test('releases the screen on pause', async () => {
    const { device, context } = await launchApp('10:06', { settings: { keepAwake: true } });

    pauseFocusTimer(context);

    expect(device.state.isKeptAwake).toBe(false);
  });

  test('releases the screen when the phase ends', async () => {
    const { device } = await launchApp('10:24', { settings: { keepAwake: true } });

    jest.advanceTimersByTime(60_000);

    expect(device.state.isKeptAwake).toBe(false);
  });
});
