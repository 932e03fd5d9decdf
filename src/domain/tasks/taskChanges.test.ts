import {
  buildCompletions,
  buildData,
  buildNow,
  buildRepeatingTask,
  buildSkips,
  buildTodo,
} from '../../../test/factories/plannerFactories';
import { editTask, setMark, setTodoCompleted, wouldDeleteHistory } from './taskChanges';
import { findTask } from './taskCollection';
import { toTaskDraft } from './taskDraft';

const NOW = buildNow('2027-03-17 10:06');
const CONTEXT = { now: NOW, createId: () => 'new id' };
const TASK = buildRepeatingTask();

describe('editTask with a snoozed reminder', () => {
  const task = buildRepeatingTask({ startTime: '10:00', reminderEnabled: true });
  const snooze = { taskId: task.id, date: '2027-03-17', fireAt: '2027-03-17T10:10:00.000Z' };
  const data = buildData({ tasks: [task], snoozes: [snooze] });
  const draft = toTaskDraft(task, NOW.date);

  test('cancels the snooze when the start time changes', () => {
    expect(editTask(data, task, { ...draft, startTime: '15:00' }, NOW).snoozes).toEqual([]);
  });

  test('keeps the snooze when only the title changes', () => {
    expect(editTask(data, task, { ...draft, title: 'Swim' }, NOW).snoozes).toEqual([snooze]);
  });
});

describe('setMark', () => {
  test('keeps one completion when a date is completed twice', () => {
    const completions = buildCompletions(TASK, ['2027-03-17']);

    const data = setMark(
      buildData({ tasks: [TASK], completions }),
      TASK,
      '2027-03-17',
      'done',
      CONTEXT,
    );

    expect(data.history['2027-03'].completions).toEqual(completions);
  });

  test('replaces a skip with a completion', () => {
    const skips = buildSkips(TASK, ['2027-03-17']);

    const data = setMark(buildData({ tasks: [TASK], skips }), TASK, '2027-03-17', 'done', CONTEXT);

    expect(data.history['2027-03']).toMatchObject({ skips: [], completions: [{ id: 'new id' }] });
  });

  test('deletes the completion when a date is reopened', () => {
    const completions = buildCompletions(TASK, ['2027-03-17']);

    const data = setMark(
      buildData({ tasks: [TASK], completions }),
      TASK,
      '2027-03-17',
      null,
      CONTEXT,
    );

    expect(data.history).toEqual({});
  });

  test('keeps the identity of other months', () => {
    const data = buildData({ tasks: [TASK], completions: buildCompletions(TASK, ['2027-01-05']) });

    expect(setMark(data, TASK, '2027-03-17', 'done', CONTEXT).history['2027-01']).toBe(
      data.history['2027-01'],
    );
  });
});

test('setTodoCompleted moves a reopened to-do out of the history', () => {
  const todo = buildTodo({ completedAt: '2026-11-02T08:00:00.000Z' });

  const data = setTodoCompleted(buildData({ tasks: [todo] }), todo, false, NOW);

  expect(data.tasks).toMatchObject([{ id: todo.id, completedAt: null }]);
  expect(data.history).toEqual({});
});

describe('editTask', () => {
  test('keeps a completed to-do completed', () => {
    const todo = buildTodo({ completedAt: '2027-03-02T08:00:00.000Z' });
    const draft = { ...toTaskDraft(todo, NOW.date), date: '2027-05-01' };

    const data = editTask(buildData({ tasks: [todo] }), todo, draft, NOW);

    expect(findTask(data, todo.id)).toMatchObject({
      date: '2027-05-01',
      completedAt: todo.completedAt,
    });
  });

  test('keeps a paused task paused', () => {
    const task = buildRepeatingTask({ paused: true });

    const data = editTask(buildData({ tasks: [task] }), task, toTaskDraft(task, NOW.date), NOW);

    expect(data.tasks[0].paused).toBe(true);
  });

  test('deletes the completions of a task that becomes a to-do', () => {
    const data = buildData({ tasks: [TASK], completions: buildCompletions(TASK, ['2027-03-02']) });

    const editedData = editTask(
      data,
      TASK,
      { ...toTaskDraft(TASK, NOW.date), kind: 'oneTime' },
      NOW,
    );

    expect(editedData.history).toEqual({});
  });
});

test('wouldDeleteHistory is true for a completed to-do that becomes repeating', () => {
  const todo = buildTodo({ completedAt: '2027-03-02T08:00:00.000Z' });

  expect(wouldDeleteHistory(buildData({ tasks: [todo] }), todo, 'repeating')).toBe(true);
});
