import { flushSubscribers, startWithoutScreens } from '../../../test/drivers/startWithoutScreens';
import {
  createDeviceWithSegments,
  launchStore,
  listKeys,
  listWrittenKeys,
  ROUTINE,
  runStorageSync,
} from '../../../test/drivers/storageDriver';
import { buildData } from '../../../test/factories/plannerFactories';
import { buildReminderTask } from '../../../test/factories/reminderFactories';
import { buildRunningTimer } from '../../../test/factories/timerFactories';
import { createFakeDevice } from '../../../test/fakes/fakeDevice';
import { createEmptyLists } from '../../storage/recordLists';
import { MAIN_KEY } from '../../storage/storageKeys';
import { updateDeviceState } from './deviceStateActions';
import { deleteAllData, restoreDocument } from './replaceActions';

jest.useFakeTimers();

describe('deleting all data', () => {
  test('removes the segments and both recovery copies, and the main key last', async () => {
    const device = await createDeviceWithSegments();
    const context = await launchStore(device);
    await restoreDocument(context, { data: buildData(), invalidRecords: createEmptyLists() });

    await deleteAllData(context);

    expect(listKeys(device, '')).toEqual(['dayrung:device']);
    expect(listWrittenKeys(device).at(-1)).toBe(MAIN_KEY);
  });

  test('keeps only the permission flag of the device state', async () => {
    const device = await createDeviceWithSegments();
    const context = await launchStore(device);
    await updateDeviceState(context, {
      hasRequestedPermission: true,
      lastBackupDate: '2027-03-01',
    });

    await deleteAllData(context);

    const { deviceState } = (await launchStore(device)).store.getState();
    expect(deviceState).toMatchObject({ hasRequestedPermission: true, lastBackupDate: null });
  });

  /** Deletes the data of an app that has a delivered reminder and a running timer. */
  async function deleteWithSubscribers() {
    const data = {
      tasks: [buildReminderTask({ startTime: '10:20' })],
      timerState: buildRunningTimer(),
    };
    const device = createFakeDevice({ data });
    const { context, stopApp } = await startWithoutScreens(device);
    device.setTime('2027-03-17 10:15');
    expect(device.notifier.listDelivered()).toHaveLength(1);
    await deleteAllData(context);
    await flushSubscribers();
    stopApp();
    return { context, device };
  }

  test('clears the notifications', async () => {
    const { device } = await deleteWithSubscribers();

    expect(await device.notifier.listPending()).toEqual([]);
    expect(device.notifier.listDelivered()).toEqual([]);
  });

  test('clears the timer', async () => {
    const { context } = await deleteWithSubscribers();

    expect(context.store.getState().data.timerState).toBeNull();
  });

  test('clears the widget', async () => {
    const { device } = await deleteWithSubscribers();

    expect(device.widgetUpdater.getSnapshot('2027-03-17')?.items).toEqual([]);
  });

  test('is finished by the next launch if it was interrupted', async () => {
    const device = await createDeviceWithSegments();
    const context = await launchStore(device);
    device.keyValueStore.setFailure(({ method }) => method === 'removeItem');
    await expect(deleteAllData(context)).rejects.toThrow('Injected failure');
    device.keyValueStore.setFailure(null);

    await runStorageSync(await launchStore(device));

    expect([...device.keyValueStore.values.values()].join()).not.toContain(ROUTINE.id);
  });
});
