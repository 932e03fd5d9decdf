import * as fc from 'fast-check';
import { shallow } from 'zustand/vanilla/shallow';

import {
  buildLargeTodos,
  launchStore,
  launchWithHistory,
  ROUTINE,
  runStorageSync,
} from '../../test/drivers/storageDriver';
import {
  buildCompletions,
  buildData,
  buildFocusSession,
  buildRepeatingTask,
  buildSkips,
  buildTodo,
  type DataOptions,
} from '../../test/factories/plannerFactories';
import { createFakeDevice, type FakeDevice } from '../../test/fakes/fakeDevice';
import { createFakeKeyValueStore, type FailureTiming } from '../../test/fakes/fakeKeyValueStore';
import { addDays } from '../domain/dates/calendar';
import { createEmptyLists } from '../storage/recordLists';
import { findLastGoodCopy } from '../storage/recoveryCopies';
import { MAIN_KEY } from '../storage/storageKeys';
import { loadHistory } from './actions/historyActions';
import { deleteAllData, restoreCopy, restoreDocument } from './actions/replaceActions';
import { updateSettings } from './actions/settingsActions';
import { deleteTask, setCompletion } from './actions/taskActions';
import { type AppContext, refreshNow } from './appContext';
import { selectDamageCount } from './selectors';

// A case is one operation of one scenario, interrupted before or after it takes effect.
const MIN_CASE_COUNT = Number(process.env.FAULT_CASE_COUNT ?? 1);
const TIMEOUT_MS = 60_000 + 100 * MIN_CASE_COUNT;
const FIRST_SEED = 20270317;
const TIMINGS: FailureTiming[] = ['beforeEffect', 'afterEffect'];
const OTHER_ROUTINE = buildRepeatingTask({ title: 'Read' });
const CORRECTED_DATE = '2026-12-24';

// Stops the clock, so that every run records the same instants.
jest.useFakeTimers();

type Values = Map<string, string>;

interface Scenario {
  name: string;
  /** Runs before any fault. */
  prepare?(context: AppContext, backup: DataOptions): Promise<void>;
  run(context: AppContext, device: FakeDevice, backup: DataOptions): Promise<void>;
  changeData?(data: DataOptions): DataOptions;
}

const datesArbitrary = fc.uniqueArray(
  fc
    .nat(135)
    .map((dayOffset) => addDays('2026-11-01', dayOffset))
    .filter((date) => date !== CORRECTED_DATE),
  { minLength: 2, maxLength: 5 },
);
const dataArbitrary = fc
  .tuple(datesArbitrary, datesArbitrary, datesArbitrary, datesArbitrary)
  .map(([doneDates, skipDates, focusDates, todoDates]): DataOptions => ({
    tasks: [
      ROUTINE,
      OTHER_ROUTINE,
      ...todoDates.map((date) => buildTodo({ title: date, completedAt: `${date}T12:00:00.000Z` })),
    ],
    completions: buildCompletions(ROUTINE, doneDates),
    skips: buildSkips(OTHER_ROUTINE, skipDates),
    focusSessions: focusDates.map((date) => buildFocusSession({ date, taskId: ROUTINE.id })),
  }));

function restoreBackup(context: AppContext, backup: DataOptions) {
  return restoreDocument(context, { data: buildData(backup), invalidRecords: createEmptyLists() });
}

async function completeToday(context: AppContext) {
  setCompletion(context, ROUTINE.id, '2027-03-17', true);
  await runStorageSync(context);
}

const SCENARIOS: Scenario[] = [
  {
    name: 'a save of today and of an archived month',
    async run(context) {
      await loadHistory(context, '2026-12');
      setCompletion(context, OTHER_ROUTINE.id, CORRECTED_DATE, true);
      await completeToday(context);
    },
  },
  {
    name: 'a segment rollover',
    async run(context, device) {
      device.setTime('2027-05-01 00:00');
      refreshNow(context);
      await runStorageSync(context);
    },
  },
  {
    name: 'a task deletion',
    async run(context) {
      // The confirmation dialog loads the history first.
      await loadHistory(context);
      await deleteTask(context, ROUTINE.id);
      await runStorageSync(context);
    },
  },
  { name: 'Delete all data', prepare: restoreBackup, run: deleteAllData },
  { name: 'a restore', run: (context, _device, backup) => restoreBackup(context, backup) },
  {
    name: 'a restore on a fresh install',
    prepare: deleteAllData,
    run: (context, _device, backup) => restoreBackup(context, backup),
  },
  {
    name: 'a restore of the replaced data',
    prepare: restoreBackup,
    run: (context) => restoreCopy(context, context.store.getState().manifest.replacedCopy!),
  },
];

const SPLIT_SCENARIO: Scenario = {
  name: 'a save of a split document',
  changeData: (data) => ({ ...data, tasks: [...data.tasks!, ...buildLargeTodos()] }),
  run: completeToday,
};

function createDevice(values: Values): FakeDevice {
  return { ...createFakeDevice(), keyValueStore: createFakeKeyValueStore(values) };
}

/** Omits the random ids, and the record order, which depends on the order of loading. */
function serializeState({ store }: AppContext): string {
  const { tasks, history, settings } = store.getState().data;
  const records = Object.values(history).flatMap((month) => Object.values(month).flat());
  const items = [settings, ...tasks, ...records];
  return items
    .map((item) => JSON.stringify(Object.entries({ ...item, id: null }).sort()))
    .sort()
    .join('\n');
}

/** Launches on a copy of `values`, and expects the data and the last good copy to be undamaged. */
async function loadState(values: Values): Promise<string> {
  const context = await launchWithHistory(createDevice(values));
  expect(context.store.getState().loadStatus).toBe('ready');
  expect(selectDamageCount(context.store.getState())).toBe(0);
  const state = serializeState(context);

  const copy = await context.runStorageJob(findLastGoodCopy);
  if (copy) await restoreCopy(context, copy);
  await loadHistory(context);
  expect(selectDamageCount(context.store.getState())).toBe(0);
  return state;
}

async function prepareValues(scenario: Scenario, data: DataOptions, backup: DataOptions) {
  const device = createFakeDevice({ data: scenario.changeData?.(data) ?? data });
  const context = await launchStore(device);
  await runStorageSync(context);
  await scenario.prepare?.(context, backup);
  return device.keyValueStore.values;
}

/** Runs `scenario` with operation `faultIndex` rejected. A negative index rejects none. */
async function runWithFault(
  scenario: Scenario,
  { values, backup }: { values: Values; backup: DataOptions },
  faultIndex: number,
  timing: FailureTiming,
) {
  const device = createDevice(values);
  const { keyValueStore } = device;
  const context = await launchStore(device);
  let operationCount = 0;
  // The content of storage at the fault, before each later commit, and at the end.
  const snapshots: Values[] = [];
  function takeSnapshot() {
    if (!shallow(snapshots.at(-1), keyValueStore.values))
      snapshots.push(new Map(keyValueStore.values));
  }
  keyValueStore.setFailure(({ method, key }) => {
    const index = operationCount++;
    const isLaterCommit = index > faultIndex && method === 'setItem' && key === MAIN_KEY;
    if (index === faultIndex + 1 || isLaterCommit) takeSnapshot();
    return index === faultIndex;
  }, timing);

  await scenario.run(context, device, backup).catch((error) => {
    if (faultIndex < 0) throw error;
  });
  keyValueStore.setFailure(null);
  takeSnapshot();
  return { context, device, operationCount, snapshots };
}

/** Interrupts every operation of `scenario` on the data of `seed`. Returns the case count. */
async function checkScenario(scenario: Scenario, seed: number): Promise<number> {
  const [data, backup] = fc.sample(dataArbitrary, { seed, numRuns: 2, unbiased: true });
  const start = { values: await prepareValues(scenario, data, backup), backup };
  const reference = await runWithFault(scenario, start, -1, 'beforeEffect');
  const oldState = await loadState(start.values);
  const newState = await loadState(reference.device.keyValueStore.values);
  expect(reference.device.keyValueStore.values).not.toEqual(start.values);

  for (let faultIndex = 0; faultIndex < reference.operationCount; faultIndex += 1) {
    for (const timing of TIMINGS) {
      const fault = { seed, faultIndex, timing };
      const result = await runWithFault(scenario, start, faultIndex, timing);
      const { context, device } = result;

      // The process is killed at the fault, or while it handles the fault.
      for (const values of result.snapshots) {
        const isConsistent = [oldState, newState].includes(await loadState(values));
        expect({ ...fault, isConsistent }).toEqual({ ...fault, isConsistent: true });
      }

      // The process survives the fault, and later saves and cleans up.
      await loadHistory(context);
      const isMemoryConsistent = [oldState, newState].includes(serializeState(context));
      updateSettings(context, { focusMin: 50 });
      await runStorageSync(context);
      const isStored = (await loadState(device.keyValueStore.values)) === serializeState(context);
      expect({ ...fault, isMemoryConsistent, isStored }).toEqual({
        ...fault,
        isMemoryConsistent: true,
        isStored: true,
      });
    }
  }
  return reference.operationCount * TIMINGS.length;
}

test.each(SCENARIOS)(
  'interrupting any storage operation of $name leaves the old or the new state',
  async (scenario) => {
    let caseCount = 0;
    for (let seed = FIRST_SEED; caseCount < MIN_CASE_COUNT / SCENARIOS.length; seed += 1) {
      caseCount += await checkScenario(scenario, seed);
    }
    if (process.env.FAULT_CASE_COUNT) console.info(`${scenario.name}: ${caseCount} cases`);
  },
  TIMEOUT_MS,
);

// One seed only: each case parses several megabytes.
test('interrupting any storage operation of a split save leaves the old or the new state', async () => {
  expect(await checkScenario(SPLIT_SCENARIO, FIRST_SEED)).toBeGreaterThan(0);
});
