import { MS_PER_SECOND } from '../dates/calendar';
import { toIsoInstant, toLocalDate, type ZonedNow } from '../dates/zonedTime';
import { addRecords, type History } from '../history/history';
import type { FocusSession } from '../history/records';
import type { PlannerData } from '../plannerData';
import type { TimerState } from './timerState';
import {
  advancePhase,
  createTimer,
  getElapsedSec,
  getEndMs,
  getPlannedSec,
  pausePhase,
  repairTimer,
  runPhase,
} from './timerTransitions';

/** A shorter session is not saved. */
export const MIN_SESSION_SEC = 60;

/** True if the timer's task has focus time that is long enough to save and is not saved yet. */
export function hasPartialTaskSession(timer: TimerState, epochMs: number): boolean {
  const isTaskFocus = timer.phase === 'focus' && timer.taskId !== null;
  return isTaskFocus && getElapsedSec(timer, epochMs) >= MIN_SESSION_SEC;
}

function createSession(timer: TimerState, endMs: number, timeZone: string): FocusSession {
  const actualSec = getElapsedSec(timer, endMs);
  // `startedAt` is null in a restored timer, and too late if the clock has moved backwards.
  const storedStartMs = timer.startedAt === null ? Infinity : Date.parse(timer.startedAt);
  const startedAt = toIsoInstant(Math.min(storedStartMs, endMs - actualSec * MS_PER_SECOND));
  return {
    id: `${timer.phase}:${startedAt}`,
    taskId: timer.taskId,
    phase: timer.phase,
    plannedMin: timer.plannedMin,
    actualSec,
    date: toLocalDate(startedAt, timeZone),
    startedAt,
    endedAt: toIsoInstant(endMs),
    completed: actualSec === getPlannedSec(timer),
  };
}

/** Returns the history with the elapsed part of the current phase, if that is long enough. */
function saveSession(
  { history, timerState }: PlannerData,
  { epochMs, timeZone }: Pick<ZonedNow, 'epochMs' | 'timeZone'>,
): History {
  if (timerState === null || getElapsedSec(timerState, epochMs) < MIN_SESSION_SEC) return history;
  return addRecords(history, { focusSessions: [createSession(timerState, epochMs, timeZone)] });
}

/**
 * Brings the timer up to `now`: a phase whose `endsAt` has passed is saved, and the next one waits.
 * Returns `data` itself if nothing changes. Every other function here requires settled data.
 */
export function settleTimer(data: PlannerData, now: ZonedNow): PlannerData {
  const timer = data.timerState;
  if (timer === null) return data;
  const endMs = getEndMs(timer);
  if (endMs === null || endMs > now.epochMs) {
    const timerState = repairTimer(timer, now.epochMs);
    return timerState === timer ? data : { ...data, timerState };
  }
  return {
    ...data,
    history: saveSession(data, { epochMs: endMs, timeZone: now.timeZone }),
    timerState: { ...advancePhase(timer, data.settings), finishedPhase: timer.phase },
  };
}

/** Starts or resumes the current phase. Without a timer, starts a cycle that is linked to `taskId`. */
export function runTimer(data: PlannerData, taskId: string | null, now: ZonedNow): PlannerData {
  const timer = data.timerState ?? createTimer(data.settings, taskId);
  return { ...data, timerState: runPhase(timer, data.settings, now.epochMs) };
}

export function pauseTimer(data: PlannerData, now: ZonedNow): PlannerData {
  if (data.timerState === null) return data;
  return { ...data, timerState: pausePhase(data.timerState, now.epochMs) };
}

export function skipPhase(data: PlannerData, now: ZonedNow): PlannerData {
  if (data.timerState === null) return data;
  const timerState = advancePhase(data.timerState, data.settings);
  return { ...data, history: saveSession(data, now), timerState };
}

export function stopTimer(
  data: PlannerData,
  shouldKeepSession: boolean,
  now: ZonedNow,
): PlannerData {
  const history = shouldKeepSession ? saveSession(data, now) : data.history;
  return { ...data, history, timerState: null };
}

/** Ends the current phase and runs a focus phase for `taskId`. The cycle keeps its interval count. */
export function switchTask(
  data: PlannerData,
  taskId: string,
  shouldKeepSession: boolean,
  now: ZonedNow,
): PlannerData {
  const { settings } = data;
  const timer = data.timerState ?? createTimer(settings, taskId);
  const { intervalIndex } = timer.phase === 'focus' ? timer : advancePhase(timer, settings);
  const focusTimer = createTimer(settings, taskId, 'focus', intervalIndex);
  return {
    ...stopTimer(data, shouldKeepSession, now),
    timerState: runPhase(focusTimer, settings, now.epochMs),
  };
}

/** Links the timer, including the elapsed part of its phase, to `taskId`. */
export function linkTask(data: PlannerData, taskId: string | null): PlannerData {
  return data.timerState === null ? data : { ...data, timerState: { ...data.timerState, taskId } };
}
