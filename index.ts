import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { setUpWidget } from './src/features/widget/setUpWidget';
import type { AppServices } from './src/services/appServices';
import { nativeFileExchange } from './src/services/fileExchange/nativeFileExchange';
import { NATIVE_SERVICES } from './src/services/nativeServices';
import { createNativeNotifier } from './src/services/notifier/nativeNotifier';

const services: AppServices = {
  ...NATIVE_SERVICES,
  fileExchange: nativeFileExchange,
  notifier: createNativeNotifier(),
  widgetUpdater: setUpWidget(NATIVE_SERVICES),
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
