import { MAIN_KEY } from '../src/storage/storageKeys';
import type { DeviceOptions, FakeDevice } from './fakes/fakeDevice';
import { pressButton, renderApp } from './renderApp';

/** Launches the app, by default at 10:10 on 17 March, and opens Focus from Today's header. */
export async function openFocusScreen(options: DeviceOptions = {}) {
  const device = await renderApp({ now: '2027-03-17 10:10', ...options });
  await pressButton('Focus timer');
  return device;
}

export function listStoredSessions(device: FakeDevice): unknown[] {
  return JSON.parse(device.keyValueStore.values.get(MAIN_KEY) ?? '').focusSessions;
}
