import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { ALL_MONTHS } from '../../domain/history/history';
import type { Task } from '../../domain/tasks/task';
import { useIsHistoryLoaded } from '../../store/useIsHistoryLoaded';

interface DeleteTaskDialogProps {
  task: Task;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteTaskDialog({
  task,
  onConfirm,
  onCancel,
}: DeleteTaskDialogProps): ReactElement {
  const { t } = useTranslation();
  // A deletion needs the whole history, which loads while the dialog is open.
  const isHistoryLoaded = useIsHistoryLoaded(ALL_MONTHS);
  return (
    <ConfirmDialog
      isDanger
      isBusy={!isHistoryLoaded}
      title={t('tasks.deletion.title')}
      message={t(`tasks.deletion.${task.kind}`, { title: task.title })}
      confirmLabel={t('tasks.actions.delete')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
