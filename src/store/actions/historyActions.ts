import { ALL_MONTHS } from '../../domain/history/history';
import type { ProgressReporter } from '../../domain/progressReporter';
import { mergeSegment, readSegment, type StoredData } from '../../storage/loadData';
import {
  listUnloadedSegments,
  listUnreadableSegments,
  type Manifest,
  type Segment,
} from '../../storage/manifest';
import type { ParsedRecords } from '../../storage/recordLists';
import type { StorageContext } from '../../storage/storageContext';
import type { AppContext } from '../appContext';

/** Each batch is one storage job and one state update, so a save waits for one batch at most. */
const SEGMENTS_PER_BATCH = 6;

/** Reads `segments`, and returns a function that merges them. Call inside a storage job. */
export async function readSegments(
  { services }: AppContext,
  storage: StorageContext,
  segments: Segment[],
): Promise<(stored: StoredData) => StoredData> {
  const contents: (ParsedRecords | null)[] = [];
  for (const { key } of segments) {
    try {
      contents.push(await readSegment(storage, key));
    } catch (error) {
      services.logger.logError(`Reading segment ${key} failed.`, error);
      contents.push(null);
    }
  }
  return (stored) =>
    segments.reduce(
      (merged, segment, index) => mergeSegment(merged, segment, contents[index] ?? null),
      stored,
    );
}

/** `selectSegments` runs inside the storage job, because an earlier job may change the manifest. */
function loadSegments(
  context: AppContext,
  selectSegments: (manifest: Manifest) => Segment[],
): Promise<void> {
  const { store } = context;
  return context.runStorageJob(async (storage) => {
    const segments = selectSegments(store.getState().manifest);
    if (segments.length === 0) return;
    const merge = await readSegments(context, storage, segments);
    store.setState((state) => {
      const { data, manifest } = merge(state);
      // Loading is not a change, so it must not cause a save.
      return { data, manifest, savedData: state.data === state.savedData ? data : state.savedData };
    });
  });
}

/** Reads each unreadable segment once more, since its failure may have been transient. */
async function retryUnreadableSegments(context: AppContext): Promise<void> {
  for (const { key } of listUnreadableSegments(context.store.getState().manifest)) {
    await loadSegments(context, (manifest) =>
      listUnreadableSegments(manifest).filter((segment) => segment.key === key),
    );
  }
}

/**
 * Loads the segments of `startMonth` and later, newest first. A failed one is marked unreadable,
 * and every later call retries it.
 */
export async function loadHistory(context: AppContext, startMonth = ALL_MONTHS): Promise<void> {
  const { store } = context;
  await retryUnreadableSegments(context);
  const countUnloaded = (): number =>
    listUnloadedSegments(store.getState().manifest, startMonth).length;
  const segmentCount = countUnloaded();
  if (segmentCount === 0) return;

  while (countUnloaded() > 0) {
    store.setState({ historyLoadProgress: Math.max(0, 1 - countUnloaded() / segmentCount) });
    await loadSegments(context, (manifest) =>
      listUnloadedSegments(manifest, startMonth).slice(0, SEGMENTS_PER_BATCH),
    );
  }
  store.setState({ historyLoadProgress: null });
}

/** Loads the whole history, and passes the progress of that to `reportProgress`. */
export async function loadHistoryWithProgress(
  context: AppContext,
  reportProgress: ProgressReporter,
): Promise<void> {
  const unsubscribe = context.store.subscribe(({ historyLoadProgress }, previous) => {
    const hasAdvanced = historyLoadProgress !== previous.historyLoadProgress;
    if (hasAdvanced && historyLoadProgress !== null) void reportProgress(historyLoadProgress);
  });
  await loadHistory(context).finally(unsubscribe);
  await reportProgress(1);
}
