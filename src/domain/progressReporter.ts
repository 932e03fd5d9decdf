/**
 * Receives the completed fraction of long work, from 0 to 1. The work awaits the result, which
 * lets the UI render in between.
 */
export type ProgressReporter = (fraction: number) => Promise<void>;

/** Returns a reporter for a step that takes the range from `start` to `end` of the whole work. */
export function scaleProgress(
  reportProgress: ProgressReporter,
  start: number,
  end: number,
): ProgressReporter {
  return (fraction) => reportProgress(start + fraction * (end - start));
}
