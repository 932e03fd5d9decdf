import type { Clock } from '../../src/services/clock';

export interface FakeClock extends Clock {
  /** Jumps to `epochMs`. No timer fires, as when the device's clock is set or the app sleeps. */
  setEpochMs(epochMs: number): void;
}

/** Runs at the speed of `Date.now`, so Jest's fake timers advance it too. */
export function createFakeClock(initialEpochMs: number): FakeClock {
  let offsetMs = initialEpochMs - Date.now();
  return {
    getEpochMs: () => Date.now() + offsetMs,
    setEpochMs(epochMs) {
      offsetMs = epochMs - Date.now();
    },
  };
}
