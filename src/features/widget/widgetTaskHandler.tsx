import { PixelRatio } from 'react-native';
import type { WidgetRepresentation, WidgetTaskHandler } from 'react-native-android-widget';

import type { WidgetSnapshot } from '../../domain/widget/widgetSnapshot';
import type { AppServices } from '../../services/appServices';
import { loadSnapshots } from '../../services/widgetUpdater/snapshotStorage';
import { readNow } from '../../store/appContext';
import { COLOR_SCHEMES } from '../../theme/colors';
import { TodayWidget } from './TodayWidget';
import { calculateLayout, type WidgetSize } from './widgetLayout';

export type WidgetServices = Pick<AppServices, 'keyValueStore' | 'clock' | 'deviceSettings'>;

/** Renders the snapshot for the current date. The launcher picks the light or the dark tree. */
export function renderCurrentSnapshot(
  services: WidgetServices,
  snapshots: WidgetSnapshot[],
  size: WidgetSize,
): WidgetRepresentation {
  const { date } = readNow(services);
  const props = {
    date,
    snapshot: snapshots.find((snapshot) => snapshot.date === date) ?? null,
    layout: calculateLayout(size, PixelRatio.getFontScale()),
  };
  return {
    light: <TodayWidget {...props} colors={COLOR_SCHEMES.light} />,
    dark: <TodayWidget {...props} colors={COLOR_SCHEMES.dark} />,
  };
}

/** The handler may run beside the app or without it, so it never writes to storage. */
export function createWidgetTaskHandler(services: WidgetServices): WidgetTaskHandler {
  return async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    // Without snapshots the widget asks the user to open the app, which stores new ones.
    const snapshots = await loadSnapshots(services.keyValueStore).catch(() => []);
    renderWidget(renderCurrentSnapshot(services, snapshots, widgetInfo));
  };
}
