import {
  buildCompletions,
  buildData,
  buildNow,
  buildRecurrence,
  buildSkips,
  type DataOptions,
} from '../../../test/factories/plannerFactories';
import {
  buildHourlyTasks,
  buildReminderTask,
  buildReminderTodo,
} from '../../../test/factories/reminderFactories';
import { buildRunningTimer } from '../../../test/factories/timerFactories';
import * as zonedTime from '../dates/zonedTime';
import { isAwaitingDelivery, planNotifications } from './notificationPlan';

const NEW_YORK = 'America/New_York';

function listPlan(options: DataOptions, now = buildNow('2027-03-03 08:00')) {
  return planNotifications(buildData(options), now).map(({ id, kind, fireAtMs }) => ({
    id,
    kind,
    fireAt: new Date(fireAtMs).toISOString(),
  }));
}

function listReminders(...parameters: Parameters<typeof listPlan>) {
  return listPlan(...parameters).filter(({ kind }) => kind === 'reminder');
}

afterEach(() => jest.restoreAllMocks());

describe('planNotifications', () => {
  test('plans a daily task for today and the next 13 days', () => {
    const reminders = listReminders({ tasks: [buildReminderTask()] });

    expect(reminders).toHaveLength(14);
    expect(reminders[0]?.fireAt).toBe('2027-03-03T08:50:00.000Z');
    expect(reminders[13]?.fireAt).toBe('2027-03-16T08:50:00.000Z');
  });

  test('omits a fire time that has been reached', () => {
    const reminders = listReminders({ tasks: [buildReminderTask()] }, buildNow('2027-03-03 08:50'));

    expect(reminders[0]?.id).toBe('reminder:2027-03-04:Morning run');
  });

  test('omits completed and skipped occurrences', () => {
    const task = buildReminderTask();

    const reminders = listReminders({
      tasks: [task],
      completions: buildCompletions(task, ['2027-03-03']),
      skips: buildSkips(task, ['2027-03-04']),
    });

    expect(reminders[0]?.id).toBe('reminder:2027-03-05:Morning run');
  });

  test.each([
    ['a paused task', buildReminderTask({ paused: true })],
    ['a task without a reminder', buildReminderTask({ reminderEnabled: false })],
    ['an overdue to-do', buildReminderTodo('2027-03-02')],
    ['a completed to-do', buildReminderTodo('2027-03-04', { completedAt: '2027-03-02T10:00:00Z' })],
  ])('plans nothing for %s', (_, task) => {
    expect(listPlan({ tasks: [task] })).toEqual([]);
  });

  test('an offset that crosses midnight fires on the day before the occurrence', () => {
    const task = buildReminderTask({ startTime: '00:15', reminderOffsetMin: 30 });

    expect(listReminders({ tasks: [task] })[0]).toMatchObject({
      id: 'reminder:2027-03-04:Morning run',
      fireAt: '2027-03-03T23:45:00.000Z',
    });
  });

  test.each([
    ['a nonexistent time moves forward', '2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
    ['an ambiguous time fires once', '2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
  ])('at a clock change, %s', (_, date, startTime, expectedFireAt) => {
    const todo = buildReminderTodo(date, { startTime, reminderOffsetMin: 0 });

    const plan = listPlan({ tasks: [todo] }, buildNow('2027-03-13 12:00', NEW_YORK));

    expect(plan.map(({ fireAt }) => fireAt)).toEqual([expectedFireAt]);
  });

  test('the renewal fires in place of the first occurrence after the 14 days', () => {
    expect(listPlan({ tasks: [buildReminderTask()] })[0]).toEqual({
      id: 'renewal',
      kind: 'renewal',
      fireAt: '2027-03-17T08:50:00.000Z',
    });
  });

  test('the renewal ignores a skipped occurrence, however far away the next one is', () => {
    const recurrence = buildRecurrence({ mode: 'monthly', dayOfMonth: 20 });
    const task = buildReminderTask({ recurrence });

    const plan = listPlan({ tasks: [task], skips: buildSkips(task, ['2027-03-20']) });

    expect(plan).toEqual([{ id: 'renewal', kind: 'renewal', fireAt: '2027-04-20T07:50:00.000Z' }]);
  });

  test('with too many reminders, the renewal takes the 60th slot and time', () => {
    const plan = listPlan({ tasks: buildHourlyTasks(10) });

    expect(plan).toHaveLength(60);
    expect(plan.at(-1)?.fireAt).toBe('2027-03-08T17:00:00.000Z');
    expect(plan[0]).toMatchObject({ kind: 'renewal', fireAt: '2027-03-08T18:00:00.000Z' });
  });

  test('exactly 60 reminders need no renewal', () => {
    const tasks = Array.from({ length: 60 }, (_, index) =>
      buildReminderTodo('2027-03-04', { title: `To-do ${index}` }),
    );

    expect(listReminders({ tasks })).toHaveLength(60);
  });

  test("the next day's offset displaces a later reminder of a full day", () => {
    const lateTodos = Array.from({ length: 70 }, (_, index) =>
      buildReminderTodo('2027-03-03', { title: `Late ${index}`, startTime: '23:55' }),
    );
    const earlyTodo = buildReminderTodo('2027-03-04', {
      startTime: '00:00',
      reminderOffsetMin: 60,
    });

    const reminders = listReminders({ tasks: [...lateTodos, earlyTodo] });

    expect(reminders[0]?.id).toBe('reminder:2027-03-04:Pay rent');
  });

  test('a to-do beyond the 14 days takes a free slot', () => {
    const reminders = listReminders({
      tasks: [buildReminderTask(), buildReminderTodo('2027-09-01')],
    });

    expect(reminders.at(-1)?.id).toBe('reminder:2027-09-01:Pay rent');
  });

  test('the phase end has a slot even if 60 reminders come before it', () => {
    const timerState = buildRunningTimer({ endsAt: '2027-03-03T09:15:00.000Z' });
    const tasks = Array.from({ length: 60 }, (_, index) =>
      buildReminderTodo('2027-03-03', { title: `To-do ${index}` }),
    );

    const plan = listPlan({ tasks, timerState }, buildNow('2027-03-03 08:49'));

    expect(plan).toHaveLength(60);
    expect(plan.slice(0, 2).map(({ kind }) => kind)).toEqual(['phaseEnd', 'renewal']);
  });

  test('plans the snooze of an earlier date', () => {
    const fireAt = '2027-03-03T08:10:00.000Z';

    const plan = listPlan({
      tasks: [buildReminderTodo('2027-03-02')],
      snoozes: [{ taskId: 'Pay rent', date: '2027-03-02', fireAt }],
    });

    expect(plan).toEqual([{ id: 'snooze:2027-03-02:Pay rent', kind: 'snooze', fireAt }]);
  });

  test('omits the snooze of a paused task', () => {
    const plan = listPlan({
      tasks: [buildReminderTask({ paused: true })],
      snoozes: [{ taskId: 'Morning run', date: '2027-03-03', fireAt: '2027-03-03T08:10:00.000Z' }],
    });

    expect(plan).toEqual([]);
  });

  test('converts only two days of occurrences for 500 daily tasks', () => {
    const tasks = Array.from({ length: 500 }, (_, index) =>
      buildReminderTask({ title: `Task ${index}` }),
    );
    const now = buildNow('2027-03-03 08:00');
    const toEpochMs = jest.spyOn(zonedTime, 'toEpochMs');

    listPlan({ tasks }, now);

    expect(toEpochMs).toHaveBeenCalledTimes(1000);
  });
});

describe('isAwaitingDelivery', () => {
  const task = buildReminderTask();
  const reminder = { id: 'reminder:2027-03-03:Morning run', fireAt: '2027-03-03T08:50:00.000Z' };

  test.each([
    ['2027-03-03 08:49', false],
    ['2027-03-03 08:50', true],
    ['2027-03-03 09:50', true],
    ['2027-03-03 09:51', false],
  ])('for an 08:50 reminder at %s is %s', (now, expected) => {
    expect(isAwaitingDelivery(reminder, buildData({ tasks: [task] }), buildNow(now))).toBe(
      expected,
    );
  });

  test.each([
    ['completed', { tasks: [task], completions: buildCompletions(task, ['2027-03-03']) }],
    ['deleted', {}],
    ['given another time', { tasks: [buildReminderTask({ startTime: '18:00' })] }],
  ])('is false once the task is %s', (_, options) => {
    const now = buildNow('2027-03-03 08:51');

    expect(isAwaitingDelivery(reminder, buildData(options), now)).toBe(false);
  });

  test('is true for a due snooze', () => {
    const snooze = { taskId: task.id, date: '2027-03-03', fireAt: '2027-03-03T09:00:00.000Z' };
    const pending = { id: 'snooze:2027-03-03:Morning run', fireAt: snooze.fireAt };
    const data = buildData({ tasks: [task], snoozes: [snooze] });

    expect(isAwaitingDelivery(pending, data, buildNow('2027-03-03 09:01'))).toBe(true);
  });
});
