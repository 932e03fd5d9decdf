import { useDeferredValue, useEffect, useMemo } from 'react';

import { ALL_MONTHS } from '../../domain/history/history';
import type { RepeatingTask } from '../../domain/tasks/task';
import { groupRepeatingTasks } from '../../domain/tasks/taskGroups';
import { listUnloadedSegments } from '../../storage/manifest';
import { loadHistory } from '../../store/actions/historyActions';
import { useAppContext } from '../../store/hooks';
import { useVisibleState } from './useVisibleState';

/** Parsing segments occupies the JavaScript thread, so the charts get time to lay out and draw. */
const HISTORY_LOAD_DELAY_MS = 300;

interface StreakTasks {
  /** Active tasks, then paused ones. */
  tasks: RepeatingTask[];
  /** True until the whole history is loaded and the charts have rendered. */
  isLoading: boolean;
}

export function useStreakTasks(): StreakTasks {
  const context = useAppContext();
  const allTasks = useVisibleState((state) => state.data.tasks);
  const tasks = useMemo(() => {
    const { active, paused } = groupRepeatingTasks(allTasks);
    return [...active, ...paused];
  }, [allTasks]);

  const hasTasks = tasks.length > 0;
  const needsHistory = useVisibleState(
    ({ manifest }) => hasTasks && listUnloadedSegments(manifest, ALL_MONTHS).length > 0,
  );
  useEffect(() => {
    if (!needsHistory) return;
    const loadTimeout = setTimeout(() => void loadHistory(context), HISTORY_LOAD_DELAY_MS);
    return () => clearTimeout(loadTimeout);
  }, [context, needsHistory]);

  // Counting streaks reads every month, so it never shares the charts' first render.
  const hasRendered = useDeferredValue(true, false);
  return { tasks, isLoading: needsHistory || (hasTasks && !hasRendered) };
}
