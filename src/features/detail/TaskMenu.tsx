import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components/rows/MenuRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { addDays } from '../../domain/dates/calendar';
import type { Task } from '../../domain/tasks/task';
import { getTaskStatus } from '../../domain/tasks/taskStatus';
import { useRootNavigation } from '../../navigation/routes';
import { deleteTask } from '../../store/actions/taskActions';
import { useAppContext, useAppState, useToday } from '../../store/hooks';
import { DeleteTaskDialog } from '../tasks/DeleteTaskDialog';
import {
  createDeleteCommand,
  createMoveCommand,
  createPauseCommand,
  createSkipCommand,
  type TaskCommand,
} from '../tasks/taskCommands';

/** A visible control for each swipe action of the lists. */
export function TaskMenu({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const navigation = useRootNavigation();
  const today = useToday();
  const status = useAppState(({ data }) => getTaskStatus(data.history, task, today));
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  function listCommands(): TaskCommand[] {
    if (task.kind === 'oneTime') {
      const canMove = status === 'open' && task.date !== addDays(today, 1);
      return canMove ? [createMoveCommand(context, task)] : [];
    }
    const skipCommand = createSkipCommand(context, task, today, status);
    const pauseCommand = createPauseCommand(context, task);
    if (status === 'open') return [{ ...skipCommand, label: t('detail.skipToday') }, pauseCommand];
    return status === 'skipped' ? [skipCommand, pauseCommand] : [pauseCommand];
  }

  const commands = [...listCommands(), createDeleteCommand(() => setIsDeleteDialogOpen(true))];
  return (
    <>
      <RowGroup>
        {commands.map(({ icon, label, tone, onTrigger }, index) => (
          // Keyed from the end, so that a row keeps the screen reader's focus when its label changes.
          <MenuRow
            key={commands.length - index}
            icon={icon}
            label={label}
            tone={tone === 'error' ? tone : undefined}
            hasChevron={false}
            onPress={onTrigger}
          />
        ))}
      </RowGroup>
      {isDeleteDialogOpen && (
        <DeleteTaskDialog
          task={task}
          onConfirm={() => {
            navigation.popToTop();
            void deleteTask(context, task.id);
          }}
          onCancel={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </>
  );
}
