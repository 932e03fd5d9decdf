import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { TaskColor } from '../../domain/tasks/task';
import type { TaskStatus } from '../../domain/tasks/taskStatus';
import { useAppTheme } from '../../theme/appTheme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';

const DOT_SIZE = 8;

interface StatusDotsProps {
  statuses: TaskStatus[];
  color: TaskColor;
}

/** One dot per day: filled if done, hollow if open, a dash if skipped and small if not due. */
export function StatusDots({ statuses, color }: StatusDotsProps): ReactElement {
  const { colors } = useAppTheme();
  const dotStyles: Record<TaskStatus, ViewStyle[]> = {
    done: [styles.full, { backgroundColor: colors.task[color] }],
    open: [styles.full, { borderWidth: SIZES.border, borderColor: colors.onSurfaceVariant }],
    skipped: [styles.dash, { backgroundColor: colors.task[color] }],
    notDue: [styles.small, { backgroundColor: colors.outline }],
  };
  return (
    <View aria-hidden style={styles.dots}>
      {statuses.map((status, index) => (
        <View key={index} style={styles.slot}>
          <View style={[styles.dot, dotStyles[status]]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  slot: { width: DOT_SIZE, alignItems: 'center' },
  dot: { borderRadius: RADII.full },
  full: { width: DOT_SIZE, height: DOT_SIZE },
  dash: { width: DOT_SIZE, height: 2 },
  small: { width: 3, height: 3 },
});
