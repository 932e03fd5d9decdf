import { screen } from '@testing-library/react-native';

import { press, pressButton, renderApp, resumeAppAt } from '../drivers/renderApp';
import { buildRepeatingTask } from '../factories/plannerFactories';
import { buildReminderTask, buildReminderTodo } from '../factories/reminderFactories';

const BANNER_TITLE = 'Notifications are off';
const REMINDER_DATA = { tasks: [buildReminderTask()] };

test("the banner's link opens the system settings", async () => {
  const device = await renderApp({ permissionStatus: 'denied', data: REMINDER_DATA });

  await pressButton('Open system settings');

  expect(device.state.settingsOpenCount).toBe(1);
});

test('granting the permission later removes the banner and schedules the reminders', async () => {
  const device = await renderApp({ permissionStatus: 'denied', data: REMINDER_DATA });

  device.notifier.setPermissionStatus('granted');
  await resumeAppAt(device, '2027-03-17 10:10');

  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  expect(await device.notifier.listPending()).toHaveLength(14);
});

test('revoking the permission shows the banner, without a prompt', async () => {
  const device = await renderApp({ data: REMINDER_DATA });

  device.notifier.setPermissionStatus('denied');
  await resumeAppAt(device, '2027-03-17 10:10');

  expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
  expect(device.notifier.getPromptCount()).toBe(0);
});

test('the banner disappears once nothing needs notifications', async () => {
  const tasks = [buildReminderTodo('2027-03-17'), buildRepeatingTask()];
  await renderApp({ permissionStatus: 'denied', data: { tasks } });
  expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();

  await press('checkbox', 'Pay rent');

  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

test('turning the reminder switch on again after a refusal shows no second prompt', async () => {
  const { notifier } = await renderApp({ permissionStatus: 'undetermined' });
  notifier.setPromptAnswer('denied');
  await pressButton('Add task');
  await press('switch', 'Reminder');

  await press('switch', 'Reminder');
  await press('switch', 'Reminder');

  expect(notifier.getPromptCount()).toBe(1);
});
