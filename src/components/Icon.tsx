import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import type { ColorToken } from '../theme/colors';
import { ICON_SIZES } from '../theme/tokens';

const STROKE_WIDTH = 1.8;
const BOLD_STROKE_WIDTH = 2.4;

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof ICON_SIZES;
  color?: ColorToken;
  isBold?: boolean;
  isFilled?: boolean;
}

/** Decorative: the control that contains the icon carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = 'md',
  color = 'onSurface',
  isBold = false,
  isFilled = false,
}: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={ICON_SIZES[size]}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={isBold ? BOLD_STROKE_WIDTH : STROKE_WIDTH}
      />
    </View>
  );
}
