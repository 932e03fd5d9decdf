import type { IsoInstant } from '../dates/zonedTime';
import type { Settings } from '../settings/settings';

export const TIMER_PHASES = ['focus', 'short', 'long'] as const;
export const TIMER_STATUSES = ['idle', 'running', 'paused'] as const;

export type TimerPhase = (typeof TIMER_PHASES)[number];

/** An `idle` timer waits for Start between two phases. */
export interface TimerState {
  status: (typeof TIMER_STATUSES)[number];
  phase: TimerPhase;
  /** Zero-based index of the focus interval; a break keeps the index of the interval before it. */
  intervalIndex: number;
  taskId: string | null;
  plannedMin: number;
  /** Null while `idle`. */
  startedAt: IsoInstant | null;
  /** Set only while `running`. */
  endsAt: IsoInstant | null;
  /** Applies while `idle` or `paused`; a running timer is computed from `endsAt`. */
  remainingSec: number;
  scheduledNotificationId: string | null;
  /** While `idle`, the previous phase if it ran to its end; absent after Skip. */
  finishedPhase?: TimerPhase;
}

export function getPhaseLengthMin(phase: TimerPhase, settings: Settings): number {
  const { focusMin, shortBreakMin, longBreakMin } = settings;
  return { focus: focusMin, short: shortBreakMin, long: longBreakMin }[phase];
}
