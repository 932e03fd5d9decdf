import { buildData, buildNow } from '../../../test/factories/plannerFactories';
import { buildHourlyTasks, buildReminderTodo } from '../../../test/factories/reminderFactories';
import { buildRunningTimer } from '../../../test/factories/timerFactories';
import { getReminderCoverage } from './reminderCoverage';

const NOW = buildNow('2027-03-03 08:00');

test('a running timer is not a reminder', () => {
  const data = buildData({ timerState: buildRunningTimer({ endsAt: '2027-03-03T08:25:00.000Z' }) });

  expect(getReminderCoverage(data, NOW)).toEqual({ kind: 'noReminders' });
});

test('coverage is complete if every reminder has a slot', () => {
  const data = buildData({ tasks: [buildReminderTodo('2027-09-01')] });

  expect(getReminderCoverage(data, NOW)).toEqual({ kind: 'complete' });
});

test('coverage ends on the day before the renewal', () => {
  const data = buildData({ tasks: buildHourlyTasks(10) });

  expect(getReminderCoverage(data, NOW)).toEqual({ kind: 'throughDate', date: '2027-03-07' });
});

test('coverage ends at a time if the renewal fires today', () => {
  const tasks = Array.from({ length: 61 }, (_, index) =>
    buildReminderTodo('2027-03-03', { title: `To-do ${index}` }),
  );

  expect(getReminderCoverage(buildData({ tasks }), NOW)).toEqual({
    kind: 'untilTimeToday',
    time: '08:50',
  });
});
