import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';

/** Stacks a tab's title and the cards above its list. */
export function ListHeader({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.header}>{children}</View>;
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
