import {
  buildCompletions,
  buildData,
  buildFocusSession,
  buildRecurrence,
  buildRepeatingTask,
  buildTodo,
} from '../../../test/factories/plannerFactories';
import { listDates } from '../dates/calendar';
import { changeSchedule } from '../tasks/schedule';
import {
  calculateProgress,
  getRangeStartDate,
  hasProgress,
  type ProgressReport,
  sliceHistory,
} from './progressReport';

const SUNDAY = 0;
const MONDAY = 1;

function listDueDates({ periods }: ProgressReport): string[] {
  return periods.filter(({ dueCount }) => dueCount > 0).map(({ startDate }) => startDate);
}

test.each([
  ['days7', MONDAY, '2027-03-11'],
  ['days30', MONDAY, '2027-02-16'],
  ['weeks12', MONDAY, '2026-12-28'],
  ['weeks12', SUNDAY, '2026-12-27'],
] as const)('%s with weekStart %i starts on %s', (range, weekStart, expectedDate) => {
  expect(getRangeStartDate(range, '2027-03-17', weekStart)).toBe(expectedDate);
});

test('the current week ends today', () => {
  const data = buildData({ tasks: [buildRepeatingTask()] });

  const { periods } = calculateProgress(data, 'weeks12', '2027-03-17', MONDAY);

  expect(periods.at(-1)).toMatchObject({ startDate: '2027-03-15', dueCount: 3 });
});

test('a week sums the counts of its days', () => {
  const task = buildRepeatingTask();
  const data = buildData({
    tasks: [task, buildTodo({ date: '2027-03-09' })],
    completions: buildCompletions(task, ['2027-03-08', '2027-03-14']),
  });

  const { periods } = calculateProgress(data, 'weeks12', '2027-03-17', MONDAY);

  expect(periods.at(-2)).toMatchObject({ completedCount: 2, dueCount: 8 });
});

test('the totals exclude focus time before the range', () => {
  const dates = ['2027-03-10', '2027-03-11', '2027-03-17'];
  const data = buildData({ focusSessions: dates.map((date) => buildFocusSession({ date })) });

  expect(calculateProgress(data, 'days7', '2027-03-17', MONDAY).totals.focusMin).toBe(50);
});

test('an overdue to-do counts on its own date', () => {
  const todo = buildTodo({ date: '2027-03-12', completedAt: '2027-03-17T09:00:00.000Z' });

  const report = calculateProgress(buildData({ tasks: [todo] }), 'days7', '2027-03-17', MONDAY);

  expect(listDueDates(report)).toEqual(['2027-03-12']);
});

test('a change from three weekdays to daily adds no bar before the change', () => {
  const recurrence = buildRecurrence({ mode: 'weekdays', weekdays: [1, 3, 5] });
  const dailySchedule = { recurrence: buildRecurrence(), paused: false };
  const task = changeSchedule(buildRepeatingTask({ recurrence }), dailySchedule, '2027-03-26');

  const report = calculateProgress(buildData({ tasks: [task] }), 'days7', '2027-03-27', MONDAY);

  expect(listDueDates(report)).toEqual(['2027-03-22', '2027-03-24', '2027-03-26', '2027-03-27']);
});

test('a pause from 11 to 17 March has no bars', () => {
  const recurrence = buildRecurrence();
  const pausedTask = changeSchedule(
    buildRepeatingTask(),
    { recurrence, paused: true },
    '2027-03-11',
  );
  const task = changeSchedule(pausedTask, { recurrence, paused: false }, '2027-03-18');

  const report = calculateProgress(buildData({ tasks: [task] }), 'days30', '2027-03-18', MONDAY);

  expect(listDueDates(report)).toEqual([...listDates('2027-03-01', 10), '2027-03-18']);
});

test('sliceHistory drops the months before startMonth', () => {
  const dates = ['2027-01-31', '2027-02-01', '2027-03-17'];
  const { history } = buildData({ completions: buildCompletions(buildRepeatingTask(), dates) });

  expect(Object.keys(sliceHistory(history, '2027-02'))).toEqual(['2027-02', '2027-03']);
});

test.each([
  ['a completion', { completions: buildCompletions(buildRepeatingTask(), ['2027-03-17']) }, true],
  ['a completed to-do', { tasks: [buildTodo({ completedAt: '2027-03-17T09:00:00.000Z' })] }, true],
  ['a focus phase', { focusSessions: [buildFocusSession()] }, true],
  ['only a break', { focusSessions: [buildFocusSession({ phase: 'short' })] }, false],
  ['only an open task', { tasks: [buildRepeatingTask()] }, false],
])('hasProgress with %s', (_, options, expected) => {
  expect(hasProgress(buildData(options).history)).toBe(expected);
});
