import { useEffect } from 'react';

import type { IsoMonth } from '../domain/dates/calendar';
import { listUnloadedSegments } from '../storage/manifest';
import { loadHistory } from './actions/historyActions';
import { useAppContext, useAppState } from './hooks';

/** Loads the history from `startMonth` on (none if null). Returns true once it is in the store. */
export function useIsHistoryLoaded(startMonth: IsoMonth | null): boolean {
  const context = useAppContext();
  const isLoaded = useAppState(
    (state) => startMonth === null || listUnloadedSegments(state.manifest, startMonth).length === 0,
  );

  useEffect(() => {
    if (startMonth !== null && !isLoaded) void loadHistory(context, startMonth);
  }, [context, isLoaded, startMonth]);

  return isLoaded;
}
