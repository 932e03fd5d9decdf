import type { JSX } from 'react';
import type { WidgetInfo, WidgetRepresentation } from 'react-native-android-widget';

import type { WidgetItem, WidgetSnapshot } from '../src/domain/widget/widgetSnapshot';

/** A node of the JSON that the library sends to Android. */
export interface WidgetNode {
  type: string;
  props: Record<string, unknown>;
  children: WidgetNode[];
}

// Testing Library cannot render widget components, and the package index omits the tree builder.
const { buildWidgetTree } = jest.requireActual<{
  buildWidgetTree(element: JSX.Element): WidgetNode;
}>('react-native-android-widget/lib/commonjs/api/build-widget-tree');

export function buildWidgetTrees(
  widget: WidgetRepresentation,
): Record<'light' | 'dark', WidgetNode> {
  if (!('light' in widget) || !widget.dark) throw new Error('Expected a light and a dark widget.');
  return { light: buildWidgetTree(widget.light), dark: buildWidgetTree(widget.dark) };
}

export function listNodes(node: WidgetNode): WidgetNode[] {
  return [node, ...node.children.flatMap(listNodes)];
}

export function listTexts(tree: WidgetNode): unknown[] {
  return listNodes(tree)
    .map((node) => node.props.text)
    .filter(Boolean);
}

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
