import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { SIZES } from '../../theme/tokens';

/** Overlays the top edge of its parent from `inset` to the right edge, and adds no height. */
export function RowDivider({ inset }: { inset: number }): ReactElement {
  return <Divider style={[styles.divider, { left: inset }]} />;
}

const styles = StyleSheet.create({
  divider: { position: 'absolute', top: 0, right: 0, height: SIZES.border },
});
