import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ChipGroupProps {
  /** The accessible name. */
  label: string;
  children: ReactNode;
}

/** A wrapping row of single-choice chips. */
export function ChipGroup({ label, children }: ChipGroupProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
