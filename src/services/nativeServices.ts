import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { nativeAppLifecycle } from './appLifecycle';
import type { AppServices } from './appServices';
import { nativeAppWindow } from './appWindow';
import { systemClock } from './clock';
import { nativeDeviceSettings } from './deviceSettings';
import { consoleLogger } from './logger';
import { nativeSystemLinks } from './systemLinks';

/** The adapters that every runtime can load. An entry point adds the remaining services. */
export const NATIVE_SERVICES: Omit<AppServices, 'fileExchange' | 'notifier' | 'widgetUpdater'> = {
  appLifecycle: nativeAppLifecycle,
  appWindow: nativeAppWindow,
  clock: systemClock,
  deviceSettings: nativeDeviceSettings,
  keyValueStore: AsyncStorage,
  logger: consoleLogger,
  systemLinks: nativeSystemLinks,
  appVersion: Constants.expoConfig?.version ?? '',
  createId: randomUUID,
};
