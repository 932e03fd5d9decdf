import {
  applyImportChanges,
  createImportChanges,
  type ImportChanges,
} from '../../domain/loopImport/importChanges';
import { type HabitPlan, planImport } from '../../domain/loopImport/importPlan';
import { assertLoopFileSize, parseLoopExport } from '../../domain/loopImport/loopExport';
import { type ProgressReporter, scaleProgress } from '../../domain/progressReporter';
import type { PickedFile } from '../../services/fileExchange/fileExchange';
import { saveData } from '../../storage/saveData';
import type { StorageContext } from '../../storage/storageContext';
import { type AppContext, refreshNow } from '../appContext';
import { loadHistoryWithProgress } from './historyActions';
import { cleanUpStorage, commitOrRollBack } from './saveActions';

export interface ImportReview {
  plans: HabitPlan[];
  unmatchedFileNames: string[];
}

async function readArchive(file: PickedFile): Promise<Uint8Array> {
  try {
    assertLoopFileSize(file.sizeBytes);
    return await file.readBytes();
  } finally {
    file.release();
  }
}

/** Changes no data. Rejects with a `LoopImportError` if `file` cannot be imported. */
export async function reviewLoopExport(
  context: AppContext,
  file: PickedFile,
  reportProgress: ProgressReporter,
): Promise<ImportReview> {
  const { date } = refreshNow(context);
  const { habits, unmatchedFileNames } = await parseLoopExport(
    await readArchive(file),
    date,
    scaleProgress(reportProgress, 0, 0.7),
  );
  await loadHistoryWithProgress(context, scaleProgress(reportProgress, 0.7, 0.9));
  const { data } = context.store.getState();
  const plans = await planImport(habits, data, date, scaleProgress(reportProgress, 0.9, 1));
  return { plans, unmatchedFileNames };
}

/** Writes `changes` to storage first, so that the app never shows an import that was not saved. */
async function commitChanges(
  context: AppContext,
  storage: StorageContext,
  changes: ImportChanges,
  reportProgress: ProgressReporter,
): Promise<void> {
  const { data: baseData, manifest: baseManifest, now } = context.store.getState();
  const savedData = applyImportChanges(baseData, changes);
  const { manifest } = await saveData(
    storage,
    { data: savedData, manifest: baseManifest },
    now.date,
    (fraction) => void reportProgress(fraction),
  );
  context.store.setState(({ data }) => ({
    // A notification action or the focus timer may have changed the data during the write.
    data: data === baseData ? savedData : applyImportChanges(data, changes),
    savedData,
    manifest,
    hasSaveFailed: false,
    // Undo must not add a task whose id the import has just used.
    deletedTask: null,
  }));
}

/** `plans` must come from `reviewLoopExport`. Rejects, with nothing changed, if a write fails. */
export async function importHabits(
  context: AppContext,
  plans: HabitPlan[],
  reportProgress: ProgressReporter,
): Promise<void> {
  const now = refreshNow(context);
  const changes = await createImportChanges(plans, now, scaleProgress(reportProgress, 0, 0.3));
  await context.runStorageJob(async (storage) => {
    await commitOrRollBack(context, storage, () =>
      commitChanges(context, storage, changes, scaleProgress(reportProgress, 0.3, 1)),
    );
    await cleanUpStorage(context, storage);
  });
}
