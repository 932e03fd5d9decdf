import { advanceTime, renderApp, setForeground } from '../drivers/renderApp';
import { buildReminderTask } from '../factories/reminderFactories';

async function leaveAppWithReminder(alarm: boolean) {
  const tasks = [buildReminderTask({ startTime: '09:00', reminderOffsetMin: 10, alarm })];
  const device = await renderApp({ now: '2027-03-17 08:00', data: { tasks } });
  await setForeground(device, false);
  return device;
}

test('check 5: a reminder 10 min before 09:00 has not arrived at 08:49', async () => {
  const { notifier } = await leaveAppWithReminder(false);

  await advanceTime(49 * 60_000);

  expect(notifier.listDelivered()).toEqual([]);
});

test.each([true, false])(
  'check 5: the reminder arrives at 08:50, with alarm %s as set on the task',
  async (alarm) => {
    const { notifier } = await leaveAppWithReminder(alarm);

    await advanceTime(50 * 60_000);

    expect(notifier.listDelivered()).toMatchObject([
      { title: 'Morning run', fireAt: '2027-03-17T08:50:00.000Z', alarm },
    ]);
  },
);
