import {
  flushSubscribers,
  resumeAfterChange,
  startWithoutScreens,
} from '../../../test/drivers/startWithoutScreens';
import {
  createDeviceWithSegments,
  HISTORY_DATES,
  isWrite,
  launchStore,
  listCompletionDates,
  listSegmentMonths,
  listWrittenKeys,
  loadCompletionDates,
  ROUTINE,
  runStorageSync,
} from '../../../test/drivers/storageDriver';
import { createFakeDevice, type FakeDevice } from '../../../test/fakes/fakeDevice';
import { listDates } from '../../domain/dates/calendar';
import { MAIN_KEY, SEGMENT_KEY_PREFIX } from '../../storage/storageKeys';
import { loadHistory } from '../actions/historyActions';
import { setCompletion } from '../actions/taskActions';
import type { AppContext } from '../appContext';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function startApp(device: FakeDevice = createFakeDevice({ data: { tasks: [ROUTINE] } })) {
  const { context } = await startWithoutScreens(device);
  device.keyValueStore.operations.length = 0;
  return { context, device };
}

/** Lets the storage jobs of each completion finish, without advancing the clock. */
async function completeDates(context: AppContext, dates: string[]) {
  for (const date of dates) {
    setCompletion(context, ROUTINE.id, date, true);
    await jest.advanceTimersByTimeAsync(0);
  }
}

test('the first change is stored without a delay', async () => {
  const { context, device } = await startApp();

  await completeDates(context, ['2027-03-17']);

  expect(await loadCompletionDates(device)).toEqual(['2027-03-17']);
});

test('a burst of changes takes two writes', async () => {
  const { context, device } = await startApp();

  await completeDates(context, listDates('2027-03-01', 17));
  await flushSubscribers();

  expect(listWrittenKeys(device)).toEqual([MAIN_KEY, MAIN_KEY]);
  expect(await loadCompletionDates(device)).toHaveLength(17);
});

test('a debounced change is stored when the app leaves the foreground', async () => {
  const { context, device } = await startApp();
  await completeDates(context, ['2027-03-16', '2027-03-17']);

  device.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(await loadCompletionDates(device)).toEqual(['2027-03-16', '2027-03-17']);
});

test('changes in the background are stored without a timer', async () => {
  const { context, device } = await startApp();
  device.setForeground(false);

  await completeDates(context, ['2027-03-16', '2027-03-17']);

  expect(await loadCompletionDates(device)).toEqual(['2027-03-16', '2027-03-17']);
  expect(jest.getTimerCount()).toBe(0);
});

test('changes during a slow write share the next write', async () => {
  const { context, device } = await startApp();
  const setItem = jest
    .spyOn(device.keyValueStore, 'setItem')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 900)));
  device.setForeground(false);

  await completeDates(context, listDates('2027-03-01', 17));
  await flushSubscribers();

  expect(setItem).toHaveBeenCalledTimes(2);
});

test('a failed save is not retried in a loop', async () => {
  const { context, device } = await startApp();
  device.keyValueStore.setFailure(isWrite);

  await completeDates(context, ['2027-03-17']);
  await jest.advanceTimersByTimeAsync(5 * 60_000);

  expect(listWrittenKeys(device)).toEqual([MAIN_KEY]);
});

test('a failed save is retried when the app leaves the foreground', async () => {
  const { context, device } = await startApp();
  device.keyValueStore.setFailure(isWrite);
  await completeDates(context, ['2027-03-17']);
  device.keyValueStore.setFailure(null);

  device.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(await loadCompletionDates(device)).toEqual(['2027-03-17']);
});

test('launch and a completion today touch no segment', async () => {
  const device = await createDeviceWithSegments();
  device.setTime('2027-03-18 08:00');

  const { context } = await startWithoutScreens(device);
  await completeDates(context, ['2027-03-18']);
  await flushSubscribers();

  const touchedKeys = new Set(device.keyValueStore.operations.flatMap(({ key }) => key ?? []));
  expect([...touchedKeys].sort()).toEqual([
    'dayrung:device',
    'dayrung:document',
    'dayrung:recovery:daily',
  ]);
});

test('midnight at the end of a month archives a month while the app is open', async () => {
  const device = await createDeviceWithSegments();
  device.setTime('2027-03-31 23:59');
  await startApp(device);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(listSegmentMonths(device)).toEqual(['2026-12', '2027-01', '2027-02']);
});

test('an unreadable segment is read again when the app returns', async () => {
  const { context, device } = await startApp(await createDeviceWithSegments());
  device.keyValueStore.setFailure(({ key = '' }) => key.startsWith(SEGMENT_KEY_PREFIX));
  await loadHistory(context);

  await resumeAfterChange(device, () => device.keyValueStore.setFailure(null));

  expect(listCompletionDates(context)).toEqual(HISTORY_DATES);
});

describe('a wrong clock', () => {
  async function createDeviceArchivedIn2037() {
    const device = await createDeviceWithSegments();
    device.setTime('2037-03-17 10:06');
    await runStorageSync(await launchStore(device));
    return device;
  }

  test('that is corrected before a launch loads the recent months at launch', async () => {
    const device = await createDeviceArchivedIn2037();
    device.setTime('2027-03-17 10:06');

    expect(listCompletionDates(await launchStore(device))).toEqual(['2027-02-10', '2027-03-10']);
  });

  test('that is corrected while the app runs loads the recent months', async () => {
    const { context, device } = await startApp(await createDeviceArchivedIn2037());

    device.setTime('2027-03-17 10:06');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listCompletionDates(context)).toEqual(['2027-02-10', '2027-03-10']);
  });

  test('does not restore a completion that was unchecked after the correction', async () => {
    const device = await createDeviceArchivedIn2037();
    device.setTime('2027-03-17 10:06');
    const { context } = await startApp(device);

    setCompletion(context, ROUTINE.id, '2027-03-10', false);
    await flushSubscribers();

    expect(await loadCompletionDates(device)).not.toContain('2027-03-10');
  });

  test('in the past does not move the segments into the main key', async () => {
    const device = await createDeviceWithSegments();
    device.setTime('2001-01-01 00:00');
    const { context } = await startApp(device);

    await completeDates(context, ['2001-01-01']);

    expect(device.keyValueStore.values.get(MAIN_KEY)).not.toContain('2026-12-10');
    expect(await loadCompletionDates(device)).toEqual(['2001-01-01', ...HISTORY_DATES]);
  });
});
