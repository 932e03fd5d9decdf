import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  openTab,
  openTask,
  press,
  renderApp,
  setForeground,
} from '../drivers/renderApp';
import { buildCompletions, buildRepeatingTask, buildTodo } from '../factories/plannerFactories';

const RUN = buildRepeatingTask({ startTime: '19:00' });

test("after midnight the closed app's widget shows the new day, unchecked", async () => {
  const device = await renderApp({ now: '2027-03-03 20:00', data: { tasks: [RUN] } });

  await press('checkbox', 'Morning run');
  await setForeground(device, false);

  expect(device.widgetUpdater.getSnapshot('2027-03-04').items).toMatchObject([
    { title: 'Morning run', done: false },
  ]);
});

test('snapshots cover today and the next 13 days', async () => {
  const { widgetUpdater } = await renderApp({ data: { tasks: [RUN] } });

  expect(widgetUpdater.getSnapshot('2027-03-30')).not.toBeNull();
  expect(widgetUpdater.getSnapshot('2027-03-31')).toBeNull();
});

test('an open to-do carries over to later days without its time', async () => {
  const { widgetUpdater } = await renderApp({
    data: { tasks: [buildTodo({ date: '2027-03-17', startTime: '09:00' })] },
  });

  expect(widgetUpdater.getSnapshot('2027-03-18').items).toMatchObject([
    { title: 'Pay rent', time: null },
  ]);
});

test('with more than six tasks, completed ones are omitted first', async () => {
  const tasks = [...'ABCDEFGH'].map((title) => buildRepeatingTask({ title }));

  const { widgetUpdater } = await renderApp({
    data: { tasks, completions: buildCompletions(tasks[2], ['2027-03-17']) },
  });

  const snapshot = widgetUpdater.getSnapshot('2027-03-17');
  expect(snapshot.items.map((item) => item.title).join('')).toBe('ABDEFG');
  expect(snapshot).toMatchObject({ moreCount: 2, completedCount: 1 });
});

test('times follow the 12-hour setting', async () => {
  const { widgetUpdater } = await renderApp({
    data: { tasks: [RUN], settings: { use24h: false } },
  });

  expect(widgetUpdater.getSnapshot('2027-03-17').items[0].time).toBe('7:00 PM');
});

test('a tap on the widget opens Today from another screen', async () => {
  const device = await renderApp({ data: { tasks: [RUN] } });
  await openTab('Repeating');
  await openTask('Morning run');

  await act(async () => device.openUrl('dayrung://today'));
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
