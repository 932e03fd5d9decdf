import {
  createDeviceWithSegments,
  HISTORY_DATES,
  launchStore,
  launchWithHistory,
  listCompletionDates,
  listKeys,
  listWrittenKeys,
  loadCompletionDates,
  ROUTINE,
} from '../../../test/drivers/storageDriver';
import type { FakeDevice } from '../../../test/fakes/fakeDevice';
import { listUnreadableMonths } from '../../storage/manifest';
import { MAIN_KEY, SEGMENT_KEY_PREFIX } from '../../storage/storageKeys';
import { loadHistory } from './historyActions';
import { saveChanges } from './saveActions';
import { deleteTask, setCompletion, undoDeleteTask } from './taskActions';

function getDecemberKey(device: FakeDevice) {
  return listKeys(device, SEGMENT_KEY_PREFIX)[0];
}

async function launchWithUnreadableDecember() {
  const device = await createDeviceWithSegments();
  const decemberKey = getDecemberKey(device);
  device.keyValueStore.setFailure(({ key }) => key === decemberKey);
  const context = await launchWithHistory(device);
  return { context, device, clearFailure: () => device.keyValueStore.setFailure(null) };
}

test('concurrent loads read each segment once, newest first', async () => {
  const device = await createDeviceWithSegments();
  const context = await launchStore(device);
  device.keyValueStore.operations.length = 0;

  await Promise.all([loadHistory(context), loadHistory(context)]);

  const readKeys = device.keyValueStore.operations.map(({ key }) => key);
  expect(readKeys).toEqual(listKeys(device, SEGMENT_KEY_PREFIX).reverse());
});

test('loading the history makes no save due', async () => {
  const device = await createDeviceWithSegments();

  await saveChanges(await launchWithHistory(device));

  expect(listWrittenKeys(device)).toEqual([]);
});

test('a change made during a load is kept and saved', async () => {
  const device = await createDeviceWithSegments();
  const context = await launchStore(device);
  jest.spyOn(device.keyValueStore, 'getItem').mockImplementationOnce(async (key) => {
    setCompletion(context, ROUTINE.id, '2027-03-17', true);
    return device.keyValueStore.values.get(key) ?? null;
  });

  await loadHistory(context);
  await saveChanges(context);

  expect(await loadCompletionDates(device)).toEqual([...HISTORY_DATES, '2027-03-17']);
});

test('a change to a month that is not loaded keeps its stored records', async () => {
  const device = await createDeviceWithSegments();
  const context = await launchStore(device);

  setCompletion(context, ROUTINE.id, '2026-12-09', true);
  await saveChanges(context);

  expect(await loadCompletionDates(device)).toEqual(['2026-12-09', ...HISTORY_DATES]);
});

test('an invalid record of a segment is retained beside its valid ones', async () => {
  const device = await createDeviceWithSegments();
  const { values } = device.keyValueStore;
  const key = getDecemberKey(device);
  values.set(key, values.get(key)!.replace('"skips":[]', '"skips":[{"date":"never"}]'));

  await saveChanges(await launchWithHistory(device));

  expect(JSON.parse(values.get(MAIN_KEY)!).skips).toEqual([{ date: 'never' }]);
  expect(await loadCompletionDates(device)).toEqual(HISTORY_DATES);
});

describe('an unreadable segment', () => {
  test('is reported, and the other months load', async () => {
    const { context } = await launchWithUnreadableDecember();

    expect(listUnreadableMonths(context.store.getState().manifest)).toEqual(['2026-12']);
    expect(listCompletionDates(context)).toEqual(['2027-01-10', '2027-02-10', '2027-03-10']);
  });

  test('is read again by the next load', async () => {
    const { context, clearFailure } = await launchWithUnreadableDecember();
    clearFailure();

    await loadHistory(context);

    expect(listCompletionDates(context)).toEqual(HISTORY_DATES);
  });

  test('is merged with a completion that was added to its month', async () => {
    const { context, device, clearFailure } = await launchWithUnreadableDecember();

    setCompletion(context, ROUTINE.id, '2026-12-09', true);
    setCompletion(context, ROUTINE.id, '2026-12-10', true);
    await saveChanges(context);
    clearFailure();

    expect(await loadCompletionDates(device)).toEqual(['2026-12-09', ...HISTORY_DATES]);
  });

  test('does not restore a completion that was unchecked after it recovered', async () => {
    const { context, device, clearFailure } = await launchWithUnreadableDecember();
    setCompletion(context, ROUTINE.id, '2026-12-10', true);
    await saveChanges(context);
    clearFailure();
    await loadHistory(context);

    setCompletion(context, ROUTINE.id, '2026-12-10', false);
    await saveChanges(context);

    expect(await loadCompletionDates(device)).not.toContain('2026-12-10');
  });

  test('loses the completions of a deleted task if it has recovered by then', async () => {
    const { context, device, clearFailure } = await launchWithUnreadableDecember();
    clearFailure();

    await deleteTask(context, ROUTINE.id);
    await saveChanges(context);

    expect(await loadCompletionDates(device)).toEqual([]);
  });

  test('keeps its records through a deletion and its undo', async () => {
    const { context, device, clearFailure } = await launchWithUnreadableDecember();
    await deleteTask(context, ROUTINE.id);
    await saveChanges(context);

    undoDeleteTask(context);
    await saveChanges(context);
    clearFailure();

    expect(await loadCompletionDates(device)).toEqual(HISTORY_DATES);
  });
});
