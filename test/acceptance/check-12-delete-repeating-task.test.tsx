import { screen } from '@testing-library/react-native';

import { openTab, pressButton, queryRow, renderApp, runRowAction } from '../drivers/renderApp';
import { buildCompletions, buildRepeatingTask } from '../factories/plannerFactories';
import { buildReminderTask } from '../factories/reminderFactories';

const RUN = buildReminderTask({ title: 'Morning run' });
const READ = buildRepeatingTask({ title: 'Read' });

async function renderWithHistory() {
  const completions = [
    ...buildCompletions(RUN, ['2027-03-15', '2027-03-16']),
    ...buildCompletions(READ, ['2027-03-15']),
  ];
  return renderApp({ data: { tasks: [RUN, READ], completions } });
}

async function deleteMorningRun() {
  await openTab('Repeating');
  await runRowAction('Morning run', 'Delete');
  await pressButton('Delete');
}

test.each(['Repeating', 'Today'] as const)(
  'check 12: a deleted task disappears from %s',
  async (tab) => {
    await renderWithHistory();

    await deleteMorningRun();
    await openTab(tab);

    expect(queryRow('Morning run')).toBeNull();
    expect(queryRow('Read')).toBeOnTheScreen();
  },
);

test('check 12: a deleted task disappears from the chart and the streaks', async () => {
  await renderWithHistory();
  await openTab('Progress');
  expect(screen.getByLabelText('Tue 16 Mar: 50%')).toBeOnTheScreen();

  await deleteMorningRun();
  await openTab('Progress');

  expect(screen.getByLabelText('Tue 16 Mar: 0%')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Read, current streak/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Morning run, current streak/)).toBeNull();
});

test('check 12: deleting a task cancels its pending reminders', async () => {
  const { notifier } = await renderWithHistory();
  expect(await notifier.listPending()).toHaveLength(14);

  await deleteMorningRun();

  expect(await notifier.listPending()).toEqual([]);
});
