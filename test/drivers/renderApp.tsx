import { act, fireEvent, render, screen, within } from '@testing-library/react-native';

import { App } from '../../src/App';
import { createFakeDevice, type DeviceOptions, type FakeDevice } from '../fakes/fakeDevice';

/** Longer than every debounce and animation, and shorter than a countdown's one-second tick. */
const SETTLE_MS = 800;

type Name = string | RegExp;

/** Advances the fake timers, and with them the device's clock. */
export async function advanceTime(durationMs = SETTLE_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the real app on `device`, and waits until it has loaded. */
export async function launchApp(device: FakeDevice) {
  render(<App services={device} />);
  await advanceTime();
  return device;
}

export function renderApp(options?: DeviceOptions) {
  return launchApp(createFakeDevice(options));
}

export async function setForeground(device: FakeDevice, isForeground: boolean) {
  await act(async () => device.setForeground(isForeground));
  await advanceTime(0);
}

/** Leaves the app, and returns to it at the wall-clock time `dateTime`. */
export async function resumeAppAt(device: FakeDevice, dateTime: string) {
  await setForeground(device, false);
  device.setTime(dateTime);
  await setForeground(device, true);
  await advanceTime();
}

/** Ends the process without warning and launches it again, optionally at a later `dateTime`. */
export async function restartApp(device: FakeDevice, dateTime?: string) {
  screen.unmount();
  if (dateTime) device.setTime(dateTime);
  await launchApp(device);
}

/** Queries the open dialog, which is modal, or else the visible screen. */
export function getActiveScope() {
  const dialog = screen.queryByTestId('dialog');
  return dialog ? within(dialog) : screen;
}

export async function press(role: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab', name: Name) {
  fireEvent.press(getActiveScope().getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: Name) {
  return press('button', name);
}

export function openTab(name: 'Today' | 'Repeating' | 'To-Do' | 'Progress') {
  return press('tab', name);
}

/** The accessible name of a task row starts with the task's title. */
function getRowName(title: string) {
  return new RegExp(`^${title}(,|$)`);
}

export function getRow(title: string) {
  return screen.getByRole('button', { name: getRowName(title) });
}

export function queryRow(title: string) {
  return screen.queryByRole('button', { name: getRowName(title) });
}

export function openTask(title: string) {
  return pressButton(getRowName(title));
}

/** Runs the accessibility action that stands for one of the row's swipes or its long press. */
export async function runRowAction(title: string, actionName: string) {
  const row = getRow(title);
  expect(row.props.accessibilityActions).toContainEqual({ name: actionName, label: actionName });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(getActiveScope().getByLabelText(label), text);
}
