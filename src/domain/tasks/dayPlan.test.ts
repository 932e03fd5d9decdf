import {
  buildCompletions,
  buildData,
  buildNow,
  buildRepeatingTask,
  buildSkips,
  buildTodo,
} from '../../../test/factories/plannerFactories';
import { countDayCompletions, findNextTask, isInProgress, listDayTasks } from './dayPlan';

const NOW = buildNow('2027-03-17 10:06');

function listTitles(options, now = NOW, date = now.date) {
  return listDayTasks(buildData(options), date, now).map((task) => task.title);
}

describe('listDayTasks', () => {
  test('sorts by start time with untimed tasks last', () => {
    const tasks = [
      buildRepeatingTask({ title: 'Untimed' }),
      buildRepeatingTask({ title: 'Evening', startTime: '21:00' }),
      buildTodo({ title: 'Morning', date: '2027-03-17', startTime: '07:00' }),
    ];

    expect(listTitles({ tasks })).toEqual(['Morning', 'Evening', 'Untimed']);
  });

  test('sorts an overdue to-do with the untimed tasks', () => {
    const tasks = [
      buildTodo({ title: 'Overdue', date: '2027-03-15', startTime: '06:00' }),
      buildRepeatingTask({ title: 'Evening', startTime: '21:00' }),
    ];

    expect(listTitles({ tasks })).toEqual(['Evening', 'Overdue']);
  });

  test('omits undated and future to-dos', () => {
    expect(
      listTitles({ tasks: [buildTodo(), buildTodo({ title: 'Later', date: '2027-03-18' })] }),
    ).toEqual([]);
  });

  test('keeps a paused task that was completed today', () => {
    const task = buildRepeatingTask({ paused: true });

    expect(
      listTitles({ tasks: [task], completions: buildCompletions(task, ['2027-03-17']) }),
    ).toEqual(['Morning run']);
  });

  test('omits an overdue to-do on a future day', () => {
    expect(listTitles({ tasks: [buildTodo({ date: '2027-03-15' })] }, NOW, '2027-03-18')).toEqual(
      [],
    );
  });

  describe('with an overdue to-do completed on 1 March in Auckland, 28 February in UTC', () => {
    const tasks = [buildTodo({ date: '2027-01-15', completedAt: '2027-02-28T20:00:00.000Z' })];

    test('keeps it until local midnight', () => {
      expect(listTitles({ tasks }, buildNow('2027-03-01 23:59', 'Pacific/Auckland'))).toEqual([
        'Pay rent',
      ]);
    });

    test('drops it after local midnight', () => {
      expect(listTitles({ tasks }, buildNow('2027-03-02 00:00', 'Pacific/Auckland'))).toEqual([]);
    });
  });
});

describe('countDayCompletions', () => {
  test('counts a to-do on its own date, whenever it was completed', () => {
    const data = buildData({
      tasks: [buildTodo({ date: '2027-01-15', completedAt: '2027-03-17T09:00:00Z' })],
    });

    expect(countDayCompletions(data, '2027-01-15')).toEqual({ completedCount: 1, dueCount: 1 });
    expect(countDayCompletions(data, '2027-03-17')).toEqual({ completedCount: 0, dueCount: 0 });
  });

  test('excludes a skipped occurrence', () => {
    const task = buildRepeatingTask();
    const data = buildData({ tasks: [task], skips: buildSkips(task, ['2027-03-17']) });

    expect(countDayCompletions(data, '2027-03-17').dueCount).toBe(0);
  });

  test('counts an unscheduled date with a completion as due', () => {
    const task = buildRepeatingTask();
    const data = buildData({ tasks: [task], completions: buildCompletions(task, ['2027-02-20']) });

    expect(countDayCompletions(data, '2027-02-20')).toEqual({ completedCount: 1, dueCount: 1 });
  });
});

test.each([
  ['09:59', false],
  ['10:00', true],
  ['10:29', true],
  ['10:30', false],
])('isInProgress for 10:00–10:30 at %s returns %s', (time, expected) => {
  const task = buildRepeatingTask({ startTime: '10:00', durationMin: 30 });

  expect(isInProgress(task, buildNow(`2027-03-17 ${time}`))).toBe(expected);
});

test('findNextTask ignores started and completed tasks', () => {
  const tasks = ['09:00', '11:00', '12:00'].map((time) =>
    buildRepeatingTask({ title: time, startTime: time }),
  );
  const data = buildData({ tasks, completions: buildCompletions(tasks[1], ['2027-03-17']) });

  expect(findNextTask(data, tasks, NOW).title).toBe('12:00');
});
