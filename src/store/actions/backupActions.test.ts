import * as fc from 'fast-check';

import { launchStore, listKeys } from '../../../test/drivers/storageDriver';
import {
  buildCompletions,
  buildData,
  buildFocusSession,
  buildRecurrence,
  buildRepeatingTask,
  buildSkips,
  buildTodo,
  type DataOptions,
} from '../../../test/factories/plannerFactories';
import { createFakeDevice, type FakeDevice } from '../../../test/fakes/fakeDevice';
import { ignoreProgress } from '../../../test/support/ignoreProgress';
import { addDays, listDates } from '../../domain/dates/calendar';
import { RECURRENCE_MODES, TASK_COLORS } from '../../domain/tasks/task';
import { BackupError } from '../../storage/backupFile';
import { toDocument } from '../../storage/document';
import { SEGMENT_KEY_PREFIX } from '../../storage/storageKeys';
import type { AppContext } from '../appContext';
import { exportBackup, readBackup } from './backupActions';
import { deleteAllData, restoreDocument } from './replaceActions';
import { saveChanges } from './saveActions';

const dateArbitrary = fc.nat(800).map((dayCount) => addDays('2027-03-17', -dayCount));
const datesArbitrary = fc.uniqueArray(dateArbitrary);
const textArbitrary = fc.string({ unit: 'binary', maxLength: 30 });

const routineArbitrary = fc.record({
  title: textArbitrary.map((text) => `Task ${text}`),
  notes: textArbitrary,
  color: fc.constantFrom(...TASK_COLORS),
  paused: fc.boolean(),
  startTime: fc.constantFrom(null, '07:30'),
  recurrence: fc
    .record({ mode: fc.constantFrom(...RECURRENCE_MODES), startDate: dateArbitrary })
    .map((fields) => buildRecurrence({ ...fields, weekdays: [1, 4] })),
  scheduleHistory: datesArbitrary.map((dates) =>
    dates.sort().map((endDate) => ({ recurrence: buildRecurrence(), paused: false, endDate })),
  ),
});
const todoArbitrary = fc.record({
  date: fc.option(dateArbitrary),
  completedAt: fc.option(dateArbitrary.map((date) => `${date}T12:00:00.000Z`)),
});

const dataArbitrary: fc.Arbitrary<DataOptions> = fc
  .record({
    routines: fc.array(fc.tuple(routineArbitrary, datesArbitrary, datesArbitrary), {
      maxLength: 4,
    }),
    todos: fc.array(todoArbitrary),
    sessionDates: datesArbitrary,
    settings: fc.record({ focusMin: fc.integer({ min: 5, max: 90 }), use24h: fc.boolean() }),
  })
  .map(({ routines, todos, sessionDates, settings }) => {
    const tasks = routines.map(([fields], index) =>
      buildRepeatingTask({ ...fields, id: `r${index}` }),
    );
    return {
      tasks: [...tasks, ...todos.map((fields, index) => buildTodo({ ...fields, id: `t${index}` }))],
      completions: routines.flatMap(([, dates], index) => buildCompletions(tasks[index], dates)),
      skips: routines.flatMap(([, , dates], index) => buildSkips(tasks[index], dates)),
      focusSessions: sessionDates.map((date) => buildFocusSession({ date })),
      settings,
    };
  });

async function launchAndSave(device: FakeDevice) {
  const context = await launchStore(device);
  await saveChanges(context);
  return context;
}

/** Exports from a new launch, in which old months are still in their segments. */
async function exportAfterLaunch(device: FakeDevice) {
  await launchAndSave(device);
  await exportBackup(await launchAndSave(device), ignoreProgress);
  return device.fileExchange.savedFiles.at(-1)!.text;
}

async function pickAndReadBackup(context: AppContext, device: FakeDevice, text: string) {
  device.fileExchange.setPickedFile(text);
  return readBackup(context, (await device.fileExchange.pickFile())!);
}

async function deleteAllAndRestore(device: FakeDevice, text: string) {
  const context = await launchAndSave(device);
  await deleteAllData(context);
  await restoreDocument(context, await pickAndReadBackup(context, device, text));
}

test('export, delete all and restore returns an equal document', async () => {
  await fc.assert(
    fc.asyncProperty(dataArbitrary, async (data) => {
      const device = createFakeDevice({ data });
      const text = await exportAfterLaunch(device);

      await deleteAllAndRestore(device, text);

      expect(JSON.parse(text)).toMatchObject(toDocument(buildData(data)));
      expect(await exportAfterLaunch(device)).toBe(text);
    }),
    { seed: 20270317, numRuns: 60 },
  );
});

test('ten years of history survive export, delete all and restore', async () => {
  const dates = listDates('2017-03-20', 3650);
  const tasks = Array.from({ length: 10 }, (_, index) => buildRepeatingTask({ id: `r${index}` }));
  const completions = tasks.flatMap((task) => buildCompletions(task, dates));
  const device = createFakeDevice();
  await deleteAllAndRestore(device, JSON.stringify(toDocument(buildData({ tasks, completions }))));
  const text = await exportAfterLaunch(device);

  await deleteAllAndRestore(device, text);

  expect(listKeys(device, SEGMENT_KEY_PREFIX)).toHaveLength(119);
  expect(JSON.parse(await exportAfterLaunch(device)).completions).toHaveLength(36_500);
});

test('a truncated backup is refused and changes neither the state nor storage', async () => {
  const device = createFakeDevice({ data: { tasks: [buildRepeatingTask({ title: 'Café 🏃' })] } });
  const text = await exportAfterLaunch(device);
  const context = await launchAndSave(device);
  const state = context.store.getState();
  const storedValues = new Map(device.keyValueStore.values);

  await fc.assert(
    fc.asyncProperty(fc.nat(text.length - 1), async (length) => {
      const result = pickAndReadBackup(context, device, text.slice(0, length));

      await expect(result).rejects.toBeInstanceOf(BackupError);
      expect(context.store.getState()).toBe(state);
      expect(device.keyValueStore.values).toEqual(storedValues);
    }),
    { seed: 20270317 },
  );
});
