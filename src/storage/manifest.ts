import * as v from 'valibot';

import { addMonths, type IsoDate, type IsoMonth, toIsoMonth } from '../domain/dates/calendar';
import type { IsoInstant } from '../domain/dates/zonedTime';
import type { HistoryRecords } from '../domain/history/history';
import { DocumentError } from './documentError';
import { createEmptyLists, type RecordLists } from './recordLists';
import { countSchema, instantSchema } from './schema/primitives';

/** One stored month of history. Its value is never overwritten. */
export interface Segment {
  key: string;
  month: IsoMonth;
  /** Lets the To-Do list count completed to-dos without loading the segment. */
  completedTodoCount: number;
  status: 'unloaded' | 'unreadable' | 'loaded';
  /** The in-memory month that equals the stored value. A save compares it by reference. */
  savedRecords?: HistoryRecords;
}

export interface RecoveryCopy {
  key: string;
  copiedAt: IsoInstant;
}

/** What storage holds beside the in-memory data. */
export interface Manifest {
  /** A month has several segments only if an earlier one could not be read or was not loaded. */
  segments: Segment[];
  /** The data that the last restore replaced. */
  replacedCopy: RecoveryCopy | null;
  invalidRecords: RecordLists;
  hasMainKey: boolean;
  /** The keys that the main key's value is split across. */
  partKeys: string[];
}

/** An invalid segment entry fails the load, because a save without it would lose its month. */
const referencesSchema = v.object({
  segments: v.optional(
    v.array(
      v.object({
        key: v.string(),
        month: v.pipe(v.string(), v.regex(/^\d{4}-\d\d$/)),
        completedTodoCount: v.fallback(countSchema, 0),
      }),
    ),
    () => [],
  ),
  replacedCopy: v.fallback(
    v.nullable(v.object({ key: v.string(), copiedAt: instantSchema })),
    null,
  ),
});

/** The fields that the main key has in addition to the document: the other keys that it uses. */
export type References = v.InferOutput<typeof referencesSchema>;

export function createEmptyManifest(): Manifest {
  return {
    segments: [],
    replacedCopy: null,
    invalidRecords: createEmptyLists(),
    hasMainKey: false,
    partKeys: [],
  };
}

export function parseReferences(json: unknown): References {
  const result = v.safeParse(referencesSchema, json);
  if (result.success) return result.output;
  throw new DocumentError('notDocument', 'The segments field is invalid.');
}

export function toReferences({ segments, replacedCopy }: Manifest): References {
  return {
    segments: segments.map(({ key, month, completedTodoCount }) => ({
      key,
      month,
      completedTodoCount,
    })),
    replacedCopy,
  };
}

/** Returns the oldest month that stays under the main key: the previous one. */
export function getFirstRecentMonth(today: IsoDate): IsoMonth {
  return addMonths(toIsoMonth(today), -1);
}

/** Lists the unloaded segments of `startMonth` and later, newest first. */
export function listUnloadedSegments({ segments }: Manifest, startMonth: IsoMonth): Segment[] {
  return segments
    .filter(({ status, month }) => status === 'unloaded' && month >= startMonth)
    .sort((first, second) => (first.month < second.month ? 1 : -1));
}

export function listUnreadableSegments({ segments }: Manifest): Segment[] {
  return segments.filter(({ status }) => status === 'unreadable');
}

export function listUnreadableMonths(manifest: Manifest): IsoMonth[] {
  return [...new Set(listUnreadableSegments(manifest).map(({ month }) => month))].sort();
}
