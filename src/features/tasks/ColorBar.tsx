import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TaskColor } from '../../domain/tasks/task';
import { useAppTheme } from '../../theme/appTheme';
import { RADII, SPACING } from '../../theme/tokens';

const COLOR_BAR_WIDTH = 4;
/** The left edge of the text in a row that starts with a `ColorBar`. */
export const COLOR_BAR_ROW_INSET = SPACING.lg + COLOR_BAR_WIDTH + SPACING.md;

/** A task's color as a vertical bar, as high as the text beside it. */
export function ColorBar({ color }: { color: TaskColor }): ReactElement {
  const { colors } = useAppTheme();
  return <View style={[styles.bar, { backgroundColor: colors.task[color] }]} />;
}

const styles = StyleSheet.create({
  bar: {
    width: COLOR_BAR_WIDTH,
    alignSelf: 'stretch',
    marginVertical: SPACING.xs,
    borderRadius: RADII.full,
  },
});
