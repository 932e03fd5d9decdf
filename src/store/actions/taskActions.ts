import { addDays, type IsoDate } from '../../domain/dates/calendar';
import type { ZonedNow } from '../../domain/dates/zonedTime';
import type { Mark } from '../../domain/history/marks';
import type { PlannerData } from '../../domain/plannerData';
import type { Task } from '../../domain/tasks/task';
import {
  editTask,
  moveTodo,
  setMark,
  setPaused,
  setTodoCompleted,
} from '../../domain/tasks/taskChanges';
import { addTask, findTask } from '../../domain/tasks/taskCollection';
import { removeTaskAndHistory, undoTaskDeletion } from '../../domain/tasks/taskDeletion';
import { createTaskFromDraft, type TaskDraft } from '../../domain/tasks/taskDraft';
import { type AppContext, refreshNow, updateData } from '../appContext';
import { loadHistory } from './historyActions';

/** Does nothing if the task no longer exists, as when an old notification names it. */
function updateDataOfTask(
  context: AppContext,
  taskId: string,
  update: (data: PlannerData, task: Task, now: ZonedNow) => PlannerData,
): void {
  updateData(context, (data, now) => {
    const task = findTask(data, taskId);
    return task ? update(data, task, now) : data;
  });
}

/** `draft` must be valid. */
export function createTask(context: AppContext, draft: TaskDraft): void {
  const task = createTaskFromDraft(draft, context.services.createId(), refreshNow(context));
  context.store.setState(({ data }) => ({ data: addTask(data, task), createdTask: task }));
}

/** `draft` must be valid. If it changes the task's kind, the whole history must be loaded. */
export function updateTask(context: AppContext, taskId: string, draft: TaskDraft): void {
  updateDataOfTask(context, taskId, (data, task, now) => editTask(data, task, draft, now));
}

/** Sets the mark of a repeating task on `date`; null reopens the date. */
export function setOccurrenceMark(
  context: AppContext,
  taskId: string,
  date: IsoDate,
  mark: Mark | null,
): void {
  const { createId } = context.services;
  updateDataOfTask(context, taskId, (data, task, now) =>
    task.kind === 'repeating' ? setMark(data, task, date, mark, { now, createId }) : data,
  );
}

/** `date` is the date that the row or reminder displayed. A to-do ignores it. */
export function setCompletion(
  context: AppContext,
  taskId: string,
  date: IsoDate,
  isCompleted: boolean,
): void {
  const { createId } = context.services;
  updateDataOfTask(context, taskId, (data, task, now) =>
    task.kind === 'oneTime'
      ? setTodoCompleted(data, task, isCompleted, now)
      : setMark(data, task, date, isCompleted ? 'done' : null, { now, createId }),
  );
}

export function setTaskPaused(context: AppContext, taskId: string, isPaused: boolean): void {
  updateDataOfTask(context, taskId, (data, task, now) =>
    task.kind === 'repeating' ? setPaused(data, task, isPaused, now) : data,
  );
}

export function moveTodoToTomorrow(context: AppContext, taskId: string): void {
  updateDataOfTask(context, taskId, (data, task, now) =>
    task.kind === 'oneTime' ? moveTodo(data, task, addDays(now.date, 1), now) : data,
  );
}

export async function deleteTask(context: AppContext, taskId: string): Promise<void> {
  await loadHistory(context);
  const { data } = context.store.getState();
  const task = findTask(data, taskId);
  if (task) context.store.setState(removeTaskAndHistory(data, task));
}

export function undoDeleteTask({ store }: AppContext): void {
  const { data, deletedTask } = store.getState();
  if (deletedTask) store.setState({ data: undoTaskDeletion(data, deletedTask), deletedTask: null });
}

export function discardDeletedTask({ store }: AppContext): void {
  store.setState({ deletedTask: null });
}
