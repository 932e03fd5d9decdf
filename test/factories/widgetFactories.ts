import type { WidgetInfo } from 'react-native-android-widget';

import type { WidgetItem, WidgetSnapshot } from '../../src/domain/widget/widgetSnapshot';

export function buildWidgetInfo(overrides: Partial<WidgetInfo> = {}): WidgetInfo {
  return {
    widgetName: 'TodayWidget',
    widgetId: 1,
    width: 350,
    height: 280,
    screenInfo: { screenWidthDp: 390, screenHeightDp: 844, density: 3, densityDpi: 480 },
    ...overrides,
  };
}

export function buildWidgetItem(title: string, overrides: Partial<WidgetItem> = {}): WidgetItem {
  return { title, time: null, done: false, color: 'green', kind: 'repeating', ...overrides };
}

export function buildWidgetSnapshot(
  items: WidgetItem[],
  overrides: Partial<WidgetSnapshot> = {},
): WidgetSnapshot {
  const completedCount = items.filter((item) => item.done).length;
  return { date: '2027-03-03', items, moreCount: 0, completedCount, ...overrides };
}
