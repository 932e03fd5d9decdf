import { useMemo } from 'react';

import type { IsoDate } from '../../domain/dates/calendar';
import { countDayCompletions, countTaskCompletions } from '../../domain/tasks/dayPlan';
import type { CompletionCount } from '../../domain/tasks/taskStatus';
import { useAppState } from '../../store/hooks';
import { selectDayTasks } from './selectDayTasks';

/** Counts the rows of `date`. Unlike the charts, today's count includes overdue to-dos. */
export function useDayCount(date: IsoDate): CompletionCount {
  const data = useAppState((state) => state.data);
  const todayTasks = useAppState((state) =>
    date === state.now.date ? selectDayTasks(state, date) : null,
  );
  return useMemo(
    () =>
      todayTasks ? countTaskCompletions(data, todayTasks, date) : countDayCompletions(data, date),
    [data, todayTasks, date],
  );
}
