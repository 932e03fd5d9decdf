import * as fc from 'fast-check';

import { launchStore, loadCompletionDates } from '../../../test/drivers/storageDriver';
import { buildLoopZip, buildRows } from '../../../test/factories/loopFactories';
import { buildRepeatingTask } from '../../../test/factories/plannerFactories';
import { createFakeDevice, type FakeDevice } from '../../../test/fakes/fakeDevice';
import { ignoreProgress } from '../../../test/support/ignoreProgress';
import { listDates } from '../../domain/dates/calendar';
import { LoopImportError } from '../../domain/loopImport/loopImportError';
import { MAIN_KEY } from '../../storage/storageKeys';
import type { AppContext } from '../appContext';
import { importHabits, reviewLoopExport } from './importActions';
import { saveChanges } from './saveActions';
import { setCompletion } from './taskActions';

const RUN = buildRepeatingTask();
const ARCHIVE = buildLoopZip([
  { name: 'Read', rows: buildRows('YES_MANUAL', ['2026-11-05', '2027-03-01']) },
]);

async function reviewArchive(context: AppContext, device: FakeDevice, archive = ARCHIVE) {
  device.fileExchange.setPickedFile(archive);
  return reviewLoopExport(context, (await device.fileExchange.pickFile())!, ignoreProgress);
}

test('reviewLoopExport releases the picked file', async () => {
  const device = createFakeDevice();

  await reviewArchive(await launchStore(device), device);

  expect(device.fileExchange.hasPickedCopy).toBe(false);
});

test('importHabits has stored everything when it resolves', async () => {
  const device = createFakeDevice();
  const context = await launchStore(device);

  await importHabits(context, (await reviewArchive(context, device)).plans, ignoreProgress);

  expect(await loadCompletionDates(device)).toEqual(['2026-11-05', '2027-03-01']);
});

test('importHabits changes neither the data nor storage if the last write fails', async () => {
  const device = createFakeDevice({ data: { tasks: [RUN] } });
  const context = await launchStore(device);
  const { plans } = await reviewArchive(context, device);
  const storedValues = new Map(device.keyValueStore.values);
  device.keyValueStore.setFailure(({ method, key }) => method === 'setItem' && key === MAIN_KEY);

  await expect(importHabits(context, plans, ignoreProgress)).rejects.toThrow('Injected failure');

  expect(context.store.getState().data.tasks).toEqual([RUN]);
  expect(device.keyValueStore.values).toEqual(storedValues);
});

test('importHabits keeps a completion that arrives during its write', async () => {
  const device = createFakeDevice({ data: { tasks: [RUN] } });
  const context = await launchStore(device);
  const { plans } = await reviewArchive(context, device);
  const { setItem } = device.keyValueStore;
  jest.spyOn(device.keyValueStore, 'setItem').mockImplementationOnce((key, value) => {
    setCompletion(context, RUN.id, '2027-03-17', true);
    return setItem(key, value);
  });

  await importHabits(context, plans, ignoreProgress);
  await saveChanges(context);

  expect(await loadCompletionDates(device)).toEqual(['2026-11-05', '2027-03-01', '2027-03-17']);
});

test('importHabits stores 30 habits over ten years, and reports progress for each', async () => {
  const rows = buildRows('YES_MANUAL', listDates('2017-03-20', 3650));
  const habits = Array.from({ length: 30 }, (_, index) => ({ name: `Habit ${index}`, rows }));
  const device = createFakeDevice();
  const context = await launchStore(device);
  const { plans } = await reviewArchive(context, device, buildLoopZip(habits));
  const reportProgress = jest.fn(ignoreProgress);

  await importHabits(context, plans, reportProgress);

  expect(reportProgress.mock.calls.length).toBeGreaterThanOrEqual(30);
  expect(await loadCompletionDates(device)).toHaveLength(109_500);
});

test('a truncated export is refused and changes neither the state nor storage', async () => {
  const device = createFakeDevice({ data: { tasks: [RUN] } });
  const context = await launchStore(device);
  const state = context.store.getState();
  const storedValues = new Map(device.keyValueStore.values);

  await fc.assert(
    fc.asyncProperty(fc.nat(ARCHIVE.length - 1), async (length) => {
      const result = reviewArchive(context, device, ARCHIVE.slice(0, length));

      await expect(result).rejects.toBeInstanceOf(LoopImportError);
      expect(context.store.getState()).toBe(state);
      expect(device.keyValueStore.values).toEqual(storedValues);
    }),
    { seed: 20270317 },
  );
});
