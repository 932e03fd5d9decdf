import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { createAndroidWidgetUpdater } from '../../services/widgetUpdater/androidWidgetUpdater';
import type { WidgetUpdater } from '../../services/widgetUpdater/widgetUpdater';
import { WIDGET_NAME } from './widgetConfig';
import {
  createWidgetTaskHandler,
  renderCurrentSnapshot,
  type WidgetServices,
} from './widgetTaskHandler';

/**
 * Call this at the top level of the entry point: Android runs the handler without mounting the
 * app. iOS has no widget, so its updater does nothing.
 */
export function setUpWidget(services: WidgetServices): WidgetUpdater {
  if (Platform.OS !== 'android') return { updateWidget: () => Promise.resolve() };

  registerWidgetTaskHandler(createWidgetTaskHandler(services));
  return createAndroidWidgetUpdater({
    widgetName: WIDGET_NAME,
    keyValueStore: services.keyValueStore,
    renderSnapshots: (snapshots, size) => renderCurrentSnapshot(services, snapshots, size),
  });
}
