import type { JSX } from 'react';
import { TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import { type TextVariant, TYPE_SCALE } from '../../theme/tokens';

interface WidgetTextProps {
  text: string;
  variant: TextVariant;
  fontScale: number;
  style: TextWidgetStyle;
}

/** One line of text. It applies `fontScale` itself, because the layout limits the system's. */
export function WidgetText({ text, variant, fontScale, style }: WidgetTextProps): JSX.Element {
  const { fontFamily, fontSize } = TYPE_SCALE[variant];
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{ fontFamily, fontSize: fontSize * fontScale, ...style }}
    />
  );
}
