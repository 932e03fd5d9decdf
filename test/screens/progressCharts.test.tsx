import { fireEvent, screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';

import {
  advanceTime,
  openTab,
  press,
  pressButton,
  renderApp,
  resumeAppAt,
} from '../drivers/renderApp';
import {
  buildCompletions,
  buildFocusSession,
  buildRecurrence,
  buildRepeatingTask,
  type DataOptions,
} from '../factories/plannerFactories';

const TASK = buildRepeatingTask({
  recurrence: buildRecurrence({ mode: 'weekdays', weekdays: [1, 3, 5] }),
});
const DATA = {
  tasks: [TASK],
  completions: buildCompletions(TASK, ['2027-03-08', '2027-03-12', '2027-03-17']),
  focusSessions: [
    buildFocusSession({ date: '2027-03-12', actualSec: 3000 }),
    buildFocusSession({ date: '2027-03-17' }),
  ],
};
const EMPTY_MESSAGE = 'Complete a task to start your chart.';

async function openProgress(data: DataOptions = DATA) {
  const device = await renderApp({ data });
  await openTab('Progress');
  return device;
}

/** Lists the accessible names of the completion chart's targets. */
function listBarNames() {
  const bars = screen.getAllByRole('button', { name: /: (\d+%|Nothing due)$/ });
  return bars.map((bar) => bar.props['aria-label'] ?? bar.props.accessibilityLabel);
}

async function layOutCharts(width: number) {
  for (const plot of screen.getAllByTestId('chart-plot', { includeHiddenElements: true })) {
    fireEvent(plot, 'layout', { nativeEvent: { layout: { width } } });
  }
  await advanceTime();
}

test('7 days names each bar', async () => {
  await openProgress();

  expect(listBarNames()).toEqual([
    'Thu 11 Mar: Nothing due',
    'Fri 12 Mar: 100%',
    'Sat 13 Mar: Nothing due',
    'Sun 14 Mar: Nothing due',
    'Mon 15 Mar: 0%',
    'Tue 16 Mar: Nothing due',
    'Wed 17 Mar: 100%',
  ]);
});

test('0% is drawn as the shortest bar, and a day with nothing due has no bar', async () => {
  await openProgress();

  await layOutCharts(280);

  const bars: { value: number }[] = screen.UNSAFE_getByType(BarChart).props.data;
  expect(bars.map(({ value }) => value)).toEqual([0, 100, 0, 0, 4, 0, 100]);
});

test('each chart shows the total of its range', async () => {
  await openProgress();

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  expect(screen.getByText('67%')).toBeOnTheScreen();
  expect(screen.getByText('75')).toBeOnTheScreen();
});

test('selecting a bar prints the figures of its day under both charts', async () => {
  await openProgress();

  await pressButton('Fri 12 Mar: 100%');

  expect(screen.getByText('Fri 12 Mar · 100% · 1 of 1 done')).toBeOnTheScreen();
  expect(screen.getByText('Fri 12 Mar · 50 min')).toBeOnTheScreen();
});

test('the selection follows today past midnight', async () => {
  const device = await openProgress();

  await resumeAppAt(device, '2027-03-18 00:05');

  expect(screen.getByText('Today · Nothing due')).toBeOnTheScreen();
  expect(screen.getByText('12–18 March')).toBeOnTheScreen();
});

test('30 days has a target per day', async () => {
  await openProgress();

  await press('radio', '30 days');

  expect(listBarNames()).toHaveLength(30);
  expect(screen.getByText('16 February – 17 March')).toBeOnTheScreen();
});

test.each([
  [1, ['Week of 8 Mar: 67%', 'Week of 15 Mar: 50%']],
  [3, ['Week of 10 Mar: 33%', 'Week of 17 Mar: 100%']],
])('12 weeks has a bar per week from weekStart %i', async (weekStart, expectedNames) => {
  await openProgress({ ...DATA, settings: { weekStart } });

  await press('radio', '12 weeks');

  expect(listBarNames().slice(10)).toEqual(expectedNames);
});

test('selecting a week lists its days', async () => {
  await openProgress();
  await press('radio', '12 weeks');

  await pressButton('Week of 8 Mar: 67%');

  expect(screen.getByLabelText('Wed 10 Mar: 0%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fri 12 Mar: 50 min')).toBeOnTheScreen();
});

test('a fresh install shows the empty message', async () => {
  await openProgress({});

  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

test('the first completion replaces the empty message with one bar and a note', async () => {
  const recurrence = buildRecurrence({ startDate: '2027-03-17' });
  await openProgress({ tasks: [buildRepeatingTask({ recurrence })] });
  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();

  await openTab('Today');
  await press('checkbox', 'Morning run');
  await openTab('Progress');

  expect(screen.getByRole('button', { name: 'Wed 17 Mar: 100%' })).toBeOnTheScreen();
  expect(screen.getByText('Each day adds a bar.')).toBeOnTheScreen();
});

test('a range without focus time says how to add some', async () => {
  await openProgress({ ...DATA, focusSessions: [] });

  expect(screen.getByText(/^No focus time in this period/)).toBeOnTheScreen();
});
