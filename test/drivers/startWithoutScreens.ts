import { startSubscribers } from '../../src/startSubscribers';
import { loadStoredData } from '../../src/store/actions/loadActions';
import { createAppContext } from '../../src/store/appContext';
import type { FakeDevice } from '../fakes/fakeDevice';

/** Advances Jest's fake timers past a debounced run and one that it causes. */
export async function flushSubscribers(): Promise<void> {
  await jest.advanceTimersByTimeAsync(1000);
}

/** Runs the real store and its subscribers. Requires Jest's fake timers. */
export async function startWithoutScreens(device: FakeDevice) {
  const context = createAppContext(device);
  const stopApp = startSubscribers(context);
  await loadStoredData(context);
  await flushSubscribers();
  return { context, stopApp };
}

/** Applies `changeDevice` while the app is in the background, then returns to the app. */
export async function resumeAfterChange(
  device: FakeDevice,
  changeDevice: () => void,
): Promise<void> {
  device.setForeground(false);
  await flushSubscribers();
  changeDevice();
  device.setForeground(true);
  await flushSubscribers();
}
