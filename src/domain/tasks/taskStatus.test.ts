import { getCompletionPercent } from './taskStatus';

test.each([
  [0, 0, null],
  [0, 3, 0],
  [2, 3, 67],
  [3, 3, 100],
  [499, 500, 99],
  [1, 500, 1],
])('getCompletionPercent for %i of %i returns %s', (completedCount, dueCount, expected) => {
  expect(getCompletionPercent({ completedCount, dueCount })).toBe(expected);
});
