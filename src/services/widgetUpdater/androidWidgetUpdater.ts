import {
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { WidgetSnapshot } from '../../domain/widget/widgetSnapshot';
import type { KeyValueStore } from '../../storage/keyValueStore';
import { saveSnapshots } from './snapshotStorage';
import type { WidgetUpdater } from './widgetUpdater';

interface AndroidWidgetOptions {
  widgetName: string;
  keyValueStore: KeyValueStore;
  renderSnapshots(snapshots: WidgetSnapshot[], widgetInfo: WidgetInfo): WidgetRepresentation;
}

export function createAndroidWidgetUpdater({
  widgetName,
  keyValueStore,
  renderSnapshots,
}: AndroidWidgetOptions): WidgetUpdater {
  return {
    async updateWidget(snapshots) {
      // Store first, so that a concurrent system update cannot draw older snapshots last.
      await saveSnapshots(keyValueStore, snapshots);
      await requestWidgetUpdate({
        widgetName,
        renderWidget: (widgetInfo) => renderSnapshots(snapshots, widgetInfo),
      });
    },
  };
}
