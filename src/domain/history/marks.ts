import { type IsoDate, toIsoMonth } from '../dates/calendar';
import { memoizeByReference } from '../memoizeByReference';
import { addRecords, type History, type HistoryRecords, updateMonth } from './history';
import { type Completion, isSameOccurrence, type OccurrenceKey, type Skip } from './records';

/** What the user entered for one occurrence of a repeating task. */
export type Mark = 'done' | 'skipped';

type MarksByTaskId = Map<string, Map<IsoDate, Mark>>;

const indexMarks = memoizeByReference((records: HistoryRecords): MarksByTaskId => {
  const marksByTaskId: MarksByTaskId = new Map();
  function addMark({ taskId, date }: OccurrenceKey, mark: Mark): void {
    const marks = marksByTaskId.get(taskId) ?? new Map<IsoDate, Mark>();
    marksByTaskId.set(taskId, marks.set(date, mark));
  }
  // Completions come last: if imported data has both marks for a date, the completion applies.
  for (const skip of records.skips) addMark(skip, 'skipped');
  for (const completion of records.completions) addMark(completion, 'done');
  return marksByTaskId;
});

export function getTaskMarks(
  records: HistoryRecords,
  taskId: string,
): ReadonlyMap<IsoDate, Mark> | undefined {
  return indexMarks(records).get(taskId);
}

export function getMark(history: History, taskId: string, date: IsoDate): Mark | undefined {
  const records = history[toIsoMonth(date)];
  return records && getTaskMarks(records, taskId)?.get(date);
}

export function hasMarks(history: History, taskId: string): boolean {
  return Object.values(history).some((records) => getTaskMarks(records, taskId) !== undefined);
}

export function clearMark(history: History, occurrence: OccurrenceKey): History {
  if (getMark(history, occurrence.taskId, occurrence.date) === undefined) return history;
  return updateMonth(history, toIsoMonth(occurrence.date), (records) => ({
    ...records,
    completions: records.completions.filter((record) => !isSameOccurrence(record, occurrence)),
    skips: records.skips.filter((record) => !isSameOccurrence(record, occurrence)),
  }));
}

/** Replaces a skip of the same occurrence. An existing completion is kept. */
export function addCompletion(history: History, completion: Completion): History {
  if (getMark(history, completion.taskId, completion.date) === 'done') return history;
  return addRecords(clearMark(history, completion), { completions: [completion] });
}

/** Replaces a completion of the same occurrence. */
export function addSkip(history: History, skip: Skip): History {
  return addRecords(clearMark(history, skip), { skips: [skip] });
}
