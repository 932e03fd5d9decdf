import { type IsoMonth, toIsoMonth } from '../dates/calendar';
import type { CompletedTodo } from '../tasks/task';
import { type Completion, type FocusSession, type Skip, toOccurrenceId } from './records';

/** As a `startMonth`, selects the whole history: it sorts before every month. */
export const ALL_MONTHS: IsoMonth = '';

export interface HistoryRecords {
  completions: Completion[];
  skips: Skip[];
  focusSessions: FocusSession[];
  completedTodos: CompletedTodo[];
}

/**
 * History by month, so that the cost of a change does not depend on the length of the history.
 * A month is absent if it has no records or has not been loaded yet.
 */
export type History = Record<IsoMonth, HistoryRecords>;

function createEmptyRecords(): HistoryRecords {
  return { completions: [], skips: [], focusSessions: [], completedTodos: [] };
}

export function countRecords(records: HistoryRecords): number {
  const { completions, skips, focusSessions, completedTodos } = records;
  return completions.length + skips.length + focusSessions.length + completedTodos.length;
}

/** The later of the two dates, so that all to-dos of a date are in its month or a later one. */
export function getTodoMonth({ date, completedAt }: CompletedTodo): IsoMonth {
  return toIsoMonth(date !== null && date > completedAt ? date : completedAt);
}

/** Returns the records of `startMonth` and every later month, oldest first. */
export function listMonthRecords(history: History, startMonth = ALL_MONTHS): HistoryRecords[] {
  return Object.keys(history)
    .filter((month) => month >= startMonth)
    .sort()
    .flatMap((month) => history[month] ?? []);
}

export function concatRecords(recordsList: HistoryRecords[]): HistoryRecords {
  return {
    completions: recordsList.flatMap((records) => records.completions),
    skips: recordsList.flatMap((records) => records.skips),
    focusSessions: recordsList.flatMap((records) => records.focusSessions),
    completedTodos: recordsList.flatMap((records) => records.completedTodos),
  };
}

/** Applies `update` to one month. A month that becomes empty is removed. */
export function updateMonth(
  history: History,
  month: IsoMonth,
  update: (records: HistoryRecords) => HistoryRecords,
): History {
  const records = update(history[month] ?? createEmptyRecords());
  const updatedHistory = { ...history, [month]: records };
  if (countRecords(records) === 0) delete updatedHistory[month];
  return updatedHistory;
}

function groupByMonth(records: Partial<HistoryRecords>): History {
  const history: History = {};
  const getRecords = (month: IsoMonth): HistoryRecords => (history[month] ??= createEmptyRecords());
  for (const completion of records.completions ?? []) {
    getRecords(toIsoMonth(completion.date)).completions.push(completion);
  }
  for (const skip of records.skips ?? []) {
    getRecords(toIsoMonth(skip.date)).skips.push(skip);
  }
  for (const session of records.focusSessions ?? []) {
    getRecords(toIsoMonth(session.date)).focusSessions.push(session);
  }
  for (const todo of records.completedTodos ?? []) {
    getRecords(getTodoMonth(todo)).completedTodos.push(todo);
  }
  return history;
}

function appendUnique<Item>(
  items: Item[],
  additions: Item[],
  getId: (item: Item) => string,
): Item[] {
  if (additions.length === 0) return items;
  const ids = new Set(items.map(getId));
  const mergedItems = [...items];
  for (const addition of additions) {
    const id = getId(addition);
    if (ids.has(id)) continue;
    ids.add(id);
    mergedItems.push(addition);
  }
  return mergedItems;
}

/** Adds `records` to their months. A record that `history` already has is ignored. */
export function addRecords(history: History, records: Partial<HistoryRecords>): History {
  const mergedHistory = { ...history };
  for (const [month, added] of Object.entries(groupByMonth(records))) {
    const current = history[month] ?? createEmptyRecords();
    mergedHistory[month] = {
      completions: appendUnique(current.completions, added.completions, toOccurrenceId),
      skips: appendUnique(current.skips, added.skips, toOccurrenceId),
      focusSessions: appendUnique(current.focusSessions, added.focusSessions, ({ id }) => id),
      completedTodos: appendUnique(current.completedTodos, added.completedTodos, ({ id }) => id),
    };
  }
  return mergedHistory;
}

/** Applies `update` to each month that `isAffected` selects. Other months keep their identity. */
export function updateAffectedMonths(
  history: History,
  isAffected: (records: HistoryRecords) => boolean,
  update: (records: HistoryRecords) => HistoryRecords,
): History {
  return Object.entries(history)
    .filter(([, records]) => isAffected(records))
    .reduce((updatedHistory, [month]) => updateMonth(updatedHistory, month, update), history);
}
