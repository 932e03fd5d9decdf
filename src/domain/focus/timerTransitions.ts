import { MS_PER_SECOND } from '../dates/calendar';
import { SECONDS_PER_MINUTE } from '../dates/localTime';
import { toIsoInstant } from '../dates/zonedTime';
import { toPhaseEndId } from '../reminders/notificationId';
import type { Settings } from '../settings/settings';
import { getPhaseLengthMin, type TimerPhase, type TimerState } from './timerState';

/** Returns an idle timer. By default it is at the start of a cycle. */
export function createTimer(
  settings: Settings,
  taskId: string | null,
  phase: TimerPhase = 'focus',
  intervalIndex = 0,
): TimerState {
  const plannedMin = getPhaseLengthMin(phase, settings);
  return {
    status: 'idle',
    phase,
    intervalIndex,
    taskId,
    plannedMin,
    startedAt: null,
    endsAt: null,
    remainingSec: plannedMin * SECONDS_PER_MINUTE,
    scheduledNotificationId: null,
  };
}

export function getPlannedSec(timer: TimerState): number {
  return timer.plannedMin * SECONDS_PER_MINUTE;
}

/** Returns the end of a running timer in epoch milliseconds, and null for any other status. */
export function getEndMs({ status, endsAt }: TimerState): number | null {
  return status === 'running' && endsAt !== null ? Date.parse(endsAt) : null;
}

/** Rounds up, and stays between 0 and the planned length whatever `epochMs` is. */
export function getRemainingSec(timer: TimerState, epochMs: number): number {
  const endMs = getEndMs(timer);
  const remainingSec =
    endMs === null ? timer.remainingSec : Math.ceil((endMs - epochMs) / MS_PER_SECOND);
  return Math.max(0, Math.min(remainingSec, getPlannedSec(timer)));
}

/** Excludes paused time. */
export function getElapsedSec(timer: TimerState, epochMs: number): number {
  return timer.status === 'idle' ? 0 : getPlannedSec(timer) - getRemainingSec(timer, epochMs);
}

export function getNextPhase(timer: TimerState, settings: Settings): TimerPhase {
  if (timer.phase !== 'focus') return 'focus';
  return timer.intervalIndex + 1 >= settings.intervalsBeforeLong ? 'long' : 'short';
}

/** Returns an idle timer for the phase after the phase of `timer`. */
export function advancePhase(timer: TimerState, settings: Settings): TimerState {
  const { intervalIndex } = timer;
  const nextIndex = { focus: intervalIndex, short: intervalIndex + 1, long: 0 }[timer.phase];
  return createTimer(settings, timer.taskId, getNextPhase(timer, settings), nextIndex);
}

/** A phase that has not started takes its length from `settings`; a started phase keeps its own. */
export function applyPhaseLength(timer: TimerState, settings: Settings): TimerState {
  if (timer.status !== 'idle') return timer;
  const { plannedMin, remainingSec } = createTimer(settings, timer.taskId, timer.phase);
  return { ...timer, plannedMin, remainingSec };
}

function runUntil(timer: TimerState, endMs: number): TimerState {
  const endsAt = toIsoInstant(endMs);
  return { ...timer, status: 'running', endsAt, scheduledNotificationId: toPhaseEndId(endsAt) };
}

/** Starts an idle phase or resumes a paused one. */
export function runPhase(timer: TimerState, settings: Settings, epochMs: number): TimerState {
  if (timer.status === 'running') return timer;
  const { taskId, phase, intervalIndex } = timer;
  const startedTimer =
    timer.status === 'idle'
      ? { ...createTimer(settings, taskId, phase, intervalIndex), startedAt: toIsoInstant(epochMs) }
      : timer;
  return runUntil(startedTimer, epochMs + getRemainingSec(startedTimer, epochMs) * MS_PER_SECOND);
}

export function pausePhase(timer: TimerState, epochMs: number): TimerState {
  if (timer.status !== 'running') return timer;
  const remainingSec = getRemainingSec(timer, epochMs);
  return { ...timer, status: 'paused', remainingSec, endsAt: null, scheduledNotificationId: null };
}

/**
 * Limits `endsAt` to the planned length from `epochMs`, which it exceeds after the clock has moved
 * backwards, and sets the notification id that a restored timer may lack.
 */
export function repairTimer(timer: TimerState, epochMs: number): TimerState {
  const endMs = getEndMs(timer);
  if (endMs === null) return timer;
  const latestEndMs = epochMs + getPlannedSec(timer) * MS_PER_SECOND;
  const repairedTimer = runUntil(timer, Math.min(endMs, latestEndMs));
  const isUnchanged = repairedTimer.scheduledNotificationId === timer.scheduledNotificationId;
  return isUnchanged ? timer : repairedTimer;
}
