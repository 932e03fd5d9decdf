import type { KeyValueStore } from '../storage/keyValueStore';
import type { AppLifecycle } from './appLifecycle';
import type { AppWindow } from './appWindow';
import type { Clock } from './clock';
import type { DeviceSettings } from './deviceSettings';
import type { FileExchange } from './fileExchange/fileExchange';
import type { Logger } from './logger';
import type { Notifier } from './notifier/notifier';
import type { SystemLinks } from './systemLinks';
import type { WidgetUpdater } from './widgetUpdater/widgetUpdater';

/** Every device capability that the app uses. The entry point chooses the implementations. */
export interface AppServices {
  appLifecycle: AppLifecycle;
  appWindow: AppWindow;
  clock: Clock;
  deviceSettings: DeviceSettings;
  fileExchange: FileExchange;
  keyValueStore: KeyValueStore;
  logger: Logger;
  notifier: Notifier;
  systemLinks: SystemLinks;
  widgetUpdater: WidgetUpdater;
  appVersion: string;
  createId: () => string;
}
