import {
  buildCompletions,
  buildData,
  buildRecurrence,
  buildRepeatingTask,
  buildSkips,
} from '../../../test/factories/plannerFactories';
import { listDates } from '../dates/calendar';
import { changeSchedule, listNextDates } from './schedule';
import { calculateStreak } from './streak';

const DAILY_TASK = buildRepeatingTask();

function buildHistory(completedDates, skippedDates = []) {
  return buildData({
    completions: buildCompletions(DAILY_TASK, completedDates),
    skips: buildSkips(DAILY_TASK, skippedDates),
  }).history;
}

test('a task without completions has no streak', () => {
  expect(calculateStreak(DAILY_TASK, {}, '2027-03-05')).toEqual({
    currentStreak: 0,
    bestStreak: 0,
  });
});

test('an open occurrence today does not end the streak', () => {
  const history = buildHistory(['2027-03-01', '2027-03-02']);

  expect(calculateStreak(DAILY_TASK, history, '2027-03-03').currentStreak).toBe(2);
});

test('a missed day ends the current streak and leaves the best one', () => {
  const history = buildHistory(['2027-03-01', '2027-03-02', '2027-03-04']);

  expect(calculateStreak(DAILY_TASK, history, '2027-03-04')).toEqual({
    currentStreak: 1,
    bestStreak: 2,
  });
});

test('a skipped day neither ends nor extends the streak', () => {
  const history = buildHistory(['2027-03-01', '2027-03-03'], ['2027-03-02']);

  expect(calculateStreak(DAILY_TASK, history, '2027-03-03').currentStreak).toBe(2);
});

test('a completion of tomorrow does not count yet', () => {
  const history = buildHistory(['2027-03-01', '2027-03-02']);

  expect(calculateStreak(DAILY_TASK, history, '2027-03-01').currentStreak).toBe(1);
});

test('a change from Mon/Wed/Fri to daily keeps the streak of 12', () => {
  const task = buildRepeatingTask({
    recurrence: buildRecurrence({ mode: 'weekdays', weekdays: [1, 3, 5] }),
  });
  const history = buildHistory(listNextDates(task, '2027-03-01', 12));

  const dailyTask = changeSchedule(
    task,
    { recurrence: buildRecurrence(), paused: false },
    '2027-03-26',
  );

  expect(calculateStreak(dailyTask, history, '2027-03-26').currentStreak).toBe(12);
});

test('a pause from 11 to 17 March keeps the streak', () => {
  const { recurrence } = DAILY_TASK;
  const pausedTask = changeSchedule(DAILY_TASK, { recurrence, paused: true }, '2027-03-11');
  const resumedTask = changeSchedule(pausedTask, { recurrence, paused: false }, '2027-03-18');
  const history = buildHistory([...listDates('2027-03-01', 10), '2027-03-18']);

  expect(calculateStreak(resumedTask, history, '2027-03-18').currentStreak).toBe(11);
});
