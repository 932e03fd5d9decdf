import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../src/components/Chip';
import { SPACING } from '../../src/theme/tokens';

/** One button per entry of `actions`, labelled with its key. */
export function PanelActions({
  actions,
}: {
  actions: Record<string, () => unknown>;
}): ReactElement {
  return (
    <View style={styles.row}>
      {Object.entries(actions).map(([label, runAction]) => (
        <Chip key={label} role="button" isStretched label={label} onPress={runAction} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
