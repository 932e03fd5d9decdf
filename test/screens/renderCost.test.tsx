import { screen } from '@testing-library/react-native';

import { advanceTime, openTab, press, renderApp, setForeground } from '../drivers/renderApp';
import { buildRepeatingTask, buildTodo } from '../factories/plannerFactories';

const TITLES = Array.from({ length: 500 }, (_, index) => `Task ${String(index).padStart(3, '0')}`);

/** A component that renders again gives its host element a new props object. */
function captureTitleProps() {
  return screen.getAllByText(/^Task \d+$/).map((title) => title.props);
}

function listRerenderedTitles(previousProps) {
  return captureTitleProps()
    .filter((props) => !previousProps.includes(props))
    .map((props) => props.children);
}

test.each([
  ['routines', (title) => buildRepeatingTask({ title })],
  ['to-dos', (title) => buildTodo({ title, date: '2027-03-17' })],
])('completing one of 500 %s renders no other row again', async (_, buildTask) => {
  await renderApp({ data: { tasks: TITLES.map(buildTask) } });
  const previousProps = captureTitleProps();

  await press('checkbox', 'Task 003');

  expect(listRerenderedTitles(previousProps)).toEqual(['Task 003']);
});

test('an idle app sets one timer a minute', async () => {
  await renderApp({
    data: { tasks: [buildRepeatingTask({ startTime: '18:00', reminderEnabled: true })] },
  });
  await openTab('Progress');
  const timerSpies = ['setTimeout', 'setInterval', 'requestAnimationFrame'].map((name) =>
    jest.spyOn(globalThis, name),
  );

  await advanceTime(10 * 60_000);

  expect(timerSpies.map((spy) => spy.mock.calls.length)).toEqual([10, 0, 0]);
  timerSpies.forEach((spy) => spy.mockRestore());
});

test('no timer is pending in the background, even with a running focus timer', async () => {
  const device = await renderApp();
  await press('button', 'Focus timer');
  await press('button', 'Start');

  await setForeground(device, false);
  await advanceTime();

  expect(jest.getTimerCount()).toBe(0);
});
