import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../theme/tokens';

/** The left edge of the label in a row with an icon tile. */
export const ROW_LABEL_INSET = SPACING.lg + SIZES.iconTile + SPACING.md;

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: SIZES.menuRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  /** The trailing item moves under the label when both do not fit on one line. */
  wrappingLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  error: { paddingLeft: ROW_LABEL_INSET, paddingRight: SPACING.lg, paddingBottom: SPACING.md },
});
