import {
  buildLargeTodos,
  createDeviceWithSegments,
  HISTORY_DATES,
  isWrite,
  launchStore,
  launchWithHistory,
  listKeys,
  listSegmentMonths,
  listWrittenKeys,
  loadCompletionDates,
  ROUTINE,
  runStorageSync,
} from '../../../test/drivers/storageDriver';
import { buildTodo } from '../../../test/factories/plannerFactories';
import { createFakeDevice, type FakeDevice } from '../../../test/fakes/fakeDevice';
import { DAILY_COPY_KEY, MAIN_KEY } from '../../storage/storageKeys';
import { updateData } from '../appContext';
import { selectCompletedTodoCount } from '../selectors';
import { cleanUpStorage, saveChanges } from './saveActions';
import { setCompletion } from './taskActions';

function readValue({ keyValueStore }: FakeDevice, key: string) {
  return JSON.parse(keyValueStore.values.get(key) ?? 'null');
}

async function launchOnDate(device: FakeDevice, date: string) {
  device.setTime(`${date} 08:00`);
  const context = await launchStore(device);
  await runStorageSync(context);
  return context;
}

describe('segments', () => {
  test('the main key keeps the current and the previous month', async () => {
    const device = await createDeviceWithSegments();

    expect(listSegmentMonths(device)).toEqual(['2026-12', '2027-01']);
    expect(readValue(device, MAIN_KEY).completions).toMatchObject([
      { date: '2027-02-10' },
      { date: '2027-03-10' },
    ]);
  });

  test('a new month archives one more month, before the main key is written', async () => {
    const device = await createDeviceWithSegments();

    await launchOnDate(device, '2027-04-01');

    expect(listWrittenKeys(device).slice(0, 2)).toEqual([
      expect.stringMatching(/^dayrung:segment:2027-02:/),
      MAIN_KEY,
    ]);
    expect(await loadCompletionDates(device)).toEqual(HISTORY_DATES);
  });

  test('a to-do is archived in the later of the months of its date and completion', async () => {
    const tasks = [
      buildTodo({ title: 'Early', date: '2027-01-05', completedAt: '2026-11-20T08:00:00.000Z' }),
      buildTodo({ title: 'Late', date: '2026-10-05', completedAt: '2026-12-20T08:00:00.000Z' }),
    ];
    const device = createFakeDevice({ data: { tasks } });

    await launchOnDate(device, '2027-03-17');

    expect(listSegmentMonths(device)).toEqual(['2026-12', '2027-01']);
  });

  test('an archived to-do is counted before its segment loads', async () => {
    const device = createFakeDevice({
      data: { tasks: [buildTodo({ completedAt: '2026-11-20T08:00:00.000Z' })] },
    });
    await launchOnDate(device, '2027-03-17');

    const { store } = await launchStore(device);

    expect(selectCompletedTodoCount(store.getState())).toBe(1);
  });

  test('a changed month gets a new key', async () => {
    const device = await createDeviceWithSegments();
    const context = await launchWithHistory(device);

    setCompletion(context, ROUTINE.id, '2026-12-11', true);
    await saveChanges(context);

    // The daily copy still lists the previous segment.
    expect(listSegmentMonths(device)).toEqual(['2026-12', '2026-12', '2027-01']);
  });

  test('a segment is removed once the daily copy no longer lists it', async () => {
    const device = await createDeviceWithSegments();
    const context = await launchWithHistory(device);
    setCompletion(context, ROUTINE.id, '2026-12-10', false);
    await saveChanges(context);

    await launchOnDate(device, '2027-03-18');

    expect(listSegmentMonths(device)).toEqual(['2027-01']);
  });
});

test('the parts of the main key are removed when it fits one value again', async () => {
  const device = createFakeDevice({ data: { tasks: buildLargeTodos() } });
  const firstContext = await launchStore(device);
  updateData(firstContext, (data) => ({ ...data }));
  await saveChanges(firstContext);
  expect(listKeys(device, `${MAIN_KEY}:part:`)).toHaveLength(2);
  const context = await launchStore(device);

  updateData(context, (data) => ({ ...data, tasks: [] }));
  await saveChanges(context);

  expect(listKeys(device, MAIN_KEY)).toEqual([MAIN_KEY]);
});

test('a change made during a write is stored by the next save', async () => {
  const device = createFakeDevice({ data: { tasks: [ROUTINE] } });
  const context = await launchStore(device);
  setCompletion(context, ROUTINE.id, '2027-03-16', true);
  jest.spyOn(device.keyValueStore, 'setItem').mockImplementationOnce(async (key, value) => {
    setCompletion(context, ROUTINE.id, '2027-03-17', true);
    device.keyValueStore.values.set(key, value);
  });

  await Promise.all([saveChanges(context), saveChanges(context)]);

  expect(await loadCompletionDates(device)).toEqual(['2027-03-16', '2027-03-17']);
});

describe('a failed write', () => {
  async function runFailingSave(timing: 'beforeEffect' | 'afterEffect' = 'beforeEffect') {
    const device = await createDeviceWithSegments();
    const context = await launchWithHistory(device);
    device.keyValueStore.setFailure(
      (operation) => isWrite(operation) && operation.key === MAIN_KEY,
      timing,
    );
    setCompletion(context, ROUTINE.id, '2026-12-11', true);
    await saveChanges(context);
    return { context, device };
  }

  test('is reported and leaves the old data intact', async () => {
    const { context, device } = await runFailingSave();

    expect(context.store.getState().hasSaveFailed).toBe(true);
    expect(await loadCompletionDates(device)).toEqual(HISTORY_DATES);
  });

  test('is stored together with the next change', async () => {
    const { context, device } = await runFailingSave();
    device.keyValueStore.setFailure(null);

    setCompletion(context, ROUTINE.id, '2027-03-17', true);
    await saveChanges(context);

    expect(context.store.getState().hasSaveFailed).toBe(false);
    expect(await loadCompletionDates(device)).toEqual(
      expect.arrayContaining(['2026-12-11', '2027-03-17']),
    );
  });

  test('leaves no unlisted segment, however often it repeats', async () => {
    const { context, device } = await runFailingSave();

    await saveChanges(context);

    expect(listSegmentMonths(device)).toEqual(['2026-12', '2027-01']);
  });

  test('that took effect keeps its segments through a cleanup', async () => {
    const { context, device } = await runFailingSave('afterEffect');

    await context.runStorageJob((storage) => cleanUpStorage(context, storage));

    expect(await loadCompletionDates(device)).toContain('2026-12-11');
  });
});

describe('the daily copy', () => {
  async function completeToday(device: FakeDevice) {
    const context = await launchStore(device);
    setCompletion(context, ROUTINE.id, '2027-03-17', true);
    await runStorageSync(context);
  }

  test('is unchanged for the rest of the day', async () => {
    const device = await createDeviceWithSegments();

    await completeToday(device);

    expect(listWrittenKeys(device)).toEqual([MAIN_KEY]);
  });

  test('is replaced on the next day', async () => {
    const device = await createDeviceWithSegments();
    await completeToday(device);

    await launchOnDate(device, '2027-03-18');

    expect(readValue(device, DAILY_COPY_KEY).completions).toHaveLength(3);
  });

  test('is not replaced after a load with an invalid record', async () => {
    const device = await createDeviceWithSegments();
    const damagedValue = { ...readValue(device, MAIN_KEY), skips: [7] };
    device.keyValueStore.values.set(MAIN_KEY, JSON.stringify(damagedValue));

    await launchOnDate(device, '2027-03-18');

    expect(readValue(device, DAILY_COPY_KEY).skips).toEqual([]);
  });
});
