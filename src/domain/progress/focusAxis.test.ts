import { getFocusAxisMax } from './focusAxis';

test.each([
  [0, 30],
  [30, 30],
  [125, 150],
  [181, 240],
  [601, 800],
])('getFocusAxisMax for a peak of %i is %i', (peakMin, expectedMax) => {
  expect(getFocusAxisMax(peakMin)).toBe(expectedMax);
});
