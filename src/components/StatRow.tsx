import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A wrapping row of `StatTile` elements. */
export function StatRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
