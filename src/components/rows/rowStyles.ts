import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../theme/tokens';

/** The left edge of the label in a row with an icon tile. */
export const ROW_LABEL_INSET = SPACING.lg + SIZES.iconTile + SPACING.md;

/** The space that a checkbox or another control takes at either end of a task row. */
export const ROW_CONTROL_INSET = SPACING.lg + SIZES.checkbox + SPACING.md;

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: SIZES.menuRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  taskRow: {
    minHeight: SIZES.taskRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  /** The trailing item moves under the label when both do not fit on one line. */
  wrappingLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
