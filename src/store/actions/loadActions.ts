import { countOrphanedMarks } from '../../domain/history/orphans';
import { loadDeviceState } from '../../storage/deviceState';
import { DocumentError } from '../../storage/documentError';
import { loadData, type StoredData } from '../../storage/loadData';
import { getFirstRecentMonth, listUnloadedSegments } from '../../storage/manifest';
import { exportRawValues } from '../../storage/rawExport';
import { findLastGoodCopy } from '../../storage/recoveryCopies';
import type { StorageContext } from '../../storage/storageContext';
import { type AppContext, refreshNow } from '../appContext';
import type { LoadFailure } from '../appState';
import { readSegments } from './historyActions';

/** Makes `stored`, which equals the content of storage, the app's data. Call inside a storage job. */
export async function activateData(
  context: AppContext,
  storage: StorageContext,
  stored: StoredData,
): Promise<void> {
  // A recent month is in a segment only if the clock has moved back since it was archived.
  const firstRecentMonth = getFirstRecentMonth(refreshNow(context).date);
  const recentSegments = listUnloadedSegments(stored.manifest, firstRecentMonth);
  const merge = await readSegments(context, storage, recentSegments);
  const { data, manifest } = merge(stored);
  context.store.setState({
    loadStatus: 'ready',
    loadFailure: null,
    data,
    savedData: data,
    manifest,
    hasSaveFailed: false,
    orphanedMarkCount: countOrphanedMarks(data),
    deletedTask: null,
  });
}

async function describeFailure(storage: StorageContext, error: unknown): Promise<LoadFailure> {
  const isNewerVersion = error instanceof DocumentError && error.code === 'newerVersion';
  // A copy must never replace data of a newer version.
  const lastGoodCopy = isNewerVersion ? null : await findLastGoodCopy(storage).catch(() => null);
  return { isNewerVersion, lastGoodCopy };
}

/** Loads the stored data at launch, or again after a failure. Writes nothing. */
export function loadStoredData(context: AppContext): Promise<void> {
  const { services, store } = context;
  return context.runStorageJob(async (storage) => {
    // A repeated "Try again" must not discard changes made since the first one succeeded.
    if (store.getState().loadStatus === 'ready') return;
    try {
      store.setState({ deviceState: await loadDeviceState(storage.keyValueStore) });
      await activateData(context, storage, await loadData(storage));
    } catch (error) {
      services.logger.logError('Loading the document failed.', error);
      store.setState({ loadStatus: 'failed', loadFailure: await describeFailure(storage, error) });
    }
  });
}

/** Offers the stored values as a file, whether or not they can be parsed. */
export async function saveRawDataFile(context: AppContext): Promise<void> {
  const text = await context.runStorageJob(({ keyValueStore }) => exportRawValues(keyValueStore));
  const fileName = `dayrung-raw-data-${refreshNow(context).date}.json`;
  await context.services.fileExchange.saveFile(fileName, text);
}
