import { useEffect } from 'react';

import type { Task } from '../../domain/tasks/task';
import { startTaskFocus } from '../../store/actions/focusActions';
import { useAppContext, useAppState, useTask } from '../../store/hooks';

/**
 * Starts focus on the task `taskId`, unless the timer is already that task's, then calls
 * `clearRequest`. If a started phase would be lost, it returns the task for the caller to confirm.
 */
export function useStartRequest(taskId: string | undefined, clearRequest: () => void): Task | null {
  const context = useAppContext();
  const task = useTask(taskId);
  const timer = useAppState((state) => state.data.timerState);
  const newTask = task && task.id !== timer?.taskId ? task : null;
  const needsConfirmation = newTask !== null && timer !== null && timer.status !== 'idle';

  useEffect(() => {
    if (taskId === undefined || needsConfirmation) return;
    clearRequest();
    if (newTask) startTaskFocus(context, newTask.id, false);
  }, [clearRequest, context, needsConfirmation, newTask, taskId]);

  return needsConfirmation ? newTask : null;
}
