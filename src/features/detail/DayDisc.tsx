import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { TaskColor } from '../../domain/tasks/task';
import { useAppTheme } from '../../theme/appTheme';
import { withAlpha } from '../../theme/colors';
import { RADII, SIZES } from '../../theme/tokens';
import type { DayState } from './dayState';

const PENDING_BORDER_WIDTH = 2;
const SKIPPED_FILL_OPACITY = 0.14;

interface DayDiscProps {
  state: DayState;
  color: TaskColor;
  /** The disc shrinks below this size if its parent is narrower. */
  size: number;
  children?: ReactNode;
}

/** Each state has its own shape, so that the history reads without color. */
export function DayDisc({ state, color, size, children }: DayDiscProps): ReactElement {
  const { colors } = useAppTheme();
  const taskColor = colors.task[color];
  const stateStyles: Record<DayState, ViewStyle> = {
    done: { backgroundColor: taskColor },
    skipped: {
      backgroundColor: withAlpha(taskColor, SKIPPED_FILL_OPACITY),
      borderColor: taskColor,
      borderStyle: 'dashed',
      borderWidth: SIZES.border,
    },
    missed: { borderColor: colors.onSurfaceVariant, borderWidth: SIZES.border },
    pending: { borderColor: taskColor, borderWidth: PENDING_BORDER_WIDTH },
    notDue: {},
  };
  return (
    <View collapsable={false} style={[styles.disc, { width: size }, stateStyles[state]]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    maxWidth: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
