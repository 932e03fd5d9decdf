import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useTextScaledWindow } from '../../components/layout/useTextScaledWindow';
import { ROW_CONTROL_INSET, rowStyles } from '../../components/rows/rowStyles';
import { SwipeRow } from '../../components/rows/SwipeRow';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import type { Task } from '../../domain/tasks/task';
import { useRootNavigation } from '../../navigation/routes';
import { useAppTheme } from '../../theme/appTheme';
import type { ColorToken } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { useIsPermissionMissing } from '../reminders/useIsPermissionMissing';
import type { TaskCommand } from './taskCommands';
import { TaskRowSubtitle } from './TaskRowSubtitle';

interface TaskRowProps {
  task: Task;
  detail: string;
  detailColor?: ColorToken;
  /** Spoken after `detail`, for what `leading` and `trailing` show. */
  spokenDetail?: string;
  appearance?: 'normal' | 'current' | 'inactive' | 'done';
  tag?: string;
  /** Decorations inside the row's own press target. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Separate controls, which overlay the row so that they are not nested in its press target. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  swipeRightCommand?: TaskCommand;
  swipeLeftCommand?: TaskCommand;
}

/** A press opens the task, and a long press starts focus on it. */
export function TaskRow({
  task,
  detail,
  detailColor = 'onSurfaceVariant',
  spokenDetail,
  appearance = 'normal',
  tag,
  leading,
  trailing,
  leadingControl,
  trailingControl,
  swipeRightCommand,
  swipeLeftCommand,
}: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useRootNavigation();
  const { isNarrow } = useTextScaledWindow();
  const isPermissionMissing = useIsPermissionMissing();
  const allowedReminder = task.alarm ? 'alarm' : 'plain';
  // A paused task and a skipped occurrence have no reminder.
  const hasReminder = task.reminderEnabled && appearance !== 'inactive';
  const reminder = hasReminder && (isPermissionMissing ? 'blocked' : allowedReminder);
  const nameParts = [
    task.title,
    detail,
    tag,
    reminder && t(`tasks.reminder.${reminder}`),
    spokenDetail,
  ];

  const focusCommand = {
    label: t('tasks.actions.startFocus'),
    onTrigger: () => navigation.navigate('Focus', { taskId: task.id }),
  };
  const commands = [focusCommand, swipeRightCommand, swipeLeftCommand].filter(
    (command) => command !== undefined,
  );

  function runCommand({ nativeEvent }: AccessibilityActionEvent): void {
    commands.find(({ label }) => label === nativeEvent.actionName)?.onTrigger();
  }

  return (
    <SwipeRow leftAction={swipeRightCommand} rightAction={swipeLeftCommand}>
      <View style={appearance === 'current' && { backgroundColor: colors.primaryHighlight }}>
        {leadingControl && (
          <View style={[styles.control, styles.leadingControl]}>{leadingControl}</View>
        )}
        <Touchable
          aria-label={nameParts.filter(Boolean).join(', ')}
          // iOS speaks an action's name and Android its label.
          accessibilityActions={commands.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={runCommand}
          onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
          onLongPress={focusCommand.onTrigger}
          style={[
            rowStyles.taskRow,
            Boolean(leadingControl) && { paddingLeft: ROW_CONTROL_INSET },
            Boolean(trailingControl) && { paddingRight: ROW_CONTROL_INSET },
          ]}
        >
          {leading}
          <View style={styles.text}>
            <AppText
              variant="rowTitle"
              color={
                appearance === 'done' || appearance === 'inactive'
                  ? 'onSurfaceVariant'
                  : 'onSurface'
              }
              numberOfLines={3}
              style={appearance === 'done' && styles.struckThrough}
            >
              {task.title}
            </AppText>
            <TaskRowSubtitle text={detail} color={detailColor} reminder={reminder}>
              {tag !== undefined && (
                <Tag label={tag} tone={appearance === 'current' ? 'primary' : 'neutral'} />
              )}
            </TaskRowSubtitle>
            {isNarrow && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
          </View>
          {!isNarrow && trailing}
        </Touchable>
        {trailingControl && (
          <View style={[styles.control, styles.trailingControl]}>{trailingControl}</View>
        )}
      </View>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
  stackedTrailing: { alignItems: 'flex-start', paddingTop: 6, paddingBottom: SPACING.xs },
  control: { position: 'absolute', top: 0, bottom: 0, zIndex: 1, justifyContent: 'center' },
  leadingControl: { left: 6 },
  trailingControl: { right: SPACING.sm },
});
