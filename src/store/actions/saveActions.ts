import { toIsoInstant } from '../../domain/dates/zonedTime';
import { removeUnlistedKeys } from '../../storage/cleanup';
import { writeDailyCopy } from '../../storage/recoveryCopies';
import { listMonthsToArchive, saveData } from '../../storage/saveData';
import type { StorageContext } from '../../storage/storageContext';
import type { AppContext } from '../appContext';
import type { AppState } from '../appState';
import { selectDamageCount } from '../selectors';
import { writeDeviceState } from './deviceStateActions';

/** A failure is only logged: unlisted keys take space but do not affect the data. */
export async function cleanUpStorage(context: AppContext, storage: StorageContext): Promise<void> {
  const { loadStatus, manifest } = context.store.getState();
  if (loadStatus !== 'ready') return;
  try {
    await removeUnlistedKeys(storage, manifest);
  } catch (error) {
    context.services.logger.logError('Removing unlisted storage keys failed.', error);
  }
}

/** Call inside a storage job. Resolves to false, and sets `hasSaveFailed`, if a write fails. */
export async function writeChanges(context: AppContext, storage: StorageContext): Promise<boolean> {
  const { services, store } = context;
  const state = store.getState();
  const { loadStatus, data, savedData, now } = state;
  if (loadStatus !== 'ready') return true;
  if (data === savedData && listMonthsToArchive(state, now.date).length === 0) return true;

  try {
    const { manifest, needsCleanup } = await saveData(storage, state, now.date);
    store.setState({ manifest, savedData: data, hasSaveFailed: false });
    if (needsCleanup || savedData === null) await cleanUpStorage(context, storage);
    return true;
  } catch (error) {
    services.logger.logError('Saving the document failed.', error);
    store.setState({ savedData: null, hasSaveFailed: true });
    // Every attempt writes segments under new keys, which would otherwise fill the storage.
    await cleanUpStorage(context, storage);
    return false;
  }
}

/** Stores unsaved changes. A failure sets `hasSaveFailed` until a later save succeeds. */
export async function saveChanges(context: AppContext): Promise<void> {
  await context.runStorageJob((storage) => writeChanges(context, storage));
}

/**
 * Runs `commit`, which writes other data than the app shows. If it rejects, its write may still
 * have taken effect, so the app's data is written again. Call inside a storage job.
 */
export async function commitOrRollBack(
  context: AppContext,
  storage: StorageContext,
  commit: () => Promise<void>,
): Promise<void> {
  try {
    await commit();
  } catch (error) {
    context.store.setState({ savedData: null });
    // The rejected data may have taken the space that the next write needs.
    await cleanUpStorage(context, storage);
    await writeChanges(context, storage);
    throw error;
  }
}

function isDailyCopyDue(state: AppState): boolean {
  const { loadStatus, savedData, manifest, deviceState, now } = state;
  const isStored = loadStatus === 'ready' && savedData !== null && manifest.hasMainKey;
  return isStored && deviceState.dailyCopyDate !== now.date && selectDamageCount(state) === 0;
}

/** Replaces the daily recovery copy, at most once a day and only with undamaged data. */
export function refreshDailyCopy(context: AppContext): Promise<void> {
  return context.runStorageJob(async (storage) => {
    const state = context.store.getState();
    if (!isDailyCopyDue(state)) return;
    try {
      await writeDailyCopy(storage, toIsoInstant(state.now.epochMs));
      await writeDeviceState(context, { dailyCopyDate: state.now.date });
    } catch (error) {
      context.services.logger.logError('Writing the daily recovery copy failed.', error);
    }
    await cleanUpStorage(context, storage);
  });
}
