import { shallow } from 'zustand/vanilla/shallow';

import { listMonthRecords } from '../domain/history/history';
import { getFirstRecentMonth, listUnreadableMonths } from '../storage/manifest';
import { countListItems } from '../storage/recordLists';
import type { AppState } from './appState';

export function selectUnreadableRecordCount({ manifest, orphanedMarkCount }: AppState): number {
  return countListItems(manifest.invalidRecords) + orphanedMarkCount;
}

/** Counts the records and months that could not be read. */
export function selectDamageCount(state: AppState): number {
  return selectUnreadableRecordCount(state) + listUnreadableMonths(state.manifest).length;
}

/** Includes the to-dos of segments that are not loaded yet. */
export function selectCompletedTodoCount({ data, manifest }: AppState): number {
  const loadedCounts = listMonthRecords(data.history).map(
    (records) => records.completedTodos.length,
  );
  const unloadedCounts = manifest.segments
    .filter((segment) => segment.status === 'unloaded')
    .map((segment) => segment.completedTodoCount);
  return [...loadedCounts, ...unloadedCounts].reduce((total, count) => total + count, 0);
}

/** True until the user has created anything, and again after "Delete all data". */
export function selectHasNoTasks(state: AppState): boolean {
  return state.data.tasks.length === 0 && selectCompletedTodoCount(state) === 0;
}

/** True if the plan of today or a later date may differ. Loading old history does not change it. */
export function hasUpcomingPlanChanged(state: AppState, previous: AppState): boolean {
  const { data, now } = state;
  const firstRecentMonth = getFirstRecentMonth(now.date);
  return (
    now.date !== previous.now.date ||
    now.timeZone !== previous.now.timeZone ||
    data.tasks !== previous.data.tasks ||
    data.settings !== previous.data.settings ||
    (data.history !== previous.data.history &&
      !shallow(
        listMonthRecords(data.history, firstRecentMonth),
        listMonthRecords(previous.data.history, firstRecentMonth),
      ))
  );
}
