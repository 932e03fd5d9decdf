import type { DeviceOptions, FakeDevice } from '../fakes/fakeDevice';
import { pressButton, renderApp } from './renderApp';

/** Launches the app, and opens Settings from Today's header. */
export async function openSettings(options?: DeviceOptions) {
  const device = await renderApp(options);
  await pressButton('Settings');
  return device;
}

export async function pickBackup(device: FakeDevice, content: string | Uint8Array) {
  device.fileExchange.setPickedFile(content);
  await pressButton('Restore from a backup');
}

/** Picks and confirms the backup, and closes the result dialog. */
export async function restoreBackup(device: FakeDevice, content: string) {
  await pickBackup(device, content);
  await pressButton('Restore');
  await pressButton('OK');
}
