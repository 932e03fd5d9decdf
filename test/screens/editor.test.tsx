import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { setDuration, setStartTime, setWeekdays, startNewTask } from '../drivers/editorScreen';
import {
  advanceTime,
  getRow,
  openTab,
  openTask,
  press,
  pressButton,
  queryRow,
  renderApp,
  typeText,
} from '../drivers/renderApp';
import { readStoredDocument } from '../drivers/storedDocument';
import { buildCompletions, buildRepeatingTask } from '../factories/plannerFactories';

const RUN = buildRepeatingTask({ startTime: '07:00', durationMin: 30 });
const DATA = { tasks: [RUN], completions: buildCompletions(RUN, ['2027-03-16']) };

async function editRoutine() {
  const device = await renderApp({ data: DATA });
  await openTask('Morning run');
  await pressButton('Edit');
  return device;
}

function queryDiscardDialog() {
  return screen.queryByRole('heading', { name: 'Discard changes?' });
}

test('a line break in a pasted title becomes a space', async () => {
  await renderApp();

  await startNewTask('Morning\r\nrun');

  expect(screen.getByLabelText('Title')).toHaveProp('value', 'Morning run');
});

test.each([
  ['Today', 'Repeating'],
  ['Repeating', 'Repeating'],
  ['To-Do', 'One-time'],
])('plus on %s preselects %s', async (tabName, kindLabel) => {
  await renderApp();
  await openTab(tabName);

  await pressButton('Add task');

  expect(screen.getByRole('radio', { name: kindLabel })).toBeChecked();
});

test('Return in the title field saves a to-do', async () => {
  await renderApp();
  await openTab('To-Do');

  await startNewTask('Buy milk');
  fireEvent(screen.getByLabelText('Title'), 'submitEditing');
  await advanceTime();

  expect(getRow('Buy milk')).toBeOnTheScreen();
});

test('a new task that is not due today offers to show its list', async () => {
  await renderApp();
  await startNewTask('Swim');
  await setWeekdays(['Saturday']);
  await pressButton('Save');
  expect(screen.getByText('Added to Repeating')).toBeOnTheScreen();

  await pressButton('Show');

  expect(getRow('Swim')).toBeOnTheScreen();
});

test('a new task that appears in the list needs no toast', async () => {
  await renderApp();
  await startNewTask('Swim');

  await pressButton('Save');

  expect(screen.queryByText(/^Added to/)).toBeNull();
});

test('Save stores every field', async () => {
  const device = await renderApp();
  await startNewTask('Water the plants');

  typeText('Notes', 'Not the cactus');
  await press('radio', 'Every N days');
  await pressButton('Every 2 days');
  await press('radio', '3');
  await pressButton('Done');
  await pressButton(/^Start date/);
  await press('radio', 'Saturday, 20 March 2027');
  await setStartTime('18:45');
  await setDuration('12');
  await press('switch', 'Reminder');
  await pressButton('10 min before');
  await press('radio', '30 min before');
  await press('switch', 'Sound alarm');
  await press('radio', 'Yellow');
  await pressButton('Save');

  expect(readStoredDocument(device).tasks).toMatchObject([
    {
      title: 'Water the plants',
      notes: 'Not the cactus',
      recurrence: { mode: 'interval', everyNDays: 3, startDate: '2027-03-20' },
      startTime: '18:45',
      durationMin: 12,
      reminderEnabled: true,
      reminderOffsetMin: 30,
      alarm: true,
      color: 'yellow',
    },
  ]);
});

test('Clear removes the start time and the duration', async () => {
  const device = await editRoutine();

  for (const rowName of [/^Start time/, /^Duration/]) {
    await pressButton(rowName);
    await pressButton('Clear');
  }
  await pressButton('Save');

  expect(readStoredDocument(device).tasks).toMatchObject([{ startTime: null, durationMin: null }]);
});

test('the monthly pattern previews the last day of a shorter month', async () => {
  await renderApp();
  await startNewTask('Pay rent');

  await press('radio', 'Monthly');
  await pressButton('Monthly on the 17th');
  await press('radio', '31');
  await pressButton('Done');

  expect(screen.getByText(/Next: Wed 31 Mar, Fri 30 Apr, Mon 31 May/)).toBeOnTheScreen();
});

describe('validation', () => {
  test.each([
    ['Keep the title to 80 characters or fewer.', async () => typeText('Title', 'a'.repeat(81))],
    ['Keep the notes to 500 characters or fewer.', async () => typeText('Notes', 'a'.repeat(501))],
    ['Choose at least one day.', () => press('radio', 'Weekdays')],
    ['A reminder needs a start time.', () => press('switch', 'Reminder')],
  ])('"%s" blocks Save', async (expectedMessage, enterInvalidValue) => {
    await renderApp();
    await startNewTask('Read');

    await enterInvalidValue();
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('a duration over 720 minutes is refused', async () => {
    await renderApp();
    await startNewTask('Read');

    await setDuration('721');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 720.');
  });
});

describe('leaving', () => {
  test('an unchanged form closes without a confirmation', async () => {
    await editRoutine();

    await pressButton('Cancel');

    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test('"Keep editing" keeps the typed text', async () => {
    await renderApp();
    await startNewTask('Read');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Read');
  });

  test('"Discard" closes the form and saves nothing', async () => {
    await renderApp();
    await startNewTask('Swim');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: 'A fresh day' })).toBeOnTheScreen();
  });

  test("the system's back gesture asks first", async () => {
    await renderApp();
    await startNewTask('Read');

    await act(async () => {
      if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress');
      else
        fireEvent(screen.getByLabelText('Title'), 'nativeDismissCancelled', {
          nativeEvent: { dismissCount: 1 },
        });
    });

    expect(queryDiscardDialog()).toBeOnTheScreen();
  });

  test('a tap on the widget asks first', async () => {
    const device = await renderApp();
    await startNewTask('Read');

    await act(async () => device.openUrl('dayrung://today'));

    expect(queryDiscardDialog()).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('Save returns to the updated task', async () => {
    await editRoutine();

    typeText('Title', 'Evening run');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Evening run' })).toBeOnTheScreen();
  });

  test('a new pattern applies from today', async () => {
    const device = await editRoutine();

    await press('radio', 'Monthly');
    expect(screen.getByText(/Applies from today/)).toBeOnTheScreen();
    await pressButton('Save');

    expect(readStoredDocument(device).tasks[0].scheduleHistory).toMatchObject([
      { recurrence: { mode: 'daily' }, endDate: '2027-03-16' },
    ]);
  });

  test('a type change deletes history only after confirmation', async () => {
    const device = await editRoutine();
    await press('radio', 'One-time');

    await pressButton('Save');
    expect(readStoredDocument(device).completions).toHaveLength(1);
    await pressButton('Change type');

    expect(readStoredDocument(device)).toMatchObject({
      tasks: [{ kind: 'oneTime' }],
      completions: [],
    });
  });

  test('Delete returns to the list and offers Undo', async () => {
    await editRoutine();
    typeText('Title', 'Unsaved');

    await pressButton('Delete');
    await pressButton('Delete');

    expect(queryRow('Morning run')).toBeNull();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });
});

test('an overlap is named and does not block Save', async () => {
  await renderApp({ data: DATA });
  await startNewTask('Stretch');

  await setStartTime('07:15');
  expect(screen.getByText('Overlaps with “Morning run”')).toBeOnTheScreen();
  await pressButton('Save');

  expect(getRow('Stretch')).toBeOnTheScreen();
});
