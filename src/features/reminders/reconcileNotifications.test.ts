import {
  flushSubscribers,
  resumeAfterChange,
  startWithoutScreens,
} from '../../../test/drivers/startWithoutScreens';
import {
  buildHourlyTasks,
  buildReminderTask,
  buildReminderTodo,
} from '../../../test/factories/reminderFactories';
import { buildRunningTimer } from '../../../test/factories/timerFactories';
import { createFakeDevice, type DeviceOptions } from '../../../test/fakes/fakeDevice';
import {
  pauseFocusTimer,
  runFocusTimer,
  skipFocusPhase,
  stopFocusTimer,
} from '../../store/actions/focusActions';
import { snoozeReminder } from '../../store/actions/reminderActions';
import { setCompletion, setTaskPaused } from '../../store/actions/taskActions';
import type { AppContext } from '../../store/appContext';

const TASK = buildReminderTask();
const RUNNING_TIMER = buildRunningTimer({ endsAt: '2027-03-03T08:20:00.000Z' });

function createDevice(data: DeviceOptions['data'] = { tasks: [TASK] }) {
  const device = createFakeDevice({ now: '2027-03-03 08:00', data });
  return { device, notifier: device.notifier };
}

/** Keeps the current entries in the pending list after their time, as a late Android alarm does. */
async function delayDelivery({ notifier }: ReturnType<typeof createFakeDevice>): Promise<void> {
  jest.spyOn(notifier, 'listPending').mockResolvedValue(await notifier.listPending());
}

afterEach(() => jest.clearAllTimers());

describe('calls', () => {
  test('an unchanged plan schedules and cancels nothing', async () => {
    const { device, notifier } = createDevice({ tasks: [TASK], timerState: RUNNING_TIMER });
    await startWithoutScreens(device);
    const schedule = jest.spyOn(notifier, 'schedule');
    const cancel = jest.spyOn(notifier, 'cancel');

    await resumeAfterChange(device, () => device.setTime('2027-03-03 08:10'));

    expect([...schedule.mock.calls, ...cancel.mock.calls]).toEqual([]);
  });

  test('a change during a run waits for that run and is then applied', async () => {
    const { device, notifier } = createDevice();
    const { schedule } = notifier;
    let activeCallCount = 0;
    let maxActiveCallCount = 0;
    notifier.schedule = async (notification) => {
      maxActiveCallCount = Math.max(maxActiveCallCount, (activeCallCount += 1));
      await new Promise((resolve) => setTimeout(resolve, 200));
      await schedule(notification);
      activeCallCount -= 1;
    };
    const { context } = await startWithoutScreens(device);

    setCompletion(context, TASK.id, '2027-03-16', true);
    await jest.advanceTimersByTimeAsync(5000);

    expect(maxActiveCallCount).toBe(1);
    expect(await notifier.listPending()).toHaveLength(14);
  });

  test('a recently overdue reminder is not cancelled', async () => {
    const { device, notifier } = createDevice();
    await startWithoutScreens(device);
    await delayDelivery(device);
    const cancel = jest.spyOn(notifier, 'cancel');

    await resumeAfterChange(device, () => device.setTime('2027-03-03 08:55'));

    expect(cancel).not.toHaveBeenCalled();
  });

  test('a failed load leaves the pending notifications unchanged', async () => {
    const { device, notifier } = createDevice();
    (await startWithoutScreens(device)).stopApp();
    device.keyValueStore.setFailure(() => true);

    await startWithoutScreens(device);

    expect(await notifier.listPending()).toHaveLength(15);
  });
});

describe('failures', () => {
  test('a failed call is logged and not retried', async () => {
    const { device, notifier } = createDevice({ tasks: [buildReminderTodo('2027-03-04')] });
    const schedule = jest.spyOn(notifier, 'schedule').mockRejectedValue(new Error('Injected.'));
    await startWithoutScreens(device);

    await jest.advanceTimersByTimeAsync(10 * 60_000);

    expect(schedule).toHaveBeenCalledTimes(1);
    expect(device.state.loggedErrors).toEqual([
      'Scheduling notification reminder:2027-03-04:Pay rent failed.',
    ]);
  });

  test('a failed call does not block the calls after it', async () => {
    const { device, notifier } = createDevice();
    jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Injected.'));

    await startWithoutScreens(device);

    expect(await notifier.listPending()).toHaveLength(14);
  });

  test('the next launch repairs a failed run', async () => {
    const { device, notifier } = createDevice();
    const listPending = jest
      .spyOn(notifier, 'listPending')
      .mockRejectedValue(new Error('Injected.'));
    (await startWithoutScreens(device)).stopApp();
    listPending.mockRestore();

    await startWithoutScreens(device);

    expect(await notifier.listPending()).toHaveLength(15);
  });

  test('failed cancellations do not push the pending list past 60', async () => {
    const { device, notifier } = createDevice({ tasks: buildHourlyTasks(10) });
    const { context } = await startWithoutScreens(device);
    jest.spyOn(notifier, 'cancel').mockRejectedValue(new Error('Injected.'));

    setTaskPaused(context, 'Task 0', true);
    await flushSubscribers();

    expect(await notifier.listPending()).toHaveLength(60);
  });
});

describe('phase end', () => {
  test('starting the timer schedules the end of the phase', async () => {
    const { device, notifier } = createDevice({});
    const { context } = await startWithoutScreens(device);
    device.setTime('2027-03-03 10:00');

    runFocusTimer(context, null);
    await flushSubscribers();

    expect(await notifier.listPending()).toMatchObject([
      {
        fireAt: '2027-03-03T10:25:00.000Z',
        wallClock: null,
        title: 'Focus finished',
        body: 'Time for a short break',
        hasActions: false,
      },
    ]);
  });

  test('the last interval announces a long break', async () => {
    const { device, notifier } = createDevice({
      timerState: { ...RUNNING_TIMER, intervalIndex: 3 },
    });

    await startWithoutScreens(device);

    expect(await notifier.listPending()).toMatchObject([{ body: 'Time for a long break' }]);
  });

  test.each<[string, (context: AppContext) => void]>([
    ['Pause', pauseFocusTimer],
    ['Skip', (context) => skipFocusPhase(context, 'focus')],
    ['Stop', (context) => stopFocusTimer(context, false)],
  ])('%s cancels it', async (_, changeTimer) => {
    const { device, notifier } = createDevice({ timerState: RUNNING_TIMER });
    const { context } = await startWithoutScreens(device);

    changeTimer(context);
    await flushSubscribers();

    expect(await notifier.listPending()).toEqual([]);
  });

  test('settling the phase at its end time does not cancel it', async () => {
    const { device, notifier } = createDevice({ timerState: RUNNING_TIMER });
    const { context } = await startWithoutScreens(device);
    await delayDelivery(device);
    const cancel = jest.spyOn(notifier, 'cancel');

    await jest.advanceTimersByTimeAsync(21 * 60_000);

    expect(context.store.getState().data.timerState?.phase).toBe('short');
    expect(cancel).not.toHaveBeenCalled();
  });
});

describe('snooze', () => {
  const OCCURRENCE = { taskId: 'Pay rent', date: '2027-03-03' };

  async function launchAndSnooze() {
    const { device, notifier } = createDevice({ tasks: [buildReminderTodo('2027-03-03')] });
    const app = await startWithoutScreens(device);
    device.setTime('2027-03-03 08:52');
    snoozeReminder(app.context, OCCURRENCE);
    await flushSubscribers();
    return { device, notifier, ...app };
  }

  test('survives a restart', async () => {
    const { device, notifier, stopApp } = await launchAndSnooze();
    stopApp();

    await startWithoutScreens(device);

    expect(await notifier.listPending()).toMatchObject([
      { title: 'Pay rent', fireAt: '2027-03-03T09:02:00.000Z', wallClock: null },
    ]);
  });

  test('replaces an earlier snooze of the occurrence', async () => {
    const { context, device, notifier } = await launchAndSnooze();
    device.setTime('2027-03-03 08:55');

    snoozeReminder(context, OCCURRENCE);
    await flushSubscribers();

    expect(await notifier.listPending()).toMatchObject([{ fireAt: '2027-03-03T09:05:00.000Z' }]);
  });

  test('is cancelled by completion', async () => {
    const { context, notifier } = await launchAndSnooze();

    setCompletion(context, 'Pay rent', '2027-03-03', true);
    await flushSubscribers();

    expect(await notifier.listPending()).toEqual([]);
  });

  test('is removed from the data once it has expired', async () => {
    const { context, device } = await launchAndSnooze();

    await resumeAfterChange(device, () => device.setTime('2027-03-03 10:03'));

    expect(context.store.getState().data.snoozes).toEqual([]);
  });
});
