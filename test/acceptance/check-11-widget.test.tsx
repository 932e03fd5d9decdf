import { press, renderApp } from '../drivers/renderApp';
import { buildRepeatingTask } from '../factories/plannerFactories';

test('check 11: the widget shows a task as done once it is completed in the app', async () => {
  const device = await renderApp({ data: { tasks: [buildRepeatingTask({ startTime: '07:00' })] } });

  await press('checkbox', 'Morning run');

  expect(device.widgetUpdater.getSnapshot('2027-03-17')).toEqual({
    date: '2027-03-17',
    items: [{ title: 'Morning run', time: '07:00', done: true, color: 'green', kind: 'repeating' }],
    moreCount: 0,
    completedCount: 1,
  });
});
