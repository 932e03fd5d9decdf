import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/dialogs/ConfirmDialog';
import { IconButton } from '../components/IconButton';
import type { ScrollHandle } from '../components/layout/FormScrollView';
import { ScrollScreen } from '../components/layout/ScrollScreen';
import { StackHeader } from '../components/layout/StackHeader';
import { ALL_MONTHS } from '../domain/history/history';
import { wouldDeleteHistory } from '../domain/tasks/taskChanges';
import { createNewDraft, toTaskDraft } from '../domain/tasks/taskDraft';
import { DiscardGuard } from '../features/editor/DiscardGuard';
import { TaskFields } from '../features/editor/TaskFields';
import { useTaskForm } from '../features/editor/useTaskForm';
import { DeleteTaskDialog } from '../features/tasks/DeleteTaskDialog';
import type { RootScreenProps } from '../navigation/routes';
import { createTask, deleteTask, updateTask } from '../store/actions/taskActions';
import { useAppContext, useSetting, useTask, useToday } from '../store/hooks';
import { useIsHistoryLoaded } from '../store/useIsHistoryLoaded';

export function TaskEditorScreen({
  navigation,
  route,
}: RootScreenProps<'TaskEditor'>): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const today = useToday();
  const defaultOffsetMin = useSetting('defaultReminderOffsetMin');
  const { taskId, initialValues = {} } = route.params;
  const task = useTask(taskId);
  const form = useTaskForm(() =>
    task ? toTaskDraft(task, today) : createNewDraft(initialValues, today, defaultOffsetMin),
  );
  const isKindChanged = task !== undefined && task.kind !== form.draft.kind;
  const isHistoryLoaded = useIsHistoryLoaded(isKindChanged ? ALL_MONTHS : null);
  const scrollRef = useRef<ScrollHandle>(null);
  const [openDialog, setOpenDialog] = useState<'kindChange' | 'delete' | null>(null);
  const [outcome, setOutcome] = useState<'saved' | 'deleted' | null>(null);

  // Leaves after the render that turns the discard guard off.
  useEffect(() => {
    if (outcome === 'saved') navigation.goBack();
    if (outcome === 'deleted') navigation.popToTop();
  }, [navigation, outcome]);

  function saveDraft(): void {
    if (task) updateTask(context, task.id, form.draft);
    else createTask(context, form.draft);
    setOutcome('saved');
  }

  function submitForm(): void {
    if (outcome !== null || !isHistoryLoaded) return;
    const invalidField = form.validateForm();
    if (invalidField === 'reminder') scrollRef.current?.scrollToEnd();
    else if (invalidField !== undefined) scrollRef.current?.scrollTo({ y: 0 });
    else if (task && wouldDeleteHistory(context.store.getState().data, task, form.draft.kind)) {
      setOpenDialog('kindChange');
    } else saveDraft();
  }

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={
        <StackHeader
          backVariant="cancel"
          onBack={navigation.goBack}
          title={t(taskId ? 'editor.editTask' : 'editor.newTask')}
          action={
            task && (
              <IconButton
                icon={Trash2}
                color="error"
                label={t('tasks.actions.delete')}
                onPress={() => setOpenDialog('delete')}
              />
            )
          }
        />
      }
      footer={<Button label={t('editor.save')} isBusy={!isHistoryLoaded} onPress={submitForm} />}
    >
      <TaskFields form={form} savedTask={task} onSubmit={submitForm} />
      <DiscardGuard isActive={form.isChanged && outcome === null} />
      {openDialog === 'kindChange' && task && (
        <ConfirmDialog
          isDanger
          title={t('editor.kindChange.title')}
          message={t(`editor.kindChange.${task.kind}`)}
          confirmLabel={t('editor.kindChange.confirm')}
          onConfirm={saveDraft}
          onCancel={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'delete' && task && (
        <DeleteTaskDialog
          task={task}
          onConfirm={() => {
            setOutcome('deleted');
            void deleteTask(context, task.id);
          }}
          onCancel={() => setOpenDialog(null)}
        />
      )}
    </ScrollScreen>
  );
}
