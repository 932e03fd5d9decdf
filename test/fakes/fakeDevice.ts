import { randomUUID } from 'node:crypto';

import type { RegionalSettings } from '../../src/domain/settings/settings';
import type { PermissionStatus } from '../../src/services/notifier/notifier';
import { toDocument } from '../../src/storage/document';
import { MAIN_KEY } from '../../src/storage/storageKeys';
import {
  buildData,
  buildNow,
  type DataOptions,
  REGIONAL_SETTINGS,
} from '../factories/plannerFactories';
import { createFakeClock } from './fakeClock';
import { createFakeFileExchange } from './fakeFileExchange';
import { createFakeKeyValueStore } from './fakeKeyValueStore';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeWidgetUpdater } from './fakeWidgetUpdater';
import { createListenerSet } from './listenerSet';

export interface DeviceOptions extends Partial<RegionalSettings> {
  /** The wall-clock time. The default is `2027-03-17 10:06`, a Wednesday. */
  now?: string;
  /** The stored data. Without it, the device is a fresh install. */
  data?: DataOptions;
  permissionStatus?: PermissionStatus;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** A complete set of `AppServices`, with controls for what the user and the system do. */
export function createFakeDevice(options: DeviceOptions = {}) {
  const { now = '2027-03-17 10:06', data, permissionStatus = 'granted', ...overrides } = options;
  const regionalSettings = { ...REGIONAL_SETTINGS, ...overrides };
  const clock = createFakeClock(buildNow(now, regionalSettings.timeZone).epochMs);
  const foregroundListeners = createListenerSet<boolean>();
  const urlListeners = createListenerSet<string>();
  const state = {
    isSplashVisible: true,
    isKeptAwake: false,
    windowTheme: 'system',
    settingsOpenCount: 0,
    loggedErrors: [] as string[],
  };

  return {
    appLifecycle: { addForegroundListener: foregroundListeners.addListener },
    appWindow: {
      hideSplashScreen() {
        state.isSplashVisible = false;
      },
      async setBackgroundColor() {},
      setTheme(theme: string) {
        state.windowTheme = theme;
      },
      async setKeepAwake(isEnabled: boolean) {
        state.isKeptAwake = isEnabled;
      },
    },
    clock,
    deviceSettings: { getRegionalSettings: () => ({ ...regionalSettings }) },
    fileExchange: createFakeFileExchange(),
    keyValueStore: createFakeKeyValueStore(
      data ? [[MAIN_KEY, JSON.stringify(toDocument(buildData(data)))]] : [],
    ),
    logger: {
      logError(message: string) {
        state.loggedErrors.push(message);
      },
    },
    notifier: createFakeNotifier(clock, permissionStatus),
    systemLinks: {
      async openAppSettings() {
        state.settingsOpenCount += 1;
      },
      addUrlListener: urlListeners.addListener,
    },
    widgetUpdater: createFakeWidgetUpdater(),
    appVersion: '1.0.0',
    createId: (): string => randomUUID(),

    state,
    setForeground: foregroundListeners.emit,
    openUrl: urlListeners.emit,
    /** Jumps to a wall-clock time, such as `2027-03-18 08:50`, in the current time zone. */
    setTime(dateTime: string) {
      clock.setEpochMs(buildNow(dateTime, regionalSettings.timeZone).epochMs);
    },
    setTimeZone(timeZone: string) {
      regionalSettings.timeZone = timeZone;
    },
  };
}
