import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { type IsoDate, toIsoMonth } from '../../domain/dates/calendar';
import {
  calculateProgress,
  getRangeStartDate,
  type ProgressRange,
  type ProgressReport,
  sliceHistory,
} from '../../domain/progress/progressReport';
import { useIsHistoryLoaded } from '../../store/useIsHistoryLoaded';
import { useVisibleState } from './useVisibleState';

/** Returns null while the months of `range` load. Older months neither load nor affect the result. */
export function useProgressReport(
  range: ProgressRange,
  today: IsoDate,
  weekStart: number,
): ProgressReport | null {
  const startMonth = toIsoMonth(getRangeStartDate(range, today, weekStart));
  const isLoaded = useIsHistoryLoaded(startMonth);
  const tasks = useVisibleState((state) => state.data.tasks);
  const history = useVisibleState(
    useShallow((state) => sliceHistory(state.data.history, startMonth)),
  );

  return useMemo(
    () => (isLoaded ? calculateProgress({ tasks, history }, range, today, weekStart) : null),
    [history, isLoaded, range, tasks, today, weekStart],
  );
}
