import type { TimerState } from '../src/domain/focus/timerState';

/** A 25-minute focus phase that runs from 10:00 to 10:25 on 17 March 2027. */
export function buildRunningTimer(overrides: Partial<TimerState> = {}): TimerState {
  const endsAt = overrides.endsAt ?? '2027-03-17T10:25:00.000Z';
  return {
    status: 'running',
    phase: 'focus',
    intervalIndex: 0,
    taskId: null,
    plannedMin: 25,
    startedAt: '2027-03-17T10:00:00.000Z',
    endsAt,
    remainingSec: 1500,
    scheduledNotificationId: `timer:${endsAt}`,
    ...overrides,
  };
}

/** The same phase, paused with 15 minutes left. */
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
