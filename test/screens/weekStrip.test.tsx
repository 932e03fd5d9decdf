import { screen } from '@testing-library/react-native';

import { startNewTask } from '../drivers/editorScreen';
import {
  getRow,
  press,
  pressButton,
  renderApp,
  restartApp,
  resumeAppAt,
  runRowAction,
} from '../drivers/renderApp';
import { listStoredCompletionDates, readStoredDocument } from '../drivers/storedDocument';
import {
  buildCompletions,
  buildRecurrence,
  buildRepeatingTask,
} from '../factories/plannerFactories';

const RUN = buildRepeatingTask();
const DATA = { tasks: [RUN], completions: buildCompletions(RUN, ['2027-03-15']) };

function listDayNames() {
  return screen.getAllByRole('radio').map((day) => day.props.accessibilityLabel);
}

test('each day names its progress', async () => {
  await renderApp({ data: DATA });

  expect(listDayNames().slice(0, 4)).toEqual([
    'Monday, 15 March, 1 of 1 done',
    'Tuesday, 16 March, 0 of 1 done',
    'Wednesday, 17 March, 0 of 1 done',
    'Thursday, 18 March, 1 planned',
  ]);
});

test('the week starts on the day from the settings', async () => {
  await renderApp({ data: { ...DATA, settings: { weekStart: 0 } } });

  expect(listDayNames()[0]).toMatch(/^Sunday, 14 March/);
});

test('a past day can be corrected', async () => {
  const device = await renderApp({ data: DATA });

  await press('radio', /^Tuesday/);
  await press('checkbox', 'Morning run');

  expect(listStoredCompletionDates(device)).toEqual(['2027-03-15', '2027-03-16']);
});

test('a repeating task cannot be completed on a future date', async () => {
  await renderApp({ data: DATA });

  await press('radio', /^Thursday/);

  expect(screen.getByRole('checkbox', { name: 'Morning run' })).toBeDisabled();
  expect(getRow('Morning run').props.accessibilityActions.map(({ name }) => name)).not.toContain(
    'Complete',
  );
});

test('a future occurrence can be skipped', async () => {
  const device = await renderApp({ data: DATA });

  await press('radio', /^Thursday/);
  await runRowAction('Morning run', 'Skip');

  expect(readStoredDocument(device).skips).toEqual([{ taskId: RUN.id, date: '2027-03-18' }]);
});

test('"Back to today" returns from another week', async () => {
  await renderApp({ data: DATA });
  await pressButton('Next week');
  expect(screen.getByText('Wednesday, 24 March')).toBeOnTheScreen();

  await pressButton('Back to today');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('paging into an archived month loads its completions', async () => {
  const task = buildRepeatingTask({ recurrence: buildRecurrence({ startDate: '2027-01-01' }) });
  const device = await renderApp({
    now: '2027-03-01 10:00',
    data: { tasks: [task], completions: buildCompletions(task, ['2027-01-25']) },
  });
  await restartApp(device);

  for (let weekIndex = 0; weekIndex < 5; weekIndex += 1) await pressButton('Previous week');

  expect(screen.getByRole('checkbox', { name: 'Morning run' })).toBeChecked();
});

test('plus creates a task for the selected day', async () => {
  const device = await renderApp({ data: DATA });
  await press('radio', /^Friday/);

  await startNewTask('Dentist');
  await pressButton('Save');

  expect(readStoredDocument(device).tasks).toContainEqual(
    expect.objectContaining({ title: 'Dentist', date: '2027-03-19' }),
  );
});

test('the app reopens on today', async () => {
  const device = await renderApp({ data: DATA });
  await press('radio', /^Monday/);

  await resumeAppAt(device, '2027-03-17 11:00');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
