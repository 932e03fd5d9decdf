import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components/rows/MenuRow';
import { formatRelativeDate } from '../../i18n/format';
import { BackupError } from '../../storage/backupFile';
import { exportBackup } from '../../store/actions/backupActions';
import { useAppContext, useAppState, useToday } from '../../store/hooks';
import { FILE_LIMIT_MB, formatMonths } from './backupText';
import { OperationDialog } from './OperationDialog';
import { useOperation } from './useOperation';

export function BackupRow(): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const today = useToday();
  const lastBackupDate = useAppState((state) => state.deviceState.lastBackupDate);
  const operation = useOperation();

  async function createBackup(): Promise<void> {
    // A second press can arrive before the native modal covers the button.
    if (operation.step !== null) return;
    const reportProgress = await operation.showProgress(t('backup.export.progress'));
    try {
      const unreadableMonths = await exportBackup(context, reportProgress);
      if (unreadableMonths.length === 0) return operation.close();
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
