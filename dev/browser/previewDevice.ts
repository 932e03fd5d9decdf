import type { AppServices } from '../../src/services/appServices';
import { NATIVE_SERVICES } from '../../src/services/nativeServices';
import type { PermissionStatus } from '../../src/services/notifier/notifier';
import { createFakeNotifier, type FakeNotifier } from '../../test/fakes/fakeNotifier';
import {
  createFakeWidgetUpdater,
  type FakeWidgetUpdater,
} from '../../test/fakes/fakeWidgetUpdater';
import { createListenerSet } from '../../test/fakes/listenerSet';
import { browserFileExchange } from './browserFileExchange';
import { browserKeyValueStore } from './browserKeyValueStore';

/** A phone remembers the permission across restarts of the app, so the preview does too. */
const PERMISSION_KEY = 'preview:permission';

export interface PreviewDevice extends AppServices {
  notifier: FakeNotifier;
  widgetUpdater: FakeWidgetUpdater;
  /** Acts as if the user left the app, `durationMs` passed, and the user returned. */
  shiftClock(durationMs: number): void;
  resetClock(): void;
  /** Acts as if the user changed the permission in the system settings and returned. */
  setPermissionStatus(status: PermissionStatus): void;
  openUrl(url: string): void;
}

/** The services of the browser preview: real where a browser has the capability, else fakes. */
export function createPreviewDevice(): PreviewDevice {
  const foregroundListeners = createListenerSet<boolean>();
  const urlListeners = createListenerSet<string>();
  NATIVE_SERVICES.appLifecycle.addForegroundListener(foregroundListeners.emit);

  let clockOffsetMs = 0;
  const clock = { getEpochMs: () => NATIVE_SERVICES.clock.getEpochMs() + clockOffsetMs };
  const storedStatus = localStorage.getItem(PERMISSION_KEY) as PermissionStatus | null;
  const notifier = createFakeNotifier(clock, storedStatus ?? 'undetermined');

  function runInBackground(change: () => void): void {
    foregroundListeners.emit(false);
    change();
    foregroundListeners.emit(true);
  }

  return {
    ...NATIVE_SERVICES,
    appLifecycle: { addForegroundListener: foregroundListeners.addListener },
    appWindow: {
      ...NATIVE_SERVICES.appWindow,
      // react-native-web has no `Appearance.setColorScheme`.
      setTheme() {},
      // A browser's wake lock rejects unless the page is visible and focused.
      setKeepAwake: () => Promise.resolve(),
    },
    clock,
    deviceSettings: {
      getRegionalSettings: () => ({
        ...NATIVE_SERVICES.deviceSettings.getRegionalSettings(),
        weekStart: 1,
        use24h: true,
      }),
    },
    fileExchange: browserFileExchange,
    keyValueStore: browserKeyValueStore,
    notifier: {
      ...notifier,
      async requestPermission() {
        const status = await notifier.requestPermission();
        localStorage.setItem(PERMISSION_KEY, status);
        return status;
      },
    },
    systemLinks: {
      openAppSettings: async () => alert('On a phone, this opens the system settings.'),
      addUrlListener: urlListeners.addListener,
    },
    widgetUpdater: createFakeWidgetUpdater(),

    shiftClock: (durationMs) => runInBackground(() => (clockOffsetMs += durationMs)),
    resetClock: () => runInBackground(() => (clockOffsetMs = 0)),
    setPermissionStatus(status) {
      localStorage.setItem(PERMISSION_KEY, status);
      runInBackground(() => notifier.setPermissionStatus(status));
    },
    openUrl: urlListeners.emit,
  };
}
