import type { TimerState } from '../../src/domain/focus/timerState';

/** A 25-minute focus phase that ends at `endsAt`, by default at 10:25 on 17 March 2027. */
export function buildRunningTimer(overrides: Partial<TimerState> = {}): TimerState {
  const endsAt = overrides.endsAt ?? '2027-03-17T10:25:00.000Z';
  return {
    status: 'running',
    phase: 'focus',
    intervalIndex: 0,
    taskId: null,
    plannedMin: 25,
    startedAt: new Date(Date.parse(endsAt) - 25 * 60_000).toISOString(),
    endsAt,
    remainingSec: 1500,
    scheduledNotificationId: `timer:${endsAt}`,
    ...overrides,
  };
}

/** The default phase of `buildRunningTimer`, paused with 15 minutes left. */
export function buildPausedTimer(overrides: Partial<TimerState> = {}): TimerState {
  return {
    ...buildRunningTimer(),
    status: 'paused',
    endsAt: null,
    remainingSec: 900,
    scheduledNotificationId: null,
    ...overrides,
  };
}
