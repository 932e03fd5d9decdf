import { Children, isValidElement, type JSX, type ReactNode } from 'react';
import { type DimensionValue, Text, View, type ViewStyle } from 'react-native';
import {
  FlexWidget,
  type FlexWidgetProps,
  type FlexWidgetStyle,
  SvgWidget,
  type SvgWidgetProps,
  TextWidget,
  type TextWidgetProps,
} from 'react-native-android-widget';
import { SvgXml } from 'react-native-svg';

import type { IsoDate } from '../../src/domain/dates/calendar';
import type { WidgetSnapshot } from '../../src/domain/widget/widgetSnapshot';
import { TodayWidget } from '../../src/features/widget/TodayWidget';
import { calculateLayout } from '../../src/features/widget/widgetLayout';
import { COLOR_SCHEMES, type ColorSchemeName } from '../../src/theme/colors';

const FONT_SCALE = 1;

interface WidgetPreviewProps {
  /** The current date, which the widget also prints when `snapshot` is null. */
  date: IsoDate;
  snapshot: WidgetSnapshot | null;
  colorScheme: ColorSchemeName;
  width: number;
  height: number;
}

function convertLength(length: FlexWidgetStyle['width']): DimensionValue | undefined {
  if (length === 'match_parent') return '100%';
  return length === 'wrap_content' ? undefined : length;
}

function convertStyle({ width, height, ...style }: FlexWidgetStyle = {}): ViewStyle {
  return { ...style, width: convertLength(width), height: convertLength(height) };
}

/** Expands components as the library does, and replaces each widget primitive with a view. */
function convertNode(node: ReactNode): ReactNode {
  if (!isValidElement(node)) return null;

  if (node.type === FlexWidget) {
    const { style, accessibilityLabel, children } = node.props as FlexWidgetProps;
    return (
      <View
        role={accessibilityLabel ? 'img' : undefined}
        aria-label={accessibilityLabel}
        style={convertStyle(style)}
      >
        {Children.map(children, convertNode)}
      </View>
    );
  }
  if (node.type === TextWidget) {
    const { style, text, maxLines } = node.props as TextWidgetProps;
    return (
      <Text numberOfLines={maxLines} style={convertStyle(style)}>
        {text}
      </Text>
    );
  }
  if (node.type === SvgWidget) {
    const { style, svg } = node.props as SvgWidgetProps;
    return (
      <View style={convertStyle(style)}>
        <SvgXml xml={String(svg)} width="100%" height="100%" />
      </View>
    );
  }
  const renderComponent = node.type as (props: unknown) => ReactNode;
  return convertNode(renderComponent(node.props));
}

/** Draws the widget's own element tree with React Native views. */
export function WidgetPreview(props: WidgetPreviewProps): JSX.Element {
  const { date, snapshot, colorScheme, width, height } = props;
  const widget = (
    <TodayWidget
      date={date}
      snapshot={snapshot}
      colors={COLOR_SCHEMES[colorScheme]}
      layout={calculateLayout({ width, height }, FONT_SCALE)}
    />
  );

  return <View style={{ width, height }}>{convertNode(widget)}</View>;
}
