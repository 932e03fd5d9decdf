import {
  createDeviceWithSegments,
  HISTORY_DATES,
  isWrite,
  launchStore,
  listKeys,
  listSegmentMonths,
  loadCompletionDates,
  ROUTINE,
  runStorageSync,
} from '../../../test/drivers/storageDriver';
import {
  buildCompletions,
  buildData,
  buildRepeatingTask,
} from '../../../test/factories/plannerFactories';
import { createFakeDevice, type FakeDevice } from '../../../test/fakes/fakeDevice';
import { createEmptyLists } from '../../storage/recordLists';
import { MAIN_KEY, REPLACED_COPY_KEY_PREFIX } from '../../storage/storageKeys';
import type { AppContext } from '../appContext';
import { restoreCopy, restoreDocument } from './replaceActions';
import { setCompletion } from './taskActions';

const BACKUP_TASK = buildRepeatingTask({ title: 'Read' });
const BACKUP_DATES = ['2026-10-05', '2027-03-05'];
const BACKUP = {
  data: buildData({
    tasks: [BACKUP_TASK],
    completions: buildCompletions(BACKUP_TASK, BACKUP_DATES),
  }),
  invalidRecords: createEmptyLists(),
};

async function launchWithSegments() {
  const device = await createDeviceWithSegments();
  return { context: await launchStore(device), device };
}

function restoreReplacedData(context: AppContext) {
  return restoreCopy(context, context.store.getState().manifest.replacedCopy!);
}

function failFirstCommitAfterEffect({ keyValueStore }: FakeDevice) {
  let commitCount = 0;
  keyValueStore.setFailure(
    (operation) => isWrite(operation) && operation.key === MAIN_KEY && commitCount++ === 0,
    'afterEffect',
  );
}

describe('a restore', () => {
  test('on a fresh install archives the old months and makes no copy', async () => {
    const device = createFakeDevice();

    await restoreDocument(await launchStore(device), BACKUP);

    expect(listSegmentMonths(device)).toEqual(['2026-10']);
    expect(listKeys(device, REPLACED_COPY_KEY_PREFIX)).toEqual([]);
    expect(await loadCompletionDates(device)).toEqual(BACKUP_DATES);
  });

  test('can be reversed on a later day, unsaved changes included', async () => {
    const { context, device } = await launchWithSegments();
    setCompletion(context, ROUTINE.id, '2027-03-17', true);
    await restoreDocument(context, BACKUP);
    device.setTime('2027-06-01 08:00');
    const laterContext = await launchStore(device);
    await runStorageSync(laterContext);

    await restoreReplacedData(laterContext);

    expect(await loadCompletionDates(device)).toEqual([...HISTORY_DATES, '2027-03-17']);
  });

  test('that was reversed can be applied again', async () => {
    const { context, device } = await launchWithSegments();
    await restoreDocument(context, BACKUP);
    await restoreReplacedData(context);

    await restoreReplacedData(context);

    expect(await loadCompletionDates(device)).toEqual(BACKUP_DATES);
  });

  test('removes the copy of the previous restore', async () => {
    const { context, device } = await launchWithSegments();
    await restoreDocument(context, BACKUP);

    await restoreDocument(context, BACKUP);

    expect(listKeys(device, REPLACED_COPY_KEY_PREFIX)).toHaveLength(1);
  });

  test('is rolled back if its commit takes effect and then rejects', async () => {
    const { context, device } = await launchWithSegments();
    failFirstCommitAfterEffect(device);

    await expect(restoreDocument(context, BACKUP)).rejects.toThrow('Injected failure');

    expect(await loadCompletionDates(device)).toEqual(HISTORY_DATES);
    expect(listSegmentMonths(device)).toEqual(['2026-12', '2027-01']);
  });

  test('that fails keeps a change that was made while it ran', async () => {
    const { context, device } = await launchWithSegments();
    failFirstCommitAfterEffect(device);

    const restore = restoreDocument(context, BACKUP, () =>
      setCompletion(context, ROUTINE.id, '2027-03-17', true),
    );

    await expect(restore).rejects.toThrow('Injected failure');
    expect(await loadCompletionDates(device)).toEqual([...HISTORY_DATES, '2027-03-17']);
  });

  test('is not overwritten by the save of a change that was made while it ran', async () => {
    const { context, device } = await launchWithSegments();

    await restoreDocument(context, BACKUP, () => {
      setCompletion(context, ROUTINE.id, '2027-03-17', true);
      void runStorageSync(context);
    });
    await runStorageSync(context);

    expect(await loadCompletionDates(device)).toEqual(BACKUP_DATES);
  });

  test('is refused while the current changes cannot be saved', async () => {
    const { context, device } = await launchWithSegments();
    setCompletion(context, ROUTINE.id, '2027-03-17', true);
    device.keyValueStore.setFailure(isWrite);

    await expect(restoreDocument(context, BACKUP)).rejects.toThrow('unsaved changes');
  });
});

describe('the last good copy', () => {
  async function launchWithDamagedMainKey() {
    const device = await createDeviceWithSegments();
    device.keyValueStore.values.set(MAIN_KEY, '{');
    const context = await launchStore(device);
    return { context, device, copy: context.store.getState().loadFailure!.lastGoodCopy! };
  }

  test('restores the data with its segments', async () => {
    const { context, device, copy } = await launchWithDamagedMainKey();

    await restoreCopy(context, copy);

    expect(await loadCompletionDates(device)).toEqual(HISTORY_DATES);
  });

  test('changes no key if its restore fails', async () => {
    const { context, device, copy } = await launchWithDamagedMainKey();
    const expectedValues = new Map(device.keyValueStore.values);
    device.keyValueStore.setFailure(({ method }) => method === 'setItem');

    await expect(restoreCopy(context, copy)).rejects.toThrow('Injected failure');

    expect(device.keyValueStore.values).toEqual(expectedValues);
  });
});
