import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { MS_PER_SECOND } from '../../domain/dates/calendar';
import type { TimerState } from '../../domain/focus/timerState';
import { getEndMs, getPlannedSec, getRemainingSec } from '../../domain/focus/timerTransitions';
import type { Clock } from '../../services/clock';
import { useAppContext, useAppState } from '../../store/hooks';

interface Countdown {
  remainingSec: number;
  /** From 0 to 1. It falls during focus and rises during a break. */
  ringProgress: number;
}

/** Calls `listener` at each whole second before `endMs`. Returns a function that stops it. */
function subscribeToSeconds(clock: Clock, endMs: number, listener: () => void): () => void {
  let tickTimeout: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    const remainingMs = endMs - clock.getEpochMs();
    if (remainingMs <= 0) return;
    tickTimeout = setTimeout(handleTick, remainingMs % MS_PER_SECOND || MS_PER_SECOND);
  }

  function handleTick(): void {
    scheduleTick();
    listener();
  }

  scheduleTick();
  return () => clearTimeout(tickTimeout);
}

/** Re-renders the caller each second, but only while `timer` runs and its screen is visible. */
export function useCountdown(timer: TimerState): Countdown {
  const { clock } = useAppContext().services;
  const isScreenFocused = useIsFocused();
  const isForeground = useAppState((state) => state.isForeground);
  const endMs = isScreenFocused && isForeground ? getEndMs(timer) : null;

  const subscribe = useCallback(
    (listener: () => void) =>
      endMs === null ? () => undefined : subscribeToSeconds(clock, endMs, listener),
    [clock, endMs],
  );
  const remainingSec = useSyncExternalStore(subscribe, () =>
    getRemainingSec(timer, clock.getEpochMs()),
  );

  const remainingFraction = remainingSec / getPlannedSec(timer);
  const ringProgress = timer.phase === 'focus' ? remainingFraction : 1 - remainingFraction;
  return { remainingSec, ringProgress };
}
