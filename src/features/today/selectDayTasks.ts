import type { IsoDate } from '../../domain/dates/calendar';
import { memoizeByReference } from '../../domain/memoizeByReference';
import type { PlannerData } from '../../domain/plannerData';
import { listDayTasks } from '../../domain/tasks/dayPlan';
import type { Task } from '../../domain/tasks/task';
import type { AppState } from '../../store/appState';

const getCache = memoizeByReference<PlannerData, Map<string, Task[]>>(() => new Map());

/** Selectors run on every state update, so the sorted list is computed once per data change. */
export function selectDayTasks(
  { data, now }: Pick<AppState, 'data' | 'now'>,
  date: IsoDate,
): Task[] {
  const cache = getCache(data);
  const cacheKey = `${date} ${now.date} ${now.timeZone}`;
  const tasks = cache.get(cacheKey) ?? listDayTasks(data, date, now);
  cache.set(cacheKey, tasks);
  return tasks;
}
