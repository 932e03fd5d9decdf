import {
  addRecords,
  concatRecords,
  type History,
  listMonthRecords,
  updateAffectedMonths,
} from '../history/history';
import { getTaskMarks } from '../history/marks';
import type { Completion, FocusSession, Skip } from '../history/records';
import type { PlannerData } from '../plannerData';
import type { Snooze } from '../reminders/snooze';
import type { Task } from './task';
import { addTask, findTask, removeTask } from './taskCollection';

/** Everything that `undoTaskDeletion` needs to reverse a deletion. */
export interface DeletedTask {
  task: Task;
  completions: Completion[];
  skips: Skip[];
  snoozes: Snooze[];
  focusSessionIds: Set<string>;
  wasTimerTask: boolean;
}

function relinkSessions(history: History, sessionIds: Set<string>, taskId: string | null): History {
  const isSelected = (session: FocusSession): boolean => sessionIds.has(session.id);
  return updateAffectedMonths(
    history,
    (records) => records.focusSessions.some(isSelected),
    (records) => ({
      ...records,
      focusSessions: records.focusSessions.map((session) =>
        isSelected(session) ? { ...session, taskId } : session,
      ),
    }),
  );
}

export function removeTaskMarks(history: History, taskId: string): History {
  return updateAffectedMonths(
    history,
    (records) => getTaskMarks(records, taskId) !== undefined,
    (records) => ({
      ...records,
      completions: records.completions.filter((completion) => completion.taskId !== taskId),
      skips: records.skips.filter((skip) => skip.taskId !== taskId),
    }),
  );
}

/** Deletes `task` with its marks and snoozes, and unlinks its focus sessions and the timer. */
export function removeTaskAndHistory(
  data: PlannerData,
  task: Task,
): { data: PlannerData; deletedTask: DeletedTask } {
  const belongsToTask = (record: { taskId: string | null }): boolean => record.taskId === task.id;
  const { completions, skips, focusSessions } = concatRecords(listMonthRecords(data.history));
  const focusSessionIds = new Set(focusSessions.filter(belongsToTask).map(({ id }) => id));
  const { timerState } = data;
  const wasTimerTask = timerState !== null && belongsToTask(timerState);

  const unlinkedData = {
    ...data,
    history: relinkSessions(removeTaskMarks(data.history, task.id), focusSessionIds, null),
    snoozes: data.snoozes.filter((snooze) => !belongsToTask(snooze)),
    timerState: wasTimerTask ? { ...timerState, taskId: null } : timerState,
  };
  return {
    data: removeTask(unlinkedData, task),
    deletedTask: {
      task,
      completions: completions.filter(belongsToTask),
      skips: skips.filter(belongsToTask),
      snoozes: data.snoozes.filter(belongsToTask),
      focusSessionIds,
      wasTimerTask,
    },
  };
}

export function undoTaskDeletion(data: PlannerData, deletedTask: DeletedTask): PlannerData {
  const { task, completions, skips, snoozes, focusSessionIds, wasTimerTask } = deletedTask;
  if (findTask(data, task.id)) return data;
  const history = addRecords(data.history, { completions, skips });
  const { timerState } = data;
  const shouldRelinkTimer = wasTimerTask && timerState?.taskId === null;

  const relinkedData = {
    ...data,
    history: relinkSessions(history, focusSessionIds, task.id),
    snoozes: [...data.snoozes, ...snoozes],
    timerState: shouldRelinkTimer ? { ...timerState, taskId: task.id } : timerState,
  };
  return addTask(relinkedData, task);
}
