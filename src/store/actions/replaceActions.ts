import { toIsoInstant } from '../../domain/dates/zonedTime';
import { createEmptyData } from '../../domain/plannerData';
import { removeAllKeys } from '../../storage/cleanup';
import { DEFAULT_DEVICE_STATE } from '../../storage/deviceState';
import type { ParsedDocument } from '../../storage/document';
import { loadCopy, type StoredData } from '../../storage/loadData';
import { createEmptyManifest, type RecoveryCopy } from '../../storage/manifest';
import { writeReplacedCopy } from '../../storage/recoveryCopies';
import { type ProgressListener, saveData, writeEmptyDocument } from '../../storage/saveData';
import type { StorageContext } from '../../storage/storageContext';
import { type AppContext, refreshNow } from '../appContext';
import { writeDeviceState } from './deviceStateActions';
import { activateData } from './loadActions';
import { cleanUpStorage, commitOrRollBack, writeChanges } from './saveActions';

async function commitReplacement(
  context: AppContext,
  storage: StorageContext,
  { data, manifest: replacementManifest }: StoredData,
  onProgress?: ProgressListener,
): Promise<void> {
  const now = refreshNow(context);
  const { loadStatus, manifest: currentManifest } = context.store.getState();
  const hasCurrentData = loadStatus === 'ready' && currentManifest.hasMainKey;
  const replacedCopy = hasCurrentData
    ? await writeReplacedCopy(storage, toIsoInstant(now.epochMs))
    : null;

  // After a failed load the main key may exist, and only the commit may overwrite it.
  const hasMainKey = hasCurrentData || loadStatus === 'failed';
  const draft = { data, manifest: { ...replacementManifest, replacedCopy, hasMainKey } };
  const { manifest } = await saveData(storage, draft, now.date, onProgress);
  await activateData(context, storage, { data, manifest });
}

/** Replaces all data, and keeps the current data as a recovery copy. All or nothing. */
async function replaceData(
  context: AppContext,
  storage: StorageContext,
  replacement: StoredData,
  onProgress?: ProgressListener,
): Promise<void> {
  const isSaved = await writeChanges(context, storage);
  if (!isSaved) throw new Error('The recovery copy would lack the unsaved changes.');
  await commitOrRollBack(context, storage, () =>
    commitReplacement(context, storage, replacement, onProgress),
  );
  await cleanUpStorage(context, storage);
}

/** Rejects, with nothing changed, if a write fails. */
export function restoreDocument(
  context: AppContext,
  { data, invalidRecords }: ParsedDocument,
  onProgress?: ProgressListener,
): Promise<void> {
  const replacement = { data, manifest: { ...createEmptyManifest(), invalidRecords } };
  return context.runStorageJob((storage) => replaceData(context, storage, replacement, onProgress));
}

/** Rejects, with nothing changed, if `copy` cannot be read or a write fails. */
export function restoreCopy(context: AppContext, copy: RecoveryCopy): Promise<void> {
  return context.runStorageJob(async (storage) =>
    replaceData(context, storage, await loadCopy(storage, copy.key)),
  );
}

/** Rejects if a storage call fails; calling it again removes what remains. */
export function deleteAllData(context: AppContext): Promise<void> {
  const { services, store } = context;
  return context.runStorageJob(async (storage) => {
    // After an interruption, the next launch then replaces the daily copy and cleans up at once.
    await writeDeviceState(context, { dailyCopyDate: null });
    await commitOrRollBack(context, storage, () => writeEmptyDocument(storage));
    await activateData(context, storage, {
      data: createEmptyData(storage.regionalSettings),
      manifest: createEmptyManifest(),
    });
    const { hasRequestedPermission } = store.getState().deviceState;
    await writeDeviceState(context, { ...DEFAULT_DEVICE_STATE, hasRequestedPermission });
    try {
      await removeAllKeys(storage);
    } finally {
      await services.notifier.cancelAll();
      services.fileExchange.deleteSharedCopy();
    }
  });
}
