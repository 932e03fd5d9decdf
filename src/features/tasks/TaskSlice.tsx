import { type ReactElement, type ReactNode, useState } from 'react';

import { RowTransition } from '../../components/motion/RowTransition';
import { CardSlice } from '../../components/rows/CardSlice';
import type { Task } from '../../domain/tasks/task';
import { deleteTask } from '../../store/actions/taskActions';
import { useAppContext } from '../../store/hooks';
import { DURATIONS_MS } from '../../theme/tokens';
import { DeleteTaskDialog } from './DeleteTaskDialog';
import { createDeleteCommand, type TaskCommand } from './taskCommands';

/** A row that mounts this soon after its task was created animates in. */
const NEW_TASK_AGE_MS = 2000;

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

interface TaskSliceProps extends RowPosition {
  task: Task;
  /** The task has been completed, and its row collapses once the checkmark has shown. */
  isLeaving?: boolean;
  dividerInset?: number;
  children: (deleteCommand: TaskCommand) => ReactNode;
}

/** A task's part of a list card: the enter and exit animations, and the delete confirmation. */
export function TaskSlice({
  task,
  isLeaving = false,
  children,
  ...sliceProps
}: TaskSliceProps): ReactElement {
  const context = useAppContext();
  const [isNew] = useState(
    () =>
      Math.abs(context.services.clock.getEpochMs() - Date.parse(task.createdAt)) < NEW_TASK_AGE_MS,
  );
  const [deletionStep, setDeletionStep] = useState<'none' | 'confirming' | 'exiting'>('none');
  const isDeleting = deletionStep === 'exiting';

  return (
    <RowTransition
      isEntering={isNew}
      isExiting={isDeleting || isLeaving}
      exitDelayMs={isDeleting ? 0 : DURATIONS_MS.completedRowDelay}
      onExited={isDeleting ? () => void deleteTask(context, task.id) : undefined}
    >
      <CardSlice {...sliceProps}>
        {children(createDeleteCommand(() => setDeletionStep('confirming')))}
      </CardSlice>
      {deletionStep === 'confirming' && (
        <DeleteTaskDialog
          task={task}
          onConfirm={() => setDeletionStep('exiting')}
          onCancel={() => setDeletionStep('none')}
        />
      )}
    </RowTransition>
  );
}
