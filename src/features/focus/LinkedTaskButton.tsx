import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { OptionDialog } from '../../components/dialogs/OptionDialog';
import { Icon } from '../../components/Icon';
import { useTextScaledWindow } from '../../components/layout/useTextScaledWindow';
import { TouchTarget } from '../../components/TouchTarget';
import { listFocusTasks } from '../../domain/focus/focusTasks';
import type { Task } from '../../domain/tasks/task';
import { useAppState, useTask } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { ColorBar } from '../tasks/ColorBar';

interface TaskPickerDialogProps {
  linkedTask: Task | undefined;
  onSelect: (taskId: string | null) => void;
  onClose: () => void;
}

function TaskPickerDialog({ linkedTask, onSelect, onClose }: TaskPickerDialogProps): ReactElement {
  const { t } = useTranslation();
  const data = useAppState((state) => state.data);
  const now = useAppState((state) => state.now);
  const { todayTasks, otherTasks } = listFocusTasks(data, now);
  // A paused or completed task is not offered, but it stays listed while it is linked.
  const tasks = new Set([...todayTasks, ...otherTasks, ...(linkedTask ? [linkedTask] : [])]);
  const taskOptions = [...tasks].map((task, index) => ({
    value: task.id,
    label: task.title,
    leading: <ColorBar color={task.color} />,
    hint: index < todayTasks.length ? t('focus.task.today') : undefined,
  }));

  return (
    <OptionDialog
      title={t('focus.task.pickerTitle')}
      options={[{ value: null, label: t('focus.task.none') }, ...taskOptions]}
      value={linkedTask?.id ?? null}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}

interface LinkedTaskButtonProps {
  taskId: string | null;
  onSelect: (taskId: string | null) => void;
}

export function LinkedTaskButton({ taskId, onSelect }: LinkedTaskButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useTextScaledWindow();
  const task = useTask(taskId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <TouchTarget
        aria-label={task ? t('focus.task.label', { title: task.title }) : t('focus.task.choose')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <AppText
          variant="headline"
          color={task ? 'onSurface' : 'onSurfaceVariant'}
          isCentered
          numberOfLines={isShort ? 1 : 3}
          style={styles.title}
        >
          {task?.title ?? t('focus.task.choose')}
        </AppText>
        <Icon icon={ChevronDown} color="onSurfaceVariant" />
      </TouchTarget>
      {isPickerOpen && (
        <TaskPickerDialog
          linkedTask={task}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
