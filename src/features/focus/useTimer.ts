import { useMemo } from 'react';

import type { TimerState } from '../../domain/focus/timerState';
import { applyPhaseLength } from '../../domain/focus/timerTransitions';
import { useAppState } from '../../store/hooks';

/** Returns the stored timer. An idle phase has the length that it would start with now. */
export function useTimer(): TimerState | null {
  const timer = useAppState((state) => state.data.timerState);
  const settings = useAppState((state) => state.data.settings);
  return useMemo(() => timer && applyPhaseLength(timer, settings), [timer, settings]);
}
