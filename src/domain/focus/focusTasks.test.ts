import {
  buildCompletions,
  buildData,
  buildNow,
  buildRepeatingTask,
  buildTodo,
} from '../../../test/factories/plannerFactories';
import { listFocusTasks } from './focusTasks';

const NOW = buildNow('2027-03-17 10:06');

test('listFocusTasks lists the open tasks of today by start time', () => {
  const laterTask = buildRepeatingTask({ title: 'Lunch walk', startTime: '12:30' });
  const earlierTask = buildTodo({ date: '2027-03-17', startTime: '09:00' });

  const { todayTasks } = listFocusTasks(buildData({ tasks: [laterTask, earlierTask] }), NOW);

  expect(todayTasks).toEqual([earlierTask, laterTask]);
});

test('listFocusTasks lists a task that is done today with the other tasks, by title', () => {
  const doneTask = buildRepeatingTask({ title: 'Meditate' });
  const undatedTodo = buildTodo({ title: 'call the bank' });
  const completions = buildCompletions(doneTask, ['2027-03-17']);

  const focusTasks = listFocusTasks(
    buildData({ tasks: [doneTask, undatedTodo], completions }),
    NOW,
  );

  expect(focusTasks).toEqual({ todayTasks: [], otherTasks: [undatedTodo, doneTask] });
});

test('listFocusTasks omits a paused task', () => {
  const data = buildData({ tasks: [buildRepeatingTask({ paused: true })] });

  expect(listFocusTasks(data, NOW)).toEqual({ todayTasks: [], otherTasks: [] });
});
