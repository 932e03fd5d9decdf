import { screen } from '@testing-library/react-native';

import { openTab, press, renderApp } from '../drivers/renderApp';
import { buildCompletions, buildRepeatingTask } from '../factories/plannerFactories';

const TASKS = ['Morning run', 'Meditate', 'Read'].map((title) => buildRepeatingTask({ title }));

async function completeTwoOfThreeTasks() {
  const completions = TASKS.flatMap((task) => buildCompletions(task, ['2027-03-16']));
  await renderApp({ data: { tasks: TASKS, completions } });
  await press('checkbox', 'Morning run');
  await press('checkbox', 'Meditate');
  await openTab('Progress');
}

test('check 10: two of three due tasks show as 67% for today', async () => {
  await completeTwoOfThreeTasks();

  expect(screen.getByRole('button', { name: 'Wed 17 Mar: 67%' })).toBeOnTheScreen();
  expect(screen.getByText('Today · 67% · 2 of 3 done')).toBeOnTheScreen();
});

test('check 10: only the streaks of the completed tasks grow', async () => {
  await completeTwoOfThreeTasks();

  expect(screen.getByLabelText('Morning run, current streak 2, best 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Meditate, current streak 2, best 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Read, current streak 1, best 1')).toBeOnTheScreen();
});
