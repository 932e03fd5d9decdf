import { screen } from '@testing-library/react-native';

import { listDates } from '../../src/domain/dates/calendar';
import { openTab, openTask, press, pressButton, renderApp, restartApp } from '../drivers/renderApp';
import { readStoredDocument } from '../drivers/storedDocument';
import {
  buildCompletions,
  buildRecurrence,
  buildRepeatingTask,
  buildTodo,
} from '../factories/plannerFactories';

const RUN = buildRepeatingTask({
  notes: 'Take the river path',
  recurrence: buildRecurrence({ startDate: '2026-12-01' }),
});

/** Done on every day before 17 March except 14 March. December and January are in segments. */
async function openRoutine() {
  const dates = listDates('2026-12-01', 106).filter((date) => date !== '2027-03-14');
  const device = await renderApp({
    data: { tasks: [RUN], completions: buildCompletions(RUN, dates) },
  });
  await restartApp(device);
  await openTask('Morning run');
  return device;
}

async function openFromTab(tabName, task) {
  const device = await renderApp({ data: { tasks: [task] } });
  await openTab(tabName);
  await openTask(task.title);
  return device;
}

test('shows the notes and the streaks over the whole history', async () => {
  await openRoutine();

  expect(screen.getByText('Take the river path')).toBeOnTheScreen();
  expect(screen.getByLabelText('Streak, 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best, 103')).toBeOnTheScreen();
});

test('a routine that was paused on its first day keeps its start date when resumed', async () => {
  const recurrence = buildRecurrence({ startDate: '2027-03-01' });
  await openFromTab('Repeating', buildRepeatingTask({ recurrence, paused: true }));

  await pressButton('Resume');

  expect(screen.getByText('1 March')).toBeOnTheScreen();
});

test('shows the last 14 days', async () => {
  await openRoutine();

  const dayNames = screen
    .getAllByRole('button', { name: / Mar: / })
    .map((day) => day.props.accessibilityLabel);

  expect(dayNames).toHaveLength(14);
  expect(dayNames.slice(-4)).toEqual([
    'Sun 14 Mar: Missed',
    'Mon 15 Mar: Done',
    'Tue 16 Mar: Done',
    'Wed 17 Mar: Not done yet',
  ]);
});

test('"Complete today" extends the streak', async () => {
  await openRoutine();

  await pressButton('Complete today');

  expect(screen.getByLabelText('Streak, 3')).toBeOnTheScreen();
});

test('"Complete today" is disabled, with the reason, when the task is not due', async () => {
  await openFromTab(
    'Repeating',
    buildRepeatingTask({ recurrence: buildRecurrence({ mode: 'weekdays', weekdays: [5] }) }),
  );

  expect(screen.getByRole('button', { name: 'Complete today' })).toBeDisabled();
  expect(screen.getByText('Not due today. Next: Fri 19 Mar')).toBeOnTheScreen();
});

test.each([
  ['Sun 14 Mar: Missed', 'Done', 106],
  ['Sun 14 Mar: Missed', /^Skipped/, 105],
  ['Mon 15 Mar: Done', 'Missed', 1],
])('setting "%s" to %s makes the streak %i', async (dayName, stateName, expectedStreak) => {
  await openRoutine();

  await pressButton(dayName);
  await press('radio', stateName);

  expect(screen.getByLabelText(`Streak, ${expectedStreak}`)).toBeOnTheScreen();
});

test('"Skip today" marks today as skipped', async () => {
  await openRoutine();

  await pressButton('Skip today');

  expect(screen.getByRole('button', { name: 'Wed 17 Mar: Skipped' })).toBeOnTheScreen();
});

test('"Pause" explains why the task cannot be completed', async () => {
  await openRoutine();

  await pressButton('Pause');

  expect(screen.getByText('Paused, so it is not due today.')).toBeOnTheScreen();
});

test('"Move to tomorrow" dates a to-do', async () => {
  const device = await openFromTab('To-Do', buildTodo());

  await pressButton('Move to tomorrow');

  expect(readStoredDocument(device).tasks[0].date).toBe('2027-03-18');
});

test('"Delete" returns to the list', async () => {
  await openFromTab('To-Do', buildTodo());

  await pressButton('Delete');
  await pressButton('Delete');

  expect(screen.getByRole('heading', { name: 'Nothing to do yet' })).toBeOnTheScreen();
});

describe('All history', () => {
  test("shows the month's rate through today", async () => {
    await openRoutine();

    await pressButton('All history');

    expect(screen.getByLabelText('Completion, 88%')).toBeOnTheScreen();
  });

  test('does not let a future day be changed', async () => {
    await openRoutine();

    await pressButton('All history');

    expect(screen.getByRole('button', { name: /^Thu 18 Mar/ })).toBeDisabled();
  });

  test('stores a correction of an archived month', async () => {
    const device = await openRoutine();
    await pressButton('All history');
    await pressButton('Previous month');
    await pressButton('Previous month');

    await pressButton('Fri 1 Jan: Done');
    await press('radio', 'Missed');

    await restartApp(device);
    await openTask('Morning run');
    expect(screen.getByLabelText('Best, 71')).toBeOnTheScreen();
  });
});
