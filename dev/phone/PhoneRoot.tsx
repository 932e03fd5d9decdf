import type { ReactElement } from 'react';
import { DevSettings } from 'react-native';

import type { AppServices } from '../../src/services/appServices';
import { nativeFileExchange } from '../../src/services/fileExchange/nativeFileExchange';
import { NATIVE_SERVICES } from '../../src/services/nativeServices';
import { createNativeNotifier } from '../../src/services/notifier/nativeNotifier';
import { createFakeWidgetUpdater } from '../../test/fakes/fakeWidgetUpdater';
import { createAppHost } from '../appHost';
import { createSampleDocument } from '../sampleData/sampleDocument';

/** Expo Go has neither the widget nor the bundled alarm sound. */
const services: AppServices = {
  ...NATIVE_SERVICES,
  fileExchange: nativeFileExchange,
  notifier: createNativeNotifier(null),
  widgetUpdater: createFakeWidgetUpdater(),
};

const { HostedApp, loadDocument } = createAppHost(services);

DevSettings.addMenuItem(
  'Load sample data',
  () => void loadDocument(createSampleDocument(services)),
);

export function PhoneRoot(): ReactElement {
  return <HostedApp />;
}
