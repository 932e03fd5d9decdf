import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '../theme/appTheme';
import type { ColorToken } from '../theme/colors';
import { getMaxFontScale, type TextVariant, TYPE_SCALE } from '../theme/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Equal-width digits, for figures that change. */
  isTabular?: boolean;
  isCentered?: boolean;
  children: ReactNode;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  isTabular = false,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[
        styles.text,
        TYPE_SCALE[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // A right-to-left title aligns with the lines around it.
  text: { minWidth: 0, includeFontPadding: false, textAlign: 'left' },
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
