import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Toast } from '../../components/Toast';
import { discardDeletedTask, undoDeleteTask } from '../../store/actions/taskActions';
import { useAppContext, useAppState } from '../../store/hooks';

/** Long enough to reach Undo with a screen reader. */
const UNDO_TIMEOUT_MS = 10_000;

export function UndoToast(): ReactElement | null {
  const { t } = useTranslation();
  const context = useAppContext();
  const deletedTask = useAppState((state) => state.deletedTask);

  useEffect(() => {
    if (deletedTask === null) return;
    const timer = setTimeout(() => discardDeletedTask(context), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [context, deletedTask]);

  if (deletedTask === null) return null;
  return (
    <Toast
      key={deletedTask.task.id}
      message={t('tasks.deletion.done')}
      action={{ label: t('tasks.deletion.undo'), onPress: () => undoDeleteTask(context) }}
    />
  );
}
