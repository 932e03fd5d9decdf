import { ENTRY_VALUES } from './checkmarksFile';
import { toHabitHistory } from './habitHistory';
import type { Target } from './habitsFile';

const { UNKNOWN, NO, YES_AUTO, YES_MANUAL, SKIP } = ENTRY_VALUES;
const AT_LEAST_TWO: Target = { type: 'atLeast', value: 2, unit: 'km' };
const AT_MOST_TWO: Target = { type: 'atMost', value: 2, unit: 'cups' };

function buildHistory(valuesByDate: Record<string, number>, target: Target | null = null) {
  const entries = Object.entries(valuesByDate).map(([date, value]) => ({
    date,
    value,
    hasNote: false,
  }));
  return toHabitHistory(entries, target, '2027-03-17');
}

test.each([
  [YES_MANUAL, null, 'done'],
  [YES_AUTO, null, 'skipped'],
  [SKIP, null, 'skipped'],
  [NO, null, undefined],
  [UNKNOWN, null, undefined],
  [500, null, 'done'],
  [2000, AT_LEAST_TWO, 'done'],
  [1999, AT_LEAST_TWO, undefined],
  [NO, AT_LEAST_TWO, undefined],
  [2000, AT_MOST_TWO, 'done'],
  [2001, AT_MOST_TWO, undefined],
  [NO, AT_MOST_TWO, 'done'],
  [UNKNOWN, AT_MOST_TWO, undefined],
  [SKIP, AT_MOST_TWO, 'skipped'],
])('value %d with target %j gives the mark %s', (value, target, expectedMark) => {
  expect(buildHistory({ '2027-03-01': value }, target).marks.get('2027-03-01')).toBe(expectedMark);
});

test('YES_AUTO gives no mark from today on', () => {
  const history = buildHistory({ '2027-03-17': YES_AUTO, '2027-03-18': YES_AUTO });

  expect(history).toMatchObject({ marks: new Map(), futureMarkCount: 0 });
});

test('a completion after today is counted and left out', () => {
  const history = buildHistory({ '2027-03-18': YES_MANUAL });

  expect(history).toMatchObject({ marks: new Map(), futureMarkCount: 1 });
});

test('the date range includes missed dates and excludes dates without data', () => {
  const history = buildHistory({ '2027-03-01': NO, '2027-03-02': SKIP, '2027-03-03': UNKNOWN });

  expect(history.dateRange).toEqual({ startDate: '2027-03-01', endDate: '2027-03-02' });
});
