import { fireEvent, screen } from '@testing-library/react-native';

import { listDates } from '../../src/domain/dates/calendar';
import { MAIN_KEY } from '../../src/storage/storageKeys';
import {
  advanceTime,
  getRow,
  openTab,
  press,
  pressButton,
  queryRow,
  renderApp,
  restartApp,
} from '../drivers/renderApp';
import { readStoredDocument } from '../drivers/storedDocument';
import {
  buildLoopFiles,
  buildLoopZip,
  buildRows,
  buildZip,
  type HabitFixture,
} from '../factories/loopFactories';
import type { FakeDevice } from '../fakes/fakeDevice';

const READ: HabitFixture = {
  name: 'Read',
  rows: buildRows('YES_MANUAL', listDates('2026-12-17', 90)),
};
const SWIM: HabitFixture = {
  name: 'Swim',
  frequency: '2/7',
  rows: buildRows('YES_MANUAL', ['2027-03-09', '2027-03-11']),
};

async function pickExport(device: FakeDevice, content: string | Uint8Array) {
  device.fileExchange.setPickedFile(content);
  await pressButton('Settings');
  await pressButton(/^Import from Loop/);
  await pressButton('Choose file');
}

async function reviewHabits(habits: HabitFixture[]) {
  const device = await renderApp();
  await pickExport(device, buildLoopZip(habits));
  return device;
}

async function confirmImport() {
  await pressButton(/^Import \d+ habits?$/);
  await pressButton('See your routines');
}

test('the review shows the proposed schedule and the history of a habit', async () => {
  await reviewHabits([SWIM]);

  expect(screen.getByText('Tue, Thu')).toBeOnTheScreen();
  expect(screen.getByText('2 days done since 9 Mar 2027')).toBeOnTheScreen();
});

test.each<[Partial<HabitFixture>, string]>([
  [{ name: 'a'.repeat(81) }, 'The name is shortened to 80 characters.'],
  [{ question: 'a'.repeat(501) }, 'The question and description are shortened to 500 characters.'],
  [{ isArchived: true }, 'Archived in Loop, so it starts out paused.'],
  [{ rows: [] }, 'No history in the file'],
  [{ rows: ['2027-03-01,NO,Ill'] }, '1 note on a day is left out.'],
  [{ rows: ['2027-03-20,YES_MANUAL,'] }, '1 day in the future is left out.'],
  [
    { target: { type: 'AT_LEAST', value: '20.0', unit: 'pages' } },
    'Amounts are left out. A day with at least 20 pages counts as done.',
  ],
])('the review lists what is changed or left out (case %#)', async (overrides, expectedNotice) => {
  await reviewHabits([{ ...READ, ...overrides }]);

  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
});

test('the review names a history file that belongs to no habit', async () => {
  const files = { ...buildLoopFiles([READ]), '009 Old/Checkmarks.csv': '2027-03-01,2' };

  await pickExport(await renderApp(), buildZip(files));

  expect(screen.getByRole('alert')).toHaveTextContent(/left out: 009 Old\/Checkmarks.csv/);
});

test('the review stores nothing', async () => {
  const device = await reviewHabits([READ]);

  expect(device.keyValueStore.values.has(MAIN_KEY)).toBe(false);
});

test('an imported habit has its streak after a restart', async () => {
  const device = await reviewHabits([READ]);
  await confirmImport();

  await restartApp(device);
  await openTab('Progress');

  expect(screen.getByLabelText('Read, current streak 90, best 90')).toBeOnTheScreen();
});

test('the user can change the proposed weekdays', async () => {
  await reviewHabits([SWIM]);

  await press('checkbox', 'Thursday');
  await press('checkbox', 'Saturday');
  await confirmImport();

  expect(getRow('Swim')).toHaveAccessibleName(/Tue, Sat/);
});

test('a habit without a weekday blocks the import', async () => {
  await reviewHabits([SWIM]);

  await press('checkbox', 'Tuesday');
  await press('checkbox', 'Thursday');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day for “Swim”.');
  expect(screen.getByRole('button', { name: 'Import 1 habit' })).toBeDisabled();
});

test('the user can leave a habit out', async () => {
  await reviewHabits([READ, SWIM]);

  await press('checkbox', 'Swim');
  await confirmImport();

  expect(getRow('Read')).toBeOnTheScreen();
  expect(queryRow('Swim')).toBeNull();
});

test('the same export has nothing to import after a restart', async () => {
  const device = await reviewHabits([READ]);
  await confirmImport();
  await restartApp(device);

  await pickExport(device, buildLoopZip([READ]));

  expect(screen.getByText('Everything in this file has been imported already.')).toBeOnTheScreen();
  expect(screen.queryByText(/differ/)).toBeNull();
});

test('a later export offers only its new days', async () => {
  const device = await reviewHabits([READ]);
  await confirmImport();
  await openTab('Today');
  const rows = buildRows('YES_MANUAL', listDates('2026-12-17', 91));

  await pickExport(device, buildLoopZip([{ ...READ, rows }]));

  expect(screen.getByText('1 new day')).toBeOnTheScreen();
});

test('a double press imports once', async () => {
  const device = await reviewHabits([READ]);
  const button = screen.getByRole('button', { name: 'Import 1 habit' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect(readStoredDocument(device).tasks).toHaveLength(1);
});

test('a running import shows its progress', async () => {
  const device = await reviewHabits([READ]);
  jest.spyOn(device.keyValueStore, 'setItem').mockReturnValue(new Promise(() => {}));

  await pressButton('Import 1 habit');

  expect(screen.getByRole('progressbar', { name: 'Importing your habits' })).toBeOnTheScreen();
});

test('a failed save is reported, and the import can be repeated', async () => {
  const device = await reviewHabits([READ]);
  device.keyValueStore.setFailure(({ method }) => method === 'setItem');

  await pressButton('Import 1 habit');
  expect(screen.getByText('Nothing was imported')).toBeOnTheScreen();
  device.keyValueStore.setFailure(null);
  await pressButton('OK');
  await confirmImport();

  expect(getRow('Read')).toBeOnTheScreen();
});

test.each([
  ['a full backup', 'SQLite format 3\0', /choose “Export as CSV” instead/],
  ['a Dayrung backup', '{"tasks":[]}', /use “Restore from a backup”/],
  [
    'an ambiguous date',
    buildLoopZip([{ name: 'Read', rows: ['02/03/2027,2,'] }]),
    /001 Read\/Checkmarks.csv, row 2: the date “02\/03\/2027” is ambiguous.*year-month-day/,
  ],
  ['a missing date', buildLoopZip([{ name: 'Read', rows: [',2,'] }]), /row 2: a value is missing/],
])('refuses %s and names the fix', async (_kind, content, expectedMessage) => {
  await pickExport(await renderApp(), content);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
