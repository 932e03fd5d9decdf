import type { IsoDate } from '../dates/calendar';
import { toIsoInstant, type ZonedNow } from '../dates/zonedTime';
import { addCompletion, addSkip, clearMark, hasMarks, type Mark } from '../history/marks';
import type { PlannerData } from '../plannerData';
import { changeSchedule } from './schedule';
import type { OneTimeTask, RepeatingTask, Task, TaskKind } from './task';
import { replaceTask } from './taskCollection';
import { removeTaskMarks } from './taskDeletion';
import { applyDraft, type TaskDraft } from './taskDraft';

export interface ChangeContext {
  now: ZonedNow;
  createId: () => string;
}

/** Removes the snoozes of `task`: all of them, or with `date` the one of that occurrence. */
function cancelSnoozes(data: PlannerData, task: Task, date?: IsoDate): PlannerData {
  const snoozes = data.snoozes.filter(
    (snooze) => snooze.taskId !== task.id || (date !== undefined && snooze.date !== date),
  );
  return snoozes.length === data.snoozes.length ? data : { ...data, snoozes };
}

/** True if changing `task` to `kind` deletes records. `data.history` must be fully loaded. */
export function wouldDeleteHistory(data: PlannerData, task: Task, kind: TaskKind): boolean {
  if (task.kind === kind) return false;
  return task.completedAt !== null || hasMarks(data.history, task.id);
}

export function editTask(
  data: PlannerData,
  task: Task,
  draft: TaskDraft,
  now: ZonedNow,
): PlannerData {
  // A snooze postpones the reminder of the previous start time, and the new one has its own.
  const baseData = task.startTime === draft.startTime ? data : cancelSnoozes(data, task);
  const editedData = replaceTask(baseData, task, applyDraft(task, draft, now));
  if (task.kind === draft.kind) return editedData;
  return { ...editedData, history: removeTaskMarks(editedData.history, task.id) };
}

export function setPaused(
  data: PlannerData,
  task: RepeatingTask,
  paused: boolean,
  now: ZonedNow,
): PlannerData {
  if (task.paused === paused) return data;
  const changedTask = changeSchedule(task, { recurrence: task.recurrence, paused }, now.date);
  return replaceTask(data, task, { ...changedTask, updatedAt: toIsoInstant(now.epochMs) });
}

/** Sets the mark of one occurrence; a null `mark` reopens it. */
export function setMark(
  data: PlannerData,
  task: RepeatingTask,
  date: IsoDate,
  mark: Mark | null,
  { now, createId }: ChangeContext,
): PlannerData {
  const occurrence = { taskId: task.id, date };
  if (mark === null) return { ...data, history: clearMark(data.history, occurrence) };

  const completedAt = toIsoInstant(now.epochMs);
  const history =
    mark === 'done'
      ? addCompletion(data.history, { id: createId(), ...occurrence, completedAt })
      : addSkip(data.history, occurrence);
  return cancelSnoozes({ ...data, history }, task, date);
}

export function setTodoCompleted(
  data: PlannerData,
  todo: OneTimeTask,
  isCompleted: boolean,
  now: ZonedNow,
): PlannerData {
  if (isCompleted === (todo.completedAt !== null)) return data;
  const updatedAt = toIsoInstant(now.epochMs);
  const changedTodo = { ...todo, completedAt: isCompleted ? updatedAt : null, updatedAt };
  return cancelSnoozes(replaceTask(data, todo, changedTodo), todo);
}

export function moveTodo(
  data: PlannerData,
  todo: OneTimeTask,
  date: IsoDate,
  now: ZonedNow,
): PlannerData {
  const movedTodo = { ...todo, date, updatedAt: toIsoInstant(now.epochMs) };
  return cancelSnoozes(replaceTask(data, todo, movedTodo), todo);
}
