import { listDates } from '../../src/domain/dates/calendar';
import { concatRecords, listMonthRecords } from '../../src/domain/history/history';
import { SEGMENT_KEY_PREFIX } from '../../src/storage/storageKeys';
import { loadHistory } from '../../src/store/actions/historyActions';
import { loadStoredData } from '../../src/store/actions/loadActions';
import { refreshDailyCopy, saveChanges } from '../../src/store/actions/saveActions';
import { type AppContext, createAppContext } from '../../src/store/appContext';
import {
  buildCompletions,
  buildRecurrence,
  buildRepeatingTask,
  buildTodo,
} from '../factories/plannerFactories';
import { createFakeDevice, type FakeDevice } from '../fakes/fakeDevice';
import type { StorageOperation } from '../fakes/fakeKeyValueStore';

export const ROUTINE = buildRepeatingTask({
  recurrence: buildRecurrence({ startDate: '2026-12-01' }),
});
/** On 17 March 2027, December and January belong in segments. */
export const HISTORY_DATES = ['2026-12-10', '2027-01-10', '2027-02-10', '2027-03-10'];

/** Open to-dos whose JSON is over 1 MB in UTF-8. */
export function buildLargeTodos() {
  return listDates('2027-04-01', 165).map((date) =>
    buildTodo({ title: date, date, notes: '€'.repeat(2000) }),
  );
}

/** Loads the main key into a new store that has no subscribers, so nothing runs by itself. */
export async function launchStore(device: FakeDevice) {
  const context = createAppContext(device);
  await loadStoredData(context);
  return context;
}

export async function launchWithHistory(device: FakeDevice) {
  const context = await launchStore(device);
  await loadHistory(context);
  return context;
}

/** The storage jobs that follow a launch and a change of date. */
export async function runStorageSync(context: AppContext) {
  await saveChanges(context);
  await refreshDailyCopy(context);
}

/** A device on which `ROUTINE` is done on `HISTORY_DATES`, with two segments and a daily copy. */
export async function createDeviceWithSegments() {
  const completions = buildCompletions(ROUTINE, HISTORY_DATES);
  const device = createFakeDevice({ data: { tasks: [ROUTINE], completions } });
  await runStorageSync(await launchStore(device));
  device.keyValueStore.operations.length = 0;
  return device;
}

export function listCompletionDates({ store }: AppContext) {
  const { completions } = concatRecords(listMonthRecords(store.getState().data.history));
  return completions.map(({ date }) => date).sort();
}

/** Lists the dates that a new launch loads from the main key and the segments. */
export async function loadCompletionDates(device: FakeDevice) {
  return listCompletionDates(await launchWithHistory(device));
}

export function listTaskTitles({ store }: AppContext) {
  return store.getState().data.tasks.map(({ title }) => title);
}

export function listKeys({ keyValueStore }: FakeDevice, prefix: string) {
  return [...keyValueStore.values.keys()].filter((key) => key.startsWith(prefix)).sort();
}

export function listSegmentMonths(device: FakeDevice) {
  return listKeys(device, SEGMENT_KEY_PREFIX).map((key) => key.split(':')[2]);
}

export function isWrite({ method }: StorageOperation) {
  return method === 'setItem' || method === 'removeItem';
}

export function listWrittenKeys({ keyValueStore }: FakeDevice) {
  return keyValueStore.operations.filter(isWrite).map(({ key }) => key);
}
