import type { DeviceOptions } from '../fakes/fakeDevice';
import { pressButton, renderApp } from './renderApp';

export const PILL_NAME = /^Open timer/;

/** Launches the app, by default at 10:10 on 17 March, and opens Focus from Today's header. */
export async function openFocusScreen(options: DeviceOptions = {}) {
  const device = await renderApp({ now: '2027-03-17 10:10', ...options });
  await pressButton('Focus timer');
  return device;
}
