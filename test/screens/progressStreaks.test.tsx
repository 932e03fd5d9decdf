import { screen } from '@testing-library/react-native';

import { listDates } from '../../src/domain/dates/calendar';
import * as progressReport from '../../src/domain/progress/progressReport';
import * as streak from '../../src/domain/tasks/streak';
import { SEGMENT_KEY_PREFIX } from '../../src/storage/storageKeys';
import {
  advanceTime,
  openTab,
  press,
  pressButton,
  renderApp,
  restartApp,
} from '../drivers/renderApp';
import {
  buildCompletions,
  buildFocusSession,
  buildRecurrence,
  buildRepeatingTask,
  type DataOptions,
} from '../factories/plannerFactories';
import type { FakeDevice } from '../fakes/fakeDevice';

const TASK = buildRepeatingTask({ recurrence: buildRecurrence({ startDate: '2026-03-17' }) });
const YEAR_OF_DATES = listDates('2026-03-17', 365);
const YEAR_OF_COMPLETIONS = { tasks: [TASK], completions: buildCompletions(TASK, YEAR_OF_DATES) };

/** The first launch moves the old months to segments, which the second launch does not read. */
async function launchWithSegments(data: DataOptions) {
  const device = await renderApp({ data });
  await restartApp(device);
  device.keyValueStore.operations.length = 0;
  return device;
}

/** Blocks every read until the returned function is called. */
function blockReads({ keyValueStore }: FakeDevice) {
  const { getItem } = keyValueStore;
  let unblockReads = () => {};
  const unblocked = new Promise<void>((resolve) => (unblockReads = resolve));
  keyValueStore.getItem = (key) => unblocked.then(() => getItem(key));
  return async () => {
    unblockReads();
    await advanceTime();
  };
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('a streak row opens its task', async () => {
  const task = buildRepeatingTask({ notes: 'Around the park' });
  await renderApp({ data: { tasks: [task] } });
  await openTab('Progress');

  await pressButton('Morning run, current streak 0, best 0');

  expect(screen.getByText('Around the park')).toBeOnTheScreen();
});

test('a paused task is listed with its streak', async () => {
  const task = buildRepeatingTask({ paused: true });
  const completions = buildCompletions(task, ['2027-03-01', '2027-03-02']);
  await renderApp({ data: { tasks: [task], completions } });

  await openTab('Progress');

  const row = screen.getByRole('button', { name: 'Morning run, current streak 2, best 2' });
  expect(row).toHaveProp('accessibilityHint', 'Paused');
  expect(screen.getByText('Best 2 · Paused', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('the charts draw while the streaks wait for the whole history', async () => {
  const unblockReads = blockReads(await launchWithSegments(YEAR_OF_COMPLETIONS));

  await openTab('Progress');
  expect(screen.getByRole('button', { name: 'Tue 16 Mar: 100%' })).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Counting your streaks…' })).toBeOnTheScreen();

  await unblockReads();
  expect(screen.getByLabelText('Morning run, current streak 365, best 365')).toBeOnTheScreen();
});

test('12 weeks shows a loading state until its months are read', async () => {
  const unblockReads = blockReads(await launchWithSegments(YEAR_OF_COMPLETIONS));
  await openTab('Progress');

  await press('radio', '12 weeks');
  expect(screen.getByText('Loading your history…')).toBeOnTheScreen();

  await unblockReads();
  expect(screen.getByRole('button', { name: 'Week of 28 Dec: 100%' })).toBeOnTheScreen();
});

test('the charts read only the months of their range', async () => {
  const focusSessions = YEAR_OF_DATES.map((date) => buildFocusSession({ date }));
  const device = await launchWithSegments({ focusSessions });
  await openTab('Progress');

  await press('radio', '12 weeks');

  const readMonths = device.keyValueStore.operations
    .filter(({ method, key }) => method === 'getItem' && key?.startsWith(SEGMENT_KEY_PREFIX))
    .map(({ key }) => key?.slice(SEGMENT_KEY_PREFIX.length).slice(0, 7));
  expect(readMonths).toEqual(['2027-01', '2026-12']);
});

test('loading older months does not recompute the charts', async () => {
  await launchWithSegments(YEAR_OF_COMPLETIONS);
  const calculateProgress = jest.spyOn(progressReport, 'calculateProgress');

  await openTab('Progress');

  expect(screen.getByLabelText(/current streak 365/)).toBeOnTheScreen();
  expect(calculateProgress).toHaveBeenCalledTimes(1);
});

test('a completion on another tab is computed only when Progress is visible again', async () => {
  await renderApp({ data: YEAR_OF_COMPLETIONS });
  await openTab('Progress');
  await openTab('Today');
  const calculateProgress = jest.spyOn(progressReport, 'calculateProgress');
  const calculateStreak = jest.spyOn(streak, 'calculateStreak');

  await press('checkbox', 'Morning run');
  expect(calculateProgress).not.toHaveBeenCalled();
  expect(calculateStreak).not.toHaveBeenCalled();

  await openTab('Progress');
  expect(calculateProgress).toHaveBeenCalledTimes(1);
  expect(calculateStreak).toHaveBeenCalledTimes(1);
});
