import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Settings } from '../domain/settings/settings';

export interface AppWindow {
  hideSplashScreen(): void;
  /** Sets the color behind the React root, which shows during transitions. */
  setBackgroundColor(color: string): Promise<void>;
  /** Themes what the system draws, such as scroll indicators, text menus and iOS sheets. */
  setTheme(theme: Settings['theme']): void;
  setKeepAwake(isEnabled: boolean): Promise<void>;
}

const KEEP_AWAKE_TAG = 'focus-timer';

export const nativeAppWindow: AppWindow = {
  hideSplashScreen: hide,
  setBackgroundColor: setBackgroundColorAsync,
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  setKeepAwake: (isEnabled) =>
    isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
};
