import Upload from 'lucide-react-native/icons/upload';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { waitForPaint } from '../../components/dialogs/waitForPaint';
import { MenuRow } from '../../components/rows/MenuRow';
import { formatMonths, formatRelativeDate } from '../../i18n/format';
import { BackupError } from '../../storage/backupFile';
import { exportBackup } from '../../store/actions/backupActions';
import { useAppContext, useAppState, useToday } from '../../store/hooks';
import { FILE_LIMIT_MB } from './backupText';
import { OperationDialog } from './OperationDialog';
import { useOperation } from './useOperation';

export function BackupRow(): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const today = useToday();
  const lastBackupDate = useAppState((state) => state.deviceState.lastBackupDate);
  const operation = useOperation();
  const isExporting = useRef(false);

  // On iOS, closing a modal under the share sheet closes the sheet instead and blocks the app.
  function closeProgress(): Promise<void> {
    operation.close();
    return waitForPaint();
  }

  async function createBackup(): Promise<void> {
    // A second press can arrive before the dialog or the share sheet covers the button.
    if (isExporting.current) return;
    isExporting.current = true;
    const reportProgress = await operation.showProgress(t('backup.export.progress'));
    try {
      const unreadableMonths = await exportBackup(context, reportProgress, closeProgress);
      if (unreadableMonths.length === 0) return;
      operation.showMessage({
        title: t('backup.export.incompleteTitle'),
        message: t('backup.export.incompleteMessage', { months: formatMonths(unreadableMonths) }),
      });
    } catch (error) {
      context.services.logger.logError('Exporting the backup failed.', error);
      operation.showMessage({
        title: t('backup.export.failedTitle'),
        message:
          error instanceof BackupError
            ? t('backup.export.tooLargeMessage', { limitMb: FILE_LIMIT_MB })
            : t('backup.export.failedMessage'),
      });
    } finally {
      isExporting.current = false;
    }
  }

  return (
    <>
      <MenuRow
        icon={Upload}
        label={t('backup.export.label')}
        hint={
          lastBackupDate === null
            ? t('backup.export.neverHint')
            : t('backup.export.lastHint', { date: formatRelativeDate(lastBackupDate, today) })
        }
        onPress={() => void createBackup()}
      />
      <OperationDialog operation={operation} />
    </>
  );
}
