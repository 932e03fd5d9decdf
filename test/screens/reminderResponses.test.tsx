import { act, screen } from '@testing-library/react-native';

import type { NotificationResponse } from '../../src/services/notifier/notifier';
import {
  advanceTime,
  launchApp,
  openTab,
  press,
  pressButton,
  renderApp,
  restartApp,
  resumeAppAt,
  typeText,
} from '../drivers/renderApp';
import { listStoredCompletionDates } from '../drivers/storedDocument';
import { buildReminderTask, buildReminderTodo } from '../factories/reminderFactories';
import { buildRunningTimer } from '../factories/timerFactories';
import { createFakeDevice, type DeviceOptions, type FakeDevice } from '../fakes/fakeDevice';

const REMINDER_ID = 'reminder:2027-03-03:Morning run';
const OPTIONS = { now: '2027-03-03 08:00', data: { tasks: [buildReminderTask()] } };

async function renderAfterDelivery(options: DeviceOptions = OPTIONS) {
  const device = await renderApp(options);
  await resumeAppAt(device, '2027-03-03 08:52');
  return device;
}

async function sendResponse(
  device: FakeDevice,
  action: NotificationResponse['action'],
  notificationId = REMINDER_ID,
) {
  await act(async () => device.notifier.sendResponse({ notificationId, action }));
  await advanceTime();
}

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

describe('a tap', () => {
  test('on a reminder opens its task', async () => {
    const device = await renderAfterDelivery();

    await sendResponse(device, 'open');

    expect(getHeading('Morning run')).toBeOnTheScreen();
  });

  test('that launches the app opens the task once the data has loaded', async () => {
    const device = createFakeDevice(OPTIONS);
    device.notifier.sendResponse({ notificationId: REMINDER_ID, action: 'open' });

    await launchApp(device);

    expect(getHeading('Morning run')).toBeOnTheScreen();
  });

  test('on a reminder of the open task adds no second screen', async () => {
    const device = await renderAfterDelivery();
    await sendResponse(device, 'open');

    await sendResponse(device, 'open');
    await pressButton('Back');

    expect(getHeading('Today')).toBeOnTheScreen();
  });

  test.each([
    ['the renewal', 'renewal'],
    ['the reminder of a deleted task', 'reminder:2027-03-03:deleted'],
  ])('on %s opens Today', async (_, notificationId) => {
    const device = await renderAfterDelivery();
    await openTab('Repeating');
    await sendResponse(device, 'open');

    await sendResponse(device, 'open', notificationId);

    expect(getHeading('Today')).toBeOnTheScreen();
  });

  test('on a phase end opens Focus', async () => {
    const timerState = buildRunningTimer({ endsAt: '2027-03-03T08:20:00.000Z' });
    const device = await renderAfterDelivery({ ...OPTIONS, data: { timerState } });

    await sendResponse(device, 'open', device.notifier.listDelivered()[0]?.id);

    expect(screen.getByRole('button', { name: 'Minimise' })).toBeOnTheScreen();
  });
});

describe('an editor with unsaved text', () => {
  async function renderWithOpenEditor() {
    const device = await renderAfterDelivery();
    await pressButton('Add task');
    typeText('Title', 'Unsaved');
    return device;
  }

  test('is still there after the tapped task is closed', async () => {
    const device = await renderWithOpenEditor();

    await sendResponse(device, 'open');
    await pressButton('Back');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Unsaved');
  });

  test.each([
    ['open', 'renewal'],
    ['done', REMINDER_ID],
  ] as const)('stays open after %s on %s', async (action, notificationId) => {
    const device = await renderWithOpenEditor();

    await sendResponse(device, action, notificationId);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Unsaved');
    expect(screen.queryByText('Discard changes?')).toBeNull();
  });
});

describe('Done', () => {
  test('completes the task and confirms it', async () => {
    const device = await renderAfterDelivery();

    await sendResponse(device, 'done');

    expect(screen.getByRole('checkbox', { name: 'Morning run' })).toBeChecked();
    expect(screen.getByText('“Morning run” is done')).toBeOnTheScreen();
  });

  test("after midnight completes the reminder's own date and leaves the new day open", async () => {
    const tasks = [buildReminderTask({ startTime: '23:00', reminderOffsetMin: 0 })];
    const device = await renderApp({ now: '2027-03-03 22:00', data: { tasks } });
    await resumeAppAt(device, '2027-03-04 00:20');

    await sendResponse(device, 'done');

    expect(listStoredCompletionDates(device)).toEqual(['2027-03-03']);
    expect((await device.notifier.listPending())[0]?.fireAt).toBe('2027-03-04T23:00:00.000Z');
  });

  test('after a completion on the screen leaves one completion', async () => {
    const device = await renderAfterDelivery();
    await press('checkbox', 'Morning run');

    await sendResponse(device, 'done');

    expect(listStoredCompletionDates(device)).toEqual(['2027-03-03']);
  });

  test('that launched the app is not applied again by the next launch', async () => {
    const device = createFakeDevice(OPTIONS);
    device.notifier.sendResponse({ notificationId: REMINDER_ID, action: 'done' });
    await launchApp(device);
    await press('checkbox', 'Morning run');

    await restartApp(device);

    expect(screen.getByRole('checkbox', { name: 'Morning run' })).not.toBeChecked();
  });

  test.each([
    ['completes a to-do of that date', '2027-03-03', true],
    ['leaves a to-do open that has moved since', '2027-03-02', false],
  ])('%s', async (_, reminderDate, checked) => {
    const tasks = [buildReminderTodo('2027-03-03')];
    const device = await renderAfterDelivery({ ...OPTIONS, data: { tasks } });

    await sendResponse(device, 'done', `reminder:${reminderDate}:Pay rent`);

    expect(screen.getByRole('checkbox', { name: 'Pay rent', checked })).toBeOnTheScreen();
  });
});

describe('Snooze', () => {
  test('dismisses the reminder and confirms it', async () => {
    const device = await renderAfterDelivery();

    await sendResponse(device, 'snooze');

    expect(device.notifier.listDelivered()).toEqual([]);
    expect(screen.getByText('“Morning run” snoozed for 10 min')).toBeOnTheScreen();
  });

  test('delivers the reminder again after 10 minutes', async () => {
    const device = await renderAfterDelivery();
    await sendResponse(device, 'snooze');

    await resumeAppAt(device, '2027-03-03 09:03');

    expect(device.notifier.listDelivered()).toMatchObject([
      { title: 'Morning run', fireAt: expect.stringContaining('T09:02:'), hasActions: true },
    ]);
  });

  test('can be followed by Done on the snoozed reminder', async () => {
    const device = await renderAfterDelivery();
    await sendResponse(device, 'snooze');
    await resumeAppAt(device, '2027-03-03 09:03');

    await sendResponse(device, 'done', device.notifier.listDelivered()[0]?.id);

    expect(listStoredCompletionDates(device)).toEqual(['2027-03-03']);
  });
});
