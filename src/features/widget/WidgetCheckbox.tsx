import type { JSX } from 'react';
import { SvgWidget } from 'react-native-android-widget';

import type { WidgetItem } from '../../domain/widget/widgetSnapshot';
import type { ColorScheme } from '../../theme/colors';

const SIZE = 18;
const SHAPES = {
  repeating: 'circle cx="9" cy="9" r="8"',
  oneTime: 'rect x="1" y="1" width="16" height="16" rx="5"',
};

interface WidgetCheckboxProps {
  item: WidgetItem;
  colors: ColorScheme;
  fontScale: number;
}

export function WidgetCheckbox({ item, colors, fontScale }: WidgetCheckboxProps): JSX.Element {
  const color = colors.task[item.color];
  const size = SIZE * fontScale;
  const checkmark = `<path d="M5.6 9.2 8 11.5l4.4-4.8" stroke="${colors.onPrimary}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="0 0 ${SIZE} ${SIZE}" fill="none" stroke-width="1.8" stroke-linecap="round"
    stroke-linejoin="round">
    <${SHAPES[item.kind]} stroke="${color}" fill="${item.done ? color : 'none'}"/>
    ${item.done ? checkmark : ''}
  </svg>`;

  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}
