import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';

export interface AppWindow {
  hideSplashScreen(): void;
  /** Sets the color behind the React root, which shows during transitions. */
  setBackgroundColor(color: string): Promise<void>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
}

const KEEP_AWAKE_TAG = 'focus-timer';

export const nativeAppWindow: AppWindow = {
  hideSplashScreen: hide,
  setBackgroundColor: setBackgroundColorAsync,
  setKeepAwake: (isEnabled) =>
    isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
};
