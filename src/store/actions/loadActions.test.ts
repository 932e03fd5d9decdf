import { generateDocument } from '../../../dev/sampleData/generatedDocument';
import {
  createDeviceWithSegments,
  HISTORY_DATES,
  launchStore,
  listCompletionDates,
  listTaskTitles,
  listWrittenKeys,
  ROUTINE,
  runStorageSync,
} from '../../../test/drivers/storageDriver';
import {
  buildCompletions,
  buildTodo,
  REGIONAL_SETTINGS,
} from '../../../test/factories/plannerFactories';
import { createFakeDevice } from '../../../test/fakes/fakeDevice';
import { parseDocument } from '../../storage/document';
import { MAIN_KEY } from '../../storage/storageKeys';
import { selectDamageCount } from '../selectors';
import { loadHistory } from './historyActions';
import { loadStoredData, saveRawDataFile } from './loadActions';
import { restoreDocument } from './replaceActions';
import { updateSettings } from './settingsActions';
import { setCompletion } from './taskActions';

test('a fresh install loads empty and writes nothing', async () => {
  const device = createFakeDevice();

  const context = await launchStore(device);
  await runStorageSync(context);

  expect(context.store.getState()).toMatchObject({ loadStatus: 'ready', data: { tasks: [] } });
  expect(listWrittenKeys(device)).toEqual([]);
});

describe('after a failed read', () => {
  async function launchWithFailedRead() {
    const device = await createDeviceWithSegments();
    device.keyValueStore.setFailure(({ key }) => key === MAIN_KEY);
    const context = await launchStore(device);
    device.keyValueStore.setFailure(null);
    return { context, device };
  }

  test('nothing is written', async () => {
    const { context, device } = await launchWithFailedRead();

    updateSettings(context, { focusMin: 50 });
    await runStorageSync(context);

    expect(context.store.getState().loadStatus).toBe('failed');
    expect(listWrittenKeys(device)).toEqual([]);
  });

  test('loading again loads everything', async () => {
    const { context } = await launchWithFailedRead();

    await loadStoredData(context);
    await loadHistory(context);

    expect(listCompletionDates(context)).toEqual(HISTORY_DATES);
  });

  test('a second retry keeps a change made after the first', async () => {
    const { context } = await launchWithFailedRead();
    await loadStoredData(context);
    setCompletion(context, ROUTINE.id, '2027-03-17', true);

    await loadStoredData(context);

    expect(listCompletionDates(context)).toContain('2027-03-17');
  });
});

test.each([
  ['truncated', '{"tasks":['],
  ['empty', ''],
  ['listing an invalid segment', '{"tasks":[],"completions":[],"focusSessions":[],"segments":[7]}'],
  ['missing beside its segments', null],
])('a main key that is %s fails the load and offers the daily copy', async (_fault, value) => {
  const device = await createDeviceWithSegments();
  if (value === null) device.keyValueStore.values.delete(MAIN_KEY);
  else device.keyValueStore.values.set(MAIN_KEY, value);

  const { store } = await launchStore(device);

  expect(store.getState().loadFailure?.lastGoodCopy?.copiedAt).toMatch(/^2027-03-17T10:06/);
});

test('a newer version fails the load and offers no copy', async () => {
  const device = await createDeviceWithSegments();
  device.keyValueStore.values.set(MAIN_KEY, '{"settings":{"schemaVersion":2}}');

  const { store } = await launchStore(device);

  expect(store.getState().loadFailure).toEqual({ isNewerVersion: true, lastGoodCopy: null });
});

test('a damaged device state does not block the load', async () => {
  const device = await createDeviceWithSegments();
  device.keyValueStore.values.set('dayrung:device', '{');

  expect(listTaskTitles(await launchStore(device))).toEqual(['Morning run']);
});

test('a completion of a missing task is reported, and everything else loads', async () => {
  const completions = buildCompletions(buildTodo({ title: 'Deleted' }), ['2027-03-01']);

  const context = await launchStore(createFakeDevice({ data: { tasks: [ROUTINE], completions } }));

  expect(listTaskTitles(context)).toEqual(['Morning run']);
  expect(selectDamageCount(context.store.getState())).toBe(1);
});

test('the raw data file holds a value that cannot be parsed', async () => {
  const device = createFakeDevice();
  device.keyValueStore.values.set(MAIN_KEY, '{"tasks":[');

  await saveRawDataFile(await launchStore(device));

  const [{ text }] = device.fileExchange.savedFiles;
  expect(JSON.parse(text)).toEqual({ rawValues: { 'dayrung:document': '{"tasks":[' } });
});

test('ten years of heavy use open, with no value over 1 MB', async () => {
  const device = createFakeDevice();
  const document = parseDocument(generateDocument('2027-03-17', 10), REGIONAL_SETTINGS);
  await restoreDocument(await launchStore(device), document);

  const context = await launchStore(device);
  await loadHistory(context);

  const sizes = [...device.keyValueStore.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThanOrEqual(1_000_000);
  expect(listCompletionDates(context).length).toBe(36_500);
});
