import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../theme/appTheme';
import { SIZES, SPACING } from '../../theme/tokens';
import { useBottomPadding } from './useBottomPadding';

export function Footer({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.footer, { borderColor: colors.outlineVariant, paddingBottom }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: 10,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.page,
    borderTopWidth: SIZES.border,
  },
});
