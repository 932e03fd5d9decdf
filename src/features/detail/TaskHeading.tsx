import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { isDatedBefore } from '../../domain/tasks/dayPlan';
import type { Task } from '../../domain/tasks/task';
import { formatRelativeDate, joinFacts, preventTimeWrap } from '../../i18n/format';
import { useSetting, useToday } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { ColorBar } from '../tasks/ColorBar';
import { formatRecurrence, formatTaskTime } from '../tasks/taskText';

/** A longer title takes a smaller size, so that it does not fill the screen. */
const MAX_DISPLAY_TITLE_LENGTH = 32;

export function TaskHeading({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const weekStart = useSetting('weekStart');
  const use24h = useSetting('use24h');
  const isOverdue = task.completedAt === null && isDatedBefore(task, today);

  function formatDates(): string {
    if (task.kind === 'repeating') return formatRecurrence(task.recurrence, weekStart);
    return task.date === null ? t('tasks.todo.noDate') : formatRelativeDate(task.date, today);
  }

  return (
    <View style={styles.heading}>
      <ColorBar color={task.color} />
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={task.title.length > MAX_DISPLAY_TITLE_LENGTH ? 'headline' : 'display'}
        >
          {task.title}
        </AppText>
        <AppText variant="detail" color={isOverdue ? 'overdue' : 'onSurfaceVariant'}>
          {preventTimeWrap(
            joinFacts(
              task.paused ? t('tasks.status.paused') : null,
              isOverdue ? t('tasks.status.overdue') : null,
              formatDates(),
              formatTaskTime(task, use24h),
            ),
          )}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.sm },
  text: { flex: 1, paddingBottom: SPACING.xs },
});
