import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Toast } from '../../components/Toast';
import { discardDeletedTask, undoDeleteTask } from '../../store/actions/taskActions';
import { useAppContext, useAppState } from '../../store/hooks';

export function UndoToast(): ReactElement | null {
  const { t } = useTranslation();
  const context = useAppContext();
  const deletedTask = useAppState((state) => state.deletedTask);

  if (deletedTask === null) return null;
  return (
    <Toast
      key={deletedTask.task.id}
      message={t('tasks.deletion.done')}
      action={{ label: t('tasks.deletion.undo'), onPress: () => undoDeleteTask(context) }}
      onExpire={() => discardDeletedTask(context)}
    />
  );
}
