import {
  buildData,
  buildRecurrence,
  buildRepeatingTask,
  buildTodo,
} from '../../../test/factories/plannerFactories';
import { findOverlap } from './overlap';

const RUN = buildRepeatingTask({ startTime: '07:00', durationMin: 30 });

function findOverlapDate(task, otherTask) {
  return findOverlap(buildData({ tasks: [otherTask] }), task, '2027-03-17')?.date ?? null;
}

function buildSwim(overrides) {
  return buildRepeatingTask({ title: 'Swim', startTime: '07:15', durationMin: 30, ...overrides });
}

test('returns the first date that both tasks share', () => {
  const swim = buildSwim({ recurrence: buildRecurrence({ mode: 'weekdays', weekdays: [6] }) });

  expect(findOverlapDate(RUN, swim)).toBe('2027-03-20');
});

test('ignores a range that starts as the other ends', () => {
  expect(findOverlapDate(RUN, buildSwim({ startTime: '07:30' }))).toBeNull();
});

test('ignores a paused task', () => {
  expect(findOverlapDate(RUN, buildSwim({ paused: true }))).toBeNull();
});

test('ignores the saved version of the same task', () => {
  expect(findOverlapDate(RUN, RUN)).toBeNull();
});

test('detects a range that continues from the previous day', () => {
  const flight = buildTodo({ date: '2027-03-18', startTime: '23:00', durationMin: 600 });

  expect(findOverlapDate(RUN, flight)).toBe('2027-03-19');
});

test('treats a start time without a duration as one minute', () => {
  expect(findOverlapDate(buildTodo({ date: '2027-03-18', startTime: '07:00' }), RUN)).toBe(
    '2027-03-18',
  );
});
