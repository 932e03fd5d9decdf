import {
  buildCompletions,
  buildData,
  buildFocusSession,
  buildRepeatingTask,
  buildSkips,
  buildTodo,
} from '../../../test/factories/plannerFactories';
import { removeTaskAndHistory, undoTaskDeletion } from './taskDeletion';

const TASK = buildRepeatingTask();
const DATA = buildData({
  tasks: [TASK],
  completions: buildCompletions(TASK, ['2026-11-02', '2027-03-02']),
  skips: buildSkips(TASK, ['2027-03-03']),
  focusSessions: [buildFocusSession({ taskId: TASK.id })],
  snoozes: [{ taskId: TASK.id, date: '2027-03-17', fireAt: '2027-03-17T10:16:00.000Z' }],
});

test('removeTaskAndHistory leaves only the unlinked focus sessions', () => {
  const { data } = removeTaskAndHistory(DATA, TASK);

  expect(data).toEqual(buildData({ focusSessions: [buildFocusSession({ taskId: null })] }));
});

test('undoTaskDeletion restores the task, its marks, focus links and snoozes', () => {
  const { data, deletedTask } = removeTaskAndHistory(DATA, TASK);

  expect(undoTaskDeletion(data, deletedTask)).toEqual(DATA);
});

test('undoTaskDeletion restores a completed to-do as completed', () => {
  const todo = buildTodo({ completedAt: '2026-11-02T08:00:00.000Z' });
  const originalData = buildData({ tasks: [todo] });
  const { data, deletedTask } = removeTaskAndHistory(originalData, todo);

  expect(undoTaskDeletion(data, deletedTask)).toEqual(originalData);
});

test('undoTaskDeletion adds no second task with the same id', () => {
  const { deletedTask } = removeTaskAndHistory(DATA, TASK);

  expect(undoTaskDeletion(DATA, deletedTask).tasks).toHaveLength(1);
});
