import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { nativeAppWindow } from './appWindow';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('hideSplashScreen hides the splash screen', () => {
  nativeAppWindow.hideSplashScreen();

  expect(jest.mocked(hide).mock.calls).toEqual([[]]);
});

test('setBackgroundColor colors the root view', async () => {
  await nativeAppWindow.setBackgroundColor('black');

  expect(jest.mocked(setBackgroundColorAsync).mock.calls).toEqual([['black']]);
});

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('setTheme(%s) sets the color scheme to %s', (theme, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  nativeAppWindow.setTheme(theme);

  expect(setColorScheme.mock.calls).toEqual([[expectedColorScheme]]);
});

test.each([
  { isEnabled: true, expectedCalls: { activate: [['focus-timer']], deactivate: [] } },
  { isEnabled: false, expectedCalls: { activate: [], deactivate: [['focus-timer']] } },
])('setKeepAwake($isEnabled) passes the timer tag', async ({ isEnabled, expectedCalls }) => {
  await nativeAppWindow.setKeepAwake(isEnabled);

  expect({
    activate: jest.mocked(activateKeepAwakeAsync).mock.calls,
    deactivate: jest.mocked(deactivateKeepAwake).mock.calls,
  }).toEqual(expectedCalls);
});
