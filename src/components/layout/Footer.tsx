import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../theme/appTheme';
import { SIZES, SPACING } from '../../theme/tokens';

export function Footer({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        { borderColor: colors.outlineVariant, paddingBottom: insets.bottom + SPACING.md },
      ]}
    >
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
