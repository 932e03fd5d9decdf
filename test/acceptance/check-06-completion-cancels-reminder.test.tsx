import { press, renderApp } from '../drivers/renderApp';
import { buildReminderTask } from '../factories/reminderFactories';

test("check 6: a task completed at 08:30 has no reminder at 08:50, but keeps the next day's", async () => {
  const device = await renderApp({
    now: '2027-03-17 08:30',
    data: { tasks: [buildReminderTask()] },
  });

  await press('checkbox', 'Morning run');
  device.setTime('2027-03-18 08:50');

  expect(device.notifier.listDelivered()).toMatchObject([{ fireAt: '2027-03-18T08:50:00.000Z' }]);
});
