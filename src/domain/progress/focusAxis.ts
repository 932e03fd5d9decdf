const MIN_AXIS_MAX = 30;

/** Each axis maximum up to `limit` is a multiple of `step`, so its midpoint is a whole number. */
const AXIS_STEPS = [
  { limit: 180, step: 30 },
  { limit: 600, step: 60 },
];
const LARGEST_STEP = 200;

/** Returns the top of the focus chart's axis: a round number that is at least `peakMin`. */
export function getFocusAxisMax(peakMin: number): number {
  const step = AXIS_STEPS.find(({ limit }) => peakMin <= limit)?.step ?? LARGEST_STEP;
  return Math.max(MIN_AXIS_MAX, Math.ceil(peakMin / step) * step);
}
