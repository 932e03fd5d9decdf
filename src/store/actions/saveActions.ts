import { toIsoInstant } from '../../domain/dates/zonedTime';
import { removeUnlistedKeys } from '../../storage/cleanup';
import { type DeviceState, saveDeviceState } from '../../storage/deviceState';
import { writeDailyCopy } from '../../storage/recoveryCopies';
import { listMonthsToArchive, saveData } from '../../storage/saveData';
import type { StorageContext } from '../../storage/storageContext';
import type { AppContext } from '../appContext';
import { selectDamageCount } from '../selectors';

/** A failure is only logged: unlisted keys take space but do not affect the data. */
export async function cleanUpStorage(context: AppContext, storage: StorageContext): Promise<void> {
  try {
    await removeUnlistedKeys(storage, context.store.getState().manifest);
  } catch (error) {
    context.services.logger.logError('Removing unlisted storage keys failed.', error);
  }
}

/** Call inside a storage job. Rejects if a write fails. */
export async function writeChanges(context: AppContext, storage: StorageContext): Promise<void> {
  const state = context.store.getState();
  const { loadStatus, data, savedData, now } = state;
  if (loadStatus !== 'ready') return;
  if (data === savedData && listMonthsToArchive(state, now.date).length === 0) return;

  const { manifest, needsCleanup } = await saveData(storage, state, now.date);
  context.store.setState({ manifest, savedData: data, hasSaveFailed: false });
  if (needsCleanup) await cleanUpStorage(context, storage);
}

/** Stores unsaved changes. A failure sets `hasSaveFailed` until a later save succeeds. */
export async function saveChanges(context: AppContext): Promise<void> {
  try {
    await context.runStorageJob((storage) => writeChanges(context, storage));
  } catch (error) {
    context.services.logger.logError('Saving the document failed.', error);
    context.store.setState({ hasSaveFailed: true });
  }
}

export async function updateDeviceState(
  { services, store, runStorageJob }: AppContext,
  changes: Partial<DeviceState>,
): Promise<void> {
  store.setState((state) => ({ deviceState: { ...state.deviceState, ...changes } }));
  try {
    await runStorageJob(({ keyValueStore }) =>
      saveDeviceState(keyValueStore, store.getState().deviceState),
    );
  } catch (error) {
    services.logger.logError('Saving the device state failed.', error);
  }
}

/** Replaces the daily recovery copy, at most once a day and only with undamaged data. */
export async function refreshDailyCopy(context: AppContext): Promise<void> {
  try {
    const copyDate = await context.runStorageJob(async (storage) => {
      const state = context.store.getState();
      const { loadStatus, manifest, deviceState, now } = state;
      const isCopyable =
        loadStatus === 'ready' && manifest.hasMainKey && selectDamageCount(state) === 0;
      if (!isCopyable || deviceState.dailyCopyDate === now.date) return null;

      await writeDailyCopy(storage, toIsoInstant(now.epochMs));
      await cleanUpStorage(context, storage);
      return now.date;
    });
    if (copyDate !== null) await updateDeviceState(context, { dailyCopyDate: copyDate });
  } catch (error) {
    context.services.logger.logError('Writing the daily recovery copy failed.', error);
  }
}
