import { buildData, buildFocusSession } from '../../../test/factories/plannerFactories';
import { sumDayFocusMinutes, sumFocusMinutes } from './focusMinutes';

test('sumFocusMinutes adds the sessions of one task across months', () => {
  const { history } = buildData({
    focusSessions: [
      buildFocusSession({ taskId: 'Read', date: '2027-02-10' }),
      buildFocusSession({ taskId: 'Read', date: '2027-03-16', actualSec: 600 }),
      buildFocusSession({ taskId: 'Write', date: '2027-03-17' }),
    ],
  });

  expect(sumFocusMinutes(history, 'Read')).toBe(35);
});

test('sumFocusMinutes excludes breaks', () => {
  const { history } = buildData({
    focusSessions: [buildFocusSession({ taskId: 'Read', phase: 'short' })],
  });

  expect(sumFocusMinutes(history, 'Read')).toBe(0);
});

test('sumDayFocusMinutes rounds the sum and not each session', () => {
  const { history } = buildData({
    focusSessions: ['first', 'second'].map((id) => buildFocusSession({ id, actualSec: 90 })),
  });

  expect(sumDayFocusMinutes(history, '2027-03-17')).toBe(3);
});

test('sumDayFocusMinutes is 0 in a month without records', () => {
  expect(sumDayFocusMinutes({}, '2027-03-17')).toBe(0);
});
