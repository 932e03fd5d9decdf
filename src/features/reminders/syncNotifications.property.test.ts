import * as fc from 'fast-check';

import {
  flushSubscribers,
  resumeAfterChange,
  startWithoutScreens,
} from '../../../test/drivers/startWithoutScreens';
import { createFakeDevice, type FakeDevice } from '../../../test/fakes/fakeDevice';
import { listExpectedEntries, toSortedEntries } from '../../../test/support/expectedNotifications';
import { addDays, MS_PER_MINUTE } from '../../domain/dates/calendar';
import { RECURRENCE_MODES, REMINDER_OFFSETS_MIN } from '../../domain/tasks/task';
import { createNewDraft, type TaskDraft } from '../../domain/tasks/taskDraft';
import { pauseFocusTimer, runFocusTimer } from '../../store/actions/focusActions';
import { snoozeReminder } from '../../store/actions/reminderActions';
import * as taskActions from '../../store/actions/taskActions';
import type { AppContext } from '../../store/appContext';

const SEED = 20270301;
const RUN_COUNT = 40;
// Shortly before clock changes in New York, London and Lord Howe, in both directions.
const START_TIMES = ['2027-03-10 08:00', '2027-03-25 23:20', '2027-10-28 00:10'];
const TIME_ZONES = ['Europe/London', 'America/New_York', 'Asia/Kathmandu', 'Australia/Lord_Howe'];

interface Step {
  description: string;
  apply(context: AppContext, device: FakeDevice): unknown;
}

const draftArbitrary = fc.record({
  kind: fc.constantFrom('repeating', 'repeating', 'repeating', 'oneTime'),
  startTime: fc.constantFrom('00:00', '00:15', '01:30', '02:00', '02:30', '09:00', '23:55'),
  reminderEnabled: fc.constantFrom(true, true, true, false),
  reminderOffsetMin: fc.constantFrom(...REMINDER_OFFSETS_MIN),
  dayOffset: fc.integer({ min: -3, max: 30 }),
  recurrence: fc.record({
    mode: fc.constantFrom('daily', 'daily', ...RECURRENCE_MODES),
    weekdays: fc.uniqueArray(fc.nat(6), { minLength: 1 }),
    everyNDays: fc.integer({ min: 2, max: 30 }),
    dayOfMonth: fc.integer({ min: 1, max: 31 }),
  }),
});

type DraftValues = typeof draftArbitrary extends fc.Arbitrary<infer Values> ? Values : never;

function buildDraft(
  context: AppContext,
  { dayOffset, recurrence, ...fields }: DraftValues,
): TaskDraft {
  const today = context.store.getState().now.date;
  const date = addDays(today, dayOffset);
  // Most repeating tasks start in the past, so that the pending list reaches its limit.
  const startDate = dayOffset > 24 ? date : addDays(today, -dayOffset);
  const values = { ...fields, title: 'Task', date, recurrence: { ...recurrence, startDate } };
  return createNewDraft(values, today, 0);
}

function defineStep<Value>(
  name: string,
  arbitrary: fc.Arbitrary<Value>,
  apply: (value: Value, context: AppContext, device: FakeDevice) => unknown,
): fc.Arbitrary<Step> {
  return arbitrary.map((value) => ({
    description: `${name} ${JSON.stringify(value)}`,
    apply: (context, device) => apply(value, context, device),
  }));
}

/** Applies to a random task, and to a date from today through just past the 14 days. */
function defineTaskStep<Value>(
  name: string,
  arbitrary: fc.Arbitrary<Value>,
  apply: (context: AppContext, taskId: string, date: string, value: Value) => unknown,
): fc.Arbitrary<Step> {
  const values = fc.tuple(fc.nat(), fc.constantFrom(0, 0, 1, 5, 13, 14), arbitrary);
  return defineStep(name, values, ([taskIndex, dayOffset, value], context) => {
    const { data, now } = context.store.getState();
    const task = data.tasks[taskIndex % data.tasks.length];
    return task && apply(context, task.id, addDays(now.date, dayOffset), value);
  });
}

const stepArbitrary = fc.oneof(
  defineStep('create', draftArbitrary, (values, context) =>
    taskActions.createTask(context, buildDraft(context, values)),
  ),
  defineTaskStep('edit', draftArbitrary, (context, taskId, _, values) =>
    taskActions.updateTask(context, taskId, buildDraft(context, values)),
  ),
  defineTaskStep('complete', fc.boolean(), taskActions.setCompletion),
  defineTaskStep('mark', fc.constantFrom('skipped', null), taskActions.setOccurrenceMark),
  defineTaskStep('pause', fc.boolean(), (context, taskId, _, isPaused) =>
    taskActions.setTaskPaused(context, taskId, isPaused),
  ),
  defineTaskStep('delete', fc.constant(null), taskActions.deleteTask),
  defineTaskStep('snooze', fc.constant(null), (context, taskId, date) =>
    snoozeReminder(context, { taskId, date }),
  ),
  defineStep('timer', fc.boolean(), (shouldRun, context) =>
    shouldRun ? runFocusTimer(context, null) : pauseFocusTimer(context),
  ),
  defineStep('clock jump', fc.integer({ min: -1440, max: 10_080 }), (minutes, _, device) =>
    resumeAfterChange(device, () =>
      device.clock.setEpochMs(device.clock.getEpochMs() + minutes * MS_PER_MINUTE),
    ),
  ),
  defineStep('zone change', fc.constantFrom(...TIME_ZONES), (timeZone, _, device) =>
    resumeAfterChange(device, () => device.setTimeZone(timeZone)),
  ),
);

test('after any sequence of changes, the pending list equals the naive model', async () => {
  const pendingCounts = new Set<number>();
  const property = fc.asyncProperty(
    fc.constantFrom(...START_TIMES),
    fc.array(draftArbitrary, { maxLength: 16, size: 'max' }),
    fc.array(stepArbitrary, { minLength: 5, maxLength: 15 }),
    async (now, initialTasks, steps) => {
      const device = createFakeDevice({ now });
      let idCount = 0;
      device.createId = () => `id-${(idCount += 1)}`;
      const { context } = await startWithoutScreens(device);
      for (const values of initialTasks) {
        taskActions.createTask(context, buildDraft(context, values));
      }

      for (const step of steps) {
        await step.apply(context, device);
        await flushSubscribers();

        const { data } = context.store.getState();
        const { timeZone } = device.deviceSettings.getRegionalSettings();
        const pending = toSortedEntries(await device.notifier.listPending());
        expect(pending).toEqual(listExpectedEntries(data, device.clock.getEpochMs(), timeZone));
        pendingCounts.add(pending.length);
      }
      expect(device.state.loggedErrors).toEqual([]);
    },
  );

  await fc.assert(
    property.afterEach(() => jest.clearAllTimers()),
    { seed: SEED, numRuns: RUN_COUNT },
  );
  // Guards the generators: the runs must reach the limit.
  expect(Math.max(...pendingCounts)).toBe(60);
});
