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
import { createFakeDevice, type DeviceOptions } from '../../../test/fakes/fakeDevice';
import { deleteAllData } from '../../store/actions/replaceActions';
import { updateSettings } from '../../store/actions/settingsActions';
import {
  deleteTask,
  setCompletion,
  setOccurrenceMark,
  setTaskPaused,
  undoDeleteTask,
} from '../../store/actions/taskActions';
import type { AppContext } from '../../store/appContext';

const TASK = buildReminderTask();
const TODAY_ID = 'reminder:2027-03-03:Morning run';

function createDevice(options: DeviceOptions = {}) {
  return createFakeDevice({ now: '2027-03-03 08:00', data: { tasks: [TASK] }, ...options });
}

async function launchApp(options?: DeviceOptions) {
  const device = createDevice(options);
  return { device, notifier: device.notifier, ...(await startWithoutScreens(device)) };
}

afterEach(() => jest.clearAllTimers());

describe('changes', () => {
  test('a reminder has the task title and says when the task starts', async () => {
    const { notifier } = await launchApp();

    expect((await notifier.listPending())[0]).toEqual({
      id: TODAY_ID,
      fireAt: '2027-03-03T08:50:00.000Z',
      wallClock: { date: '2027-03-03', time: '08:50' },
      title: 'Morning run',
      body: 'Starts in 10 min, at 09:00',
      alarm: false,
      vibrate: true,
      hasActions: true,
    });
  });

  test('unchecking a task schedules its reminder again', async () => {
    const { context, notifier } = await launchApp();
    setCompletion(context, TASK.id, '2027-03-03', true);
    await flushSubscribers();

    setCompletion(context, TASK.id, '2027-03-03', false);
    await flushSubscribers();

    expect((await notifier.listPending())[0]?.id).toBe(TODAY_ID);
  });

  test('pausing a task gives its slots to the other tasks', async () => {
    const { context, notifier } = await launchApp({ data: { tasks: buildHourlyTasks(5) } });

    setTaskPaused(context, 'Task 0', true);
    await flushSubscribers();

    const titles = (await notifier.listPending()).map(({ title }) => title);
    expect(titles).not.toContain('Task 0');
    expect(titles.filter((title) => title === 'Task 4')).toHaveLength(14);
  });

  test('undoing a deletion restores the reminders', async () => {
    const { context, notifier } = await launchApp();
    const expected = await notifier.listPending();
    await deleteTask(context, TASK.id);
    await flushSubscribers();

    undoDeleteTask(context);
    await flushSubscribers();

    expect(await notifier.listPending()).toEqual(expected);
  });

  test.each([
    [{ alarmSound: false }, { alarm: false }],
    [{ vibrate: false }, { vibrate: false }],
    [{ use24h: false }, { body: 'Starts in 10 min, at 9:00 AM' }],
  ])('the setting %o replaces a pending reminder', async (changes, expected) => {
    const todo = buildReminderTodo('2027-03-04', { alarm: true });
    const { context, notifier } = await launchApp({ data: { tasks: [todo] } });

    updateSettings(context, changes);
    await flushSubscribers();

    expect(await notifier.listPending()).toMatchObject([expected]);
  });

  test.each<[string, (context: AppContext) => unknown]>([
    ['completing', (context) => setCompletion(context, TASK.id, '2027-03-03', true)],
    ['skipping', (context) => setOccurrenceMark(context, TASK.id, '2027-03-03', 'skipped')],
    ['deleting', (context) => deleteTask(context, TASK.id)],
  ])('%s a task dismisses its delivered reminder and no other', async (_, changeTask) => {
    const tasks = [TASK, buildReminderTodo('2027-03-03')];
    const { context, device, notifier } = await launchApp({ data: { tasks } });
    device.setTime('2027-03-03 08:55');

    await changeTask(context);
    await flushSubscribers();

    expect(notifier.listDelivered()).toMatchObject([{ title: 'Pay rent' }]);
  });

  test('deleting all data removes pending and delivered notifications', async () => {
    const { context, device, notifier } = await launchApp();
    device.setTime('2027-03-03 08:55');

    await deleteAllData(context);
    await flushSubscribers();

    expect([...(await notifier.listPending()), ...notifier.listDelivered()]).toEqual([]);
  });
});

describe('time', () => {
  test('after a time zone change, a reminder keeps its local time', async () => {
    const tasks = [buildReminderTask({ startTime: '07:00', reminderOffsetMin: 0 })];
    const { device, notifier } = await launchApp({ now: '2027-03-03 20:00', data: { tasks } });

    await resumeAfterChange(device, () => device.setTimeZone('America/New_York'));

    expect((await notifier.listPending())[0]?.fireAt).toBe('2027-03-04T12:00:00.000Z');
  });

  test('midnight extends the 14 days while the app stays open', async () => {
    const { notifier } = await launchApp({ now: '2027-03-03 23:59' });

    await jest.advanceTimersByTimeAsync(60_000);

    expect((await notifier.listPending()).at(-2)?.id).toBe('reminder:2027-03-17:Morning run');
  });

  test('with the app closed for 7 days, the renewal replaces the first omitted reminder', async () => {
    const { device, notifier, stopApp } = await launchApp({
      data: { tasks: buildHourlyTasks(10) },
    });
    stopApp();

    device.setTime('2027-03-10 08:00');

    expect(notifier.listDelivered()).toHaveLength(60);
    expect(notifier.listDelivered().at(-1)).toMatchObject({
      title: 'Open Dayrung to keep your reminders coming',
      fireAt: '2027-03-08T18:00:00.000Z',
    });
  });

  test('a reminder in a repeated hour has no wall-clock time', async () => {
    const todo = buildReminderTodo('2027-11-07', { startTime: '02:00', reminderOffsetMin: 30 });

    const { notifier } = await launchApp({ timeZone: 'America/New_York', data: { tasks: [todo] } });

    expect(await notifier.listPending()).toMatchObject([
      { fireAt: '2027-11-07T06:30:00.000Z', wallClock: null },
    ]);
  });
});
