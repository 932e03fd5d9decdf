import { fireEvent, screen } from '@testing-library/react-native';

import { listDates } from '../../src/domain/dates/calendar';
import {
  advanceTime,
  getRow,
  openTab,
  press,
  pressButton,
  queryRow,
  renderApp,
  restartApp,
  runRowAction,
  setForeground,
} from '../drivers/renderApp';
import { listStoredCompletionDates } from '../drivers/storedDocument';
import { buildCompletions, buildRepeatingTask, buildTodo } from '../factories/plannerFactories';

const RUN = buildRepeatingTask({ startTime: '07:00', durationMin: 30 });
const WORK = buildRepeatingTask({ title: 'Deep work', startTime: '10:00', durationMin: 120 });
const WALK = buildRepeatingTask({ title: 'Lunch walk', startTime: '12:30' });
const OVERDUE_TODO = buildTodo({ date: '2027-03-15' });

function getCheckbox(name) {
  return screen.getByRole('checkbox', { name });
}

test('completing a task updates the summary', async () => {
  await renderApp({ data: { tasks: [RUN, WORK, WALK] } });

  await press('checkbox', 'Morning run');

  expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
  expect(screen.getByText('33%')).toBeOnTheScreen();
});

test('unchecking a task deletes its completion', async () => {
  const device = await renderApp({
    data: { tasks: [RUN], completions: buildCompletions(RUN, ['2027-03-17']) },
  });

  await press('checkbox', 'Morning run');

  expect(listStoredCompletionDates(device)).toEqual([]);
});

test('the summary names the next task', async () => {
  await renderApp({ data: { tasks: [RUN, WORK, WALK] } });

  expect(screen.getByText('Next: Lunch walk at 12:30')).toBeOnTheScreen();
});

test('the summary reports a completed day', async () => {
  await renderApp({ data: { tasks: [RUN] } });

  await press('checkbox', 'Morning run');

  expect(screen.getByText('All done. Enjoy your day!')).toBeOnTheScreen();
});

test('a row is marked "Now" from its start time', async () => {
  await renderApp({ now: '2027-03-17 09:59', data: { tasks: [WORK] } });
  expect(screen.queryByText('Now')).toBeNull();

  await advanceTime(60_000);

  expect(getRow('Deep work')).toHaveTextContent(/Now/);
});

test('a time range past midnight is marked', async () => {
  await renderApp({
    data: { tasks: [buildRepeatingTask({ startTime: '23:30', durationMin: 60 })] },
  });

  expect(screen.getByText('23:30–00:30 +1')).toBeOnTheScreen();
});

test('times follow the 12-hour setting', async () => {
  await renderApp({ data: { tasks: [WORK], settings: { use24h: false } } });

  expect(screen.getByText('10:00 AM–12:00 PM')).toBeOnTheScreen();
});

test('an overdue to-do shows its date', async () => {
  await renderApp({ data: { tasks: [OVERDUE_TODO] } });

  expect(getRow('Pay rent')).toHaveTextContent(/Overdue · Mon 15 Mar/);
});

test('an overdue to-do completed today stays checked until midnight', async () => {
  await renderApp({ now: '2027-03-17 23:58', data: { tasks: [OVERDUE_TODO] } });

  await press('checkbox', 'Pay rent');
  expect(getCheckbox('Pay rent')).toBeChecked();

  await advanceTime(120_000);
  expect(queryRow('Pay rent')).toBeNull();
});

test('midnight reopens a daily task', async () => {
  await renderApp({
    now: '2027-03-17 23:59',
    data: { tasks: [RUN], completions: buildCompletions(RUN, ['2027-03-17']) },
  });

  await advanceTime(60_000);

  expect(screen.getByText('Thursday, 18 March')).toBeOnTheScreen();
  expect(getCheckbox('Morning run')).not.toBeChecked();
});

test('a press handled after midnight completes the date that the row displayed', async () => {
  const device = await renderApp({ now: '2027-03-03 23:59:58', data: { tasks: [RUN] } });
  device.setTime('2027-03-04 00:00:01');

  await press('checkbox', 'Morning run');

  expect(listStoredCompletionDates(device)).toEqual(['2027-03-03']);
});

test('a time zone change recomputes today on resume', async () => {
  const device = await renderApp({ now: '2027-03-17 01:00', data: { tasks: [RUN] } });

  await setForeground(device, false);
  device.setTimeZone('America/New_York');
  await setForeground(device, true);

  expect(screen.getByText('Tuesday, 16 March')).toBeOnTheScreen();
});

test('a completed task stays checked, with its streak, after a pause and a resume', async () => {
  await renderApp({
    data: { tasks: [RUN], completions: buildCompletions(RUN, listDates('2027-03-15', 3)) },
  });

  await openTab('Repeating');
  await runRowAction('Morning run', 'Pause');
  await runRowAction('Morning run', 'Resume');
  await openTab('Today');

  expect(getCheckbox('Morning run')).toBeChecked();
  await pressButton(/^Morning run/);
  expect(screen.getByLabelText('Streak, 3')).toBeOnTheScreen();
});

test('completed tasks are still there after a restart', async () => {
  const device = await renderApp({ data: { tasks: [RUN, OVERDUE_TODO] } });
  await press('checkbox', 'Morning run');
  await press('checkbox', 'Pay rent');

  await restartApp(device);

  expect(screen.getByText('2 of 2 done')).toBeOnTheScreen();
});

test('a long press starts focus on the task', async () => {
  await renderApp({ data: { tasks: [RUN] } });

  fireEvent(getRow('Morning run'), 'longPress');
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('a skipped task is excluded from the count', async () => {
  await renderApp({ data: { tasks: [RUN, WALK] } });

  await runRowAction('Morning run', 'Skip');

  expect(getRow('Morning run')).toHaveTextContent(/Skipped/);
  expect(screen.getByText('0 of 1 done')).toBeOnTheScreen();
});

test('a skipped row shows no reminder', async () => {
  await renderApp({ data: { tasks: [{ ...WALK, reminderEnabled: true }] } });

  await runRowAction('Lunch walk', 'Skip');

  expect(getRow('Lunch walk')).toHaveAccessibleName('Lunch walk, 12:30, Skipped');
});

test('"Move to tomorrow" removes a to-do from today', async () => {
  await renderApp({ data: { tasks: [OVERDUE_TODO] } });

  await runRowAction('Pay rent', 'Move to tomorrow');

  expect(queryRow('Pay rent')).toBeNull();
  await openTab('To-Do');
  expect(getRow('Pay rent')).toHaveTextContent(/Tomorrow/);
});

test('a first-launch template opens a prefilled editor', async () => {
  await renderApp();

  await pressButton('Morning walk');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Morning walk');
  expect(screen.getByRole('button', { name: 'Start time, 07:30' })).toBeOnTheScreen();
});

test('only the first rows of a long list are mounted', async () => {
  const tasks = Array.from({ length: 500 }, (_, index) =>
    buildRepeatingTask({ title: `Task ${index}` }),
  );

  await renderApp({ data: { tasks } });

  expect(screen.getAllByText(/^Task \d+$/).length).toBeLessThan(50);
});
