import type { JSX } from 'react';
import type { WidgetRepresentation } from 'react-native-android-widget';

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
