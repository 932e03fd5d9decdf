import type { IsoDate, IsoMonth } from '../domain/dates/calendar';
import type { HistoryRecords } from '../domain/history/history';
import { createEmptyData } from '../domain/plannerData';
import { toDocument } from './document';
import type { StoredData } from './loadData';
import { getFirstRecentMonth, type Manifest, type Segment, toReferences } from './manifest';
import { toRecordLists } from './recordLists';
import { writeJson } from './splitValue';
import type { StorageContext } from './storageContext';
import { MAIN_KEY, SEGMENT_KEY_PREFIX } from './storageKeys';

export interface SaveResult {
  manifest: Manifest;
  /** True if the save may have left keys that nothing lists any more. */
  needsCleanup: boolean;
}

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

type MonthEntry = [IsoMonth, HistoryRecords];

/** Lists the segments that a save keeps: those not in memory, and those that are unchanged. */
function listCurrentSegments({ data, manifest }: StoredData): Segment[] {
  return manifest.segments.filter(
    ({ status, month, savedRecords }) =>
      status !== 'loaded' || (savedRecords !== undefined && savedRecords === data.history[month]),
  );
}

/** Lists the months in memory that no segment holds in their current state. */
function listUnarchivedMonths({ data, manifest }: StoredData): MonthEntry[] {
  const savedMonths = new Set(manifest.segments.map((segment) => segment.savedRecords));
  return Object.entries(data.history).filter(([, records]) => !savedMonths.has(records));
}

export function listMonthsToArchive(stored: StoredData, today: IsoDate): MonthEntry[] {
  const firstRecentMonth = getFirstRecentMonth(today);
  return listUnarchivedMonths(stored).filter(([month]) => month < firstRecentMonth);
}

async function writeSegment(
  context: StorageContext,
  month: IsoMonth,
  records: HistoryRecords,
): Promise<Segment> {
  const key = `${SEGMENT_KEY_PREFIX}${month}:${context.createId()}`;
  await writeJson(context, key, toRecordLists([], records));
  const completedTodoCount = records.completedTodos.length;
  return { key, month, completedTodoCount, status: 'loaded', savedRecords: records };
}

export async function writeEmptyDocument(context: StorageContext): Promise<void> {
  await writeJson(context, MAIN_KEY, toDocument(createEmptyData(context.regionalSettings)));
}

/**
 * Writes changed old months to new segments, then the main key. An interruption before that last
 * write leaves the previous state consistent.
 */
export async function saveData(
  context: StorageContext,
  stored: StoredData,
  today: IsoDate,
  onProgress?: ProgressListener,
): Promise<SaveResult> {
  const { data, manifest: previousManifest } = stored;
  const monthsToArchive = listMonthsToArchive(stored, today);
  const segments = listCurrentSegments(stored);
  const hasObsoleteSegment = segments.length < previousManifest.segments.length;

  // A segment without a main key is a failed read, so an interruption must not leave that state.
  if (monthsToArchive.length > 0 && !previousManifest.hasMainKey) await writeEmptyDocument(context);
  for (const [index, [month, records]] of monthsToArchive.entries()) {
    segments.push(await writeSegment(context, month, records));
    onProgress?.((index + 1) / monthsToArchive.length);
  }

  const manifest = { ...previousManifest, segments, hasMainKey: true };
  const history = Object.fromEntries(listUnarchivedMonths({ data, manifest }));
  const partKeys = await writeJson(context, MAIN_KEY, {
    ...toDocument({ ...data, history }, manifest.invalidRecords),
    ...toReferences(manifest),
  });
  return {
    manifest: { ...manifest, partKeys },
    needsCleanup: hasObsoleteSegment || previousManifest.partKeys.length > 0,
  };
}
