import { buildData, buildTodo } from '../../../test/factories/plannerFactories';
import { groupOpenTodos, listCompletedTodos } from './taskGroups';

test('groupOpenTodos puts a to-do dated today under upcoming', () => {
  const todo = buildTodo({ date: '2027-03-17' });

  expect(groupOpenTodos([todo], '2027-03-17')).toEqual({
    overdue: [],
    upcoming: [todo],
    noDate: [],
  });
});

test('groupOpenTodos sorts by date, then by time with untimed last', () => {
  const todos = [
    buildTodo({ title: 'Third', date: '2027-03-19', startTime: '06:00' }),
    buildTodo({ title: 'Second', date: '2027-03-18' }),
    buildTodo({ title: 'First', date: '2027-03-18', startTime: '23:00' }),
  ];

  const { upcoming } = groupOpenTodos(todos, '2027-03-17');

  expect(upcoming.map((todo) => todo.title)).toEqual(['First', 'Second', 'Third']);
});

test('listCompletedTodos lists the latest completion first', () => {
  const { history } = buildData({
    tasks: ['2027-03-05', '2026-12-01', '2027-03-09'].map((date) =>
      buildTodo({ title: date, completedAt: `${date}T08:00:00.000Z` }),
    ),
  });

  expect(listCompletedTodos(history).map((todo) => todo.title)).toEqual([
    '2027-03-09',
    '2027-03-05',
    '2026-12-01',
  ]);
});
