import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  getRow,
  openTab,
  openTask,
  press,
  pressButton,
  queryRow,
  renderApp,
  restartApp,
  runRowAction,
} from '../drivers/renderApp';
import {
  buildCompletions,
  buildFocusSession,
  buildRecurrence,
  buildRepeatingTask,
  buildTodo,
} from '../factories/plannerFactories';

const RUN = buildRepeatingTask();

async function renderTab(tabName, data) {
  const device = await renderApp({ data });
  await openTab(tabName);
  return device;
}

function listSectionTitles() {
  return screen.getAllByText(/ · \d+$/).map((title) => title.props.children);
}

describe('Repeating', () => {
  test.each([
    ['Every day', {}],
    ['Mon–Fri', { mode: 'weekdays', weekdays: [1, 2, 3, 4, 5] }],
    ['Sat, Sun', { mode: 'weekdays', weekdays: [0, 6] }],
    ['Every 3 days', { mode: 'interval', everyNDays: 3 }],
    ['Monthly on the 22nd', { mode: 'monthly', dayOfMonth: 22 }],
    ['Every day · from Thu 1 Apr', { startDate: '2027-04-01' }],
  ])('summarizes a recurrence as "%s"', async (expectedText, pattern) => {
    await renderTab('Repeating', {
      tasks: [buildRepeatingTask({ recurrence: buildRecurrence(pattern) })],
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the accessible name of a row has its last seven days', async () => {
    await renderTab('Repeating', {
      tasks: [RUN],
      completions: buildCompletions(RUN, ['2027-03-10', '2027-03-11']),
    });

    expect(getRow('Morning run')).toHaveAccessibleName(/1 of 7 done in the last 7 days/);
  });

  test('pausing moves a task to Paused and off Today', async () => {
    await renderTab('Repeating', { tasks: [RUN] });

    await runRowAction('Morning run', 'Pause');

    expect(listSectionTitles()).toEqual(['Paused · 1']);
    await openTab('Today');
    expect(queryRow('Morning run')).toBeNull();
  });

  test('cancelling a deletion keeps the task', async () => {
    await renderTab('Repeating', { tasks: [RUN] });

    await runRowAction('Morning run', 'Delete');
    await pressButton('Cancel');

    expect(getRow('Morning run')).toBeOnTheScreen();
  });
});

describe('To-Do', () => {
  test('groups to-dos, with Completed collapsed', async () => {
    const tasks = [
      buildTodo({ title: 'Late', date: '2027-03-15' }),
      buildTodo({ title: 'Soon', date: '2027-03-19' }),
      buildTodo({ title: 'Someday' }),
      buildTodo({ title: 'Finished', completedAt: '2027-03-10T08:00:00.000Z' }),
    ];

    await renderTab('To-Do', { tasks });

    expect(listSectionTitles()).toEqual([
      'Overdue · 1',
      'Upcoming · 1',
      'No date · 1',
      'Completed · 1',
    ]);
    expect(getRow('Late')).toHaveTextContent(/Mon 15 Mar · 2 days ago/);
    expect(queryRow('Finished')).toBeNull();
  });

  test('completing the last to-do shows the all-done state', async () => {
    await renderTab('To-Do', { tasks: [buildTodo()] });

    await runRowAction('Pay rent', 'Complete');

    expect(screen.getByRole('heading', { name: 'All caught up' })).toBeOnTheScreen();
  });

  test('a completed to-do shows its checkmark before it moves to Completed', async () => {
    await renderTab('To-Do', { tasks: [buildTodo()] });

    fireEvent.press(screen.getByRole('checkbox', { name: 'Pay rent' }));
    await advanceTime(200);
    expect(screen.getByRole('checkbox', { name: 'Pay rent' })).toBeChecked();

    await advanceTime();
    expect(listSectionTitles()).toEqual(['Completed · 1']);
  });

  test('an archived to-do can be reopened', async () => {
    const device = await renderApp({
      data: { tasks: [buildTodo({ completedAt: '2026-10-10T08:00:00.000Z' })] },
    });
    await restartApp(device);
    await openTab('To-Do');

    await pressButton('Completed · 1');
    await press('checkbox', 'Pay rent');

    await restartApp(device);
    await openTab('To-Do');
    expect(listSectionTitles()).toEqual(['No date · 1']);
  });
});

describe('after deleting a task', () => {
  async function deleteRoutine() {
    const task = buildRepeatingTask({ startTime: '18:00', reminderEnabled: true });
    const device = await renderTab('Repeating', {
      tasks: [task],
      completions: buildCompletions(task, ['2027-03-15', '2027-03-16']),
      focusSessions: [buildFocusSession({ taskId: task.id, date: '2026-12-01' })],
    });
    await runRowAction('Morning run', 'Delete');
    await pressButton('Delete');
    return device;
  }

  test('the row is gone', async () => {
    await deleteRoutine();

    expect(queryRow('Morning run')).toBeNull();
  });

  test('Undo restores its history and focus links in storage', async () => {
    const device = await deleteRoutine();

    await pressButton('Undo');

    await restartApp(device);
    await openTask('Morning run');
    expect(screen.getByLabelText('Streak, 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Focus min, 25')).toBeOnTheScreen();
  });

  test('Undo restores its reminders', async () => {
    const device = await deleteRoutine();

    await pressButton('Undo');

    expect((await device.notifier.listPending())[0]).toMatchObject({
      title: 'Morning run',
      fireAt: '2027-03-17T18:00:00.000Z',
    });
  });

  test('Undo is offered for ten seconds', async () => {
    await deleteRoutine();

    await advanceTime(10_000);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});
