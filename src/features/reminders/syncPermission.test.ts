import {
  flushSubscribers,
  resumeAfterChange,
  startWithoutScreens,
} from '../../../test/drivers/startWithoutScreens';
import { buildData, buildRepeatingTask } from '../../../test/factories/plannerFactories';
import { buildReminderTask } from '../../../test/factories/reminderFactories';
import { createFakeDevice, type DeviceOptions } from '../../../test/fakes/fakeDevice';
import { parseDocument, toDocument } from '../../storage/document';
import { runFocusTimer } from '../../store/actions/focusActions';
import { requestPermissionOnce } from '../../store/actions/permissionActions';
import { deleteAllData, restoreDocument } from '../../store/actions/replaceActions';

const REMINDER_DATA = { tasks: [buildReminderTask()] };

function createDevice(data?: DeviceOptions['data']) {
  return createFakeDevice({ permissionStatus: 'undetermined', data });
}

afterEach(() => jest.clearAllTimers());

test('a launch without reminders shows no prompt', async () => {
  const device = createDevice({ tasks: [buildRepeatingTask()] });

  await startWithoutScreens(device);

  expect(device.notifier.getPromptCount()).toBe(0);
});

test('loaded reminders cause the prompt, and are scheduled once it is accepted', async () => {
  const device = createDevice(REMINDER_DATA);

  await startWithoutScreens(device);

  expect(device.notifier.getPromptCount()).toBe(1);
  expect(await device.notifier.listPending()).toHaveLength(14);
});

test('restored reminders cause the prompt', async () => {
  const device = createDevice();
  const { context } = await startWithoutScreens(device);
  const document = toDocument(buildData(REMINDER_DATA));

  await restoreDocument(
    context,
    parseDocument(document, device.deviceSettings.getRegionalSettings()),
  );
  await flushSubscribers();

  expect(device.notifier.getPromptCount()).toBe(1);
});

test('the first focus timer causes the prompt', async () => {
  const device = createDevice();
  const { context } = await startWithoutScreens(device);

  runFocusTimer(context, null);
  await flushSubscribers();

  expect(device.notifier.getPromptCount()).toBe(1);
});

test('a fresh Android 13 install, which reports denied, gets the prompt', async () => {
  const device = createFakeDevice({ permissionStatus: 'denied', data: REMINDER_DATA });

  await startWithoutScreens(device);

  expect(device.notifier.getPromptCount()).toBe(1);
});

test('concurrent requests share one prompt', async () => {
  const device = createDevice();
  const { context } = await startWithoutScreens(device);

  await Promise.all([requestPermissionOnce(context), requestPermissionOnce(context)]);

  expect(device.notifier.getPromptCount()).toBe(1);
});

test('a refusal is final, even after deleting all data and a restart', async () => {
  const device = createDevice(REMINDER_DATA);
  device.notifier.setPromptAnswer('denied');
  const firstLaunch = await startWithoutScreens(device);
  await deleteAllData(firstLaunch.context);
  firstLaunch.stopApp();
  const { context } = await startWithoutScreens(device);

  runFocusTimer(context, null);
  await flushSubscribers();

  expect(device.notifier.getPromptCount()).toBe(1);
});

test('a failed request is logged and repeated on the next return to the app', async () => {
  const device = createDevice(REMINDER_DATA);
  jest.spyOn(device.notifier, 'requestPermission').mockRejectedValueOnce(new Error('Injected.'));
  const { context } = await startWithoutScreens(device);

  await resumeAfterChange(device, () => device.setTime('2027-03-17 11:00'));

  expect(device.state.loggedErrors).toEqual(['Requesting the notification permission failed.']);
  expect(context.store.getState().permissionStatus).toBe('granted');
});
