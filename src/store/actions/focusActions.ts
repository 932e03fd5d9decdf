import type { ZonedNow } from '../../domain/dates/zonedTime';
import {
  linkTask,
  pauseTimer,
  runTimer,
  settleTimer,
  skipPhase,
  stopTimer,
  switchTask,
} from '../../domain/focus/timerChanges';
import type { TimerPhase } from '../../domain/focus/timerState';
import type { PlannerData } from '../../domain/plannerData';
import { type AppContext, updateData } from '../appContext';

/** Settles the timer first, because a press can arrive between `endsAt` and its timeout. */
function updateTimer(
  context: AppContext,
  update: (data: PlannerData, now: ZonedNow) => PlannerData,
): void {
  updateData(context, (data, now) => update(settleTimer(data, now), now));
}

export function settleFocusTimer(context: AppContext): void {
  updateData(context, settleTimer);
}

/** Starts or resumes the timer. `taskId` applies only if no timer exists yet. */
export function runFocusTimer(context: AppContext, taskId: string | null): void {
  updateTimer(context, (data, now) => runTimer(data, taskId, now));
}

export function pauseFocusTimer(context: AppContext): void {
  updateTimer(context, pauseTimer);
}

/** `phase` is the phase that the screen displayed. If it has just ended, nothing is skipped. */
export function skipFocusPhase(context: AppContext, phase: TimerPhase): void {
  updateTimer(context, (data, now) =>
    data.timerState?.phase === phase ? skipPhase(data, now) : data,
  );
}

export function stopFocusTimer(context: AppContext, shouldKeepSession: boolean): void {
  updateTimer(context, (data, now) => stopTimer(data, shouldKeepSession, now));
}

/** Runs a focus phase for `taskId` in place of the current phase, if there is one. */
export function startTaskFocus(
  context: AppContext,
  taskId: string,
  shouldKeepSession: boolean,
): void {
  updateTimer(context, (data, now) => switchTask(data, taskId, shouldKeepSession, now));
}

export function linkFocusTask(context: AppContext, taskId: string | null): void {
  updateTimer(context, (data) => linkTask(data, taskId));
}
