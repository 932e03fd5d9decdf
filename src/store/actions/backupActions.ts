import type { IsoMonth } from '../../domain/dates/calendar';
import type { ProgressReporter } from '../../domain/progressReporter';
import type { PickedFile } from '../../services/fileExchange/fileExchange';
import {
  assertBackupSize,
  type Backup,
  parseBackup,
  serializeBackup,
} from '../../storage/backupFile';
import { listUnreadableMonths } from '../../storage/manifest';
import { type AppContext, refreshNow } from '../appContext';
import { updateDeviceState } from './deviceStateActions';
import { loadHistoryWithProgress } from './historyActions';

/**
 * Offers a backup through the share sheet, which opens after `beforeShare` resolves. Resolves to the
 * months that the backup lacks.
 */
export async function exportBackup(
  context: AppContext,
  reportProgress: ProgressReporter,
  beforeShare?: () => Promise<void>,
): Promise<IsoMonth[]> {
  await loadHistoryWithProgress(context, reportProgress);
  const { data, manifest } = context.store.getState();
  const unreadableMonths = listUnreadableMonths(manifest);
  const text = serializeBackup({ data, invalidRecords: manifest.invalidRecords, unreadableMonths });

  await beforeShare?.();
  const { date } = refreshNow(context);
  await context.services.fileExchange.saveFile(`dayrung-backup-${date}.json`, text);
  await updateDeviceState(context, { lastBackupDate: date });
  return unreadableMonths;
}

/** Changes no data. Rejects with a `BackupError` if `file` cannot be restored. */
export async function readBackup({ services }: AppContext, file: PickedFile): Promise<Backup> {
  try {
    assertBackupSize(file.sizeBytes);
    return parseBackup(await file.readBytes(), services.deviceSettings.getRegionalSettings());
  } finally {
    file.release();
  }
}
