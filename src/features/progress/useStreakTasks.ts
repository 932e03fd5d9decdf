import { useDeferredValue, useMemo } from 'react';

import { toIsoMonth } from '../../domain/dates/calendar';
import type { RepeatingTask } from '../../domain/tasks/task';
import { groupRepeatingTasks } from '../../domain/tasks/taskGroups';
import { ALL_MONTHS } from '../../store/actions/historyActions';
import { useIsHistoryLoaded } from '../../store/useIsHistoryLoaded';
import { useVisibleState } from './useVisibleState';

interface StreakTasks {
  /** Active tasks, then paused ones. */
  tasks: RepeatingTask[];
  /** True until the whole history is loaded and the charts have rendered. */
  isLoading: boolean;
}

export function useStreakTasks(): StreakTasks {
  const allTasks = useVisibleState((state) => state.data.tasks);
  const currentMonth = useVisibleState((state) => toIsoMonth(state.now.date));
  const tasks = useMemo(() => {
    const { active, paused } = groupRepeatingTasks(allTasks);
    return [...active, ...paused];
  }, [allTasks]);

  const hasTasks = tasks.length > 0;
  const isLoaded = useIsHistoryLoaded(hasTasks ? ALL_MONTHS : currentMonth);
  // Counting streaks reads every month, so it waits for a render after the charts' first one.
  const hasRendered = useDeferredValue(true, false);
  return { tasks, isLoading: hasTasks && !(isLoaded && hasRendered) };
}
