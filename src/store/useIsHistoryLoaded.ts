import { useEffect } from 'react';

import type { IsoMonth } from '../domain/dates/calendar';
import { listUnloadedSegments } from '../storage/manifest';
import { loadHistory } from './actions/historyActions';
import { useAppContext, useAppState } from './hooks';

/** Loads the history from `startMonth` on, and returns true once it is in the store. */
export function useIsHistoryLoaded(startMonth: IsoMonth): boolean {
  const context = useAppContext();
  const isLoaded = useAppState(
    (state) => listUnloadedSegments(state.manifest, startMonth).length === 0,
  );

  useEffect(() => {
    if (!isLoaded) void loadHistory(context, startMonth);
  }, [context, isLoaded, startMonth]);

  return isLoaded;
}
