import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components/rows/MenuRow';
import { type Backup, BackupError } from '../../storage/backupFile';
import { readBackup } from '../../store/actions/backupActions';
import { restoreDocument } from '../../store/actions/replaceActions';
import { useAppContext } from '../../store/hooks';
import { BackupPreview } from './BackupPreview';
import { FILE_LIMIT_MB } from './backupText';
import { OperationDialog } from './OperationDialog';
import { summarizeBackup } from './summarizeBackup';
import { useOperation } from './useOperation';

export function RestoreRow(): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const { fileExchange, logger } = context.services;
  const operation = useOperation();

  async function restoreBackup(backup: Backup): Promise<void> {
    const reportProgress = await operation.showProgress(t('backup.restore.progress'));
    try {
      await restoreDocument(context, backup, (fraction) => void reportProgress(fraction));
      operation.showMessage({
        title: t('backup.restore.doneTitle'),
        message: t('backup.restore.doneMessage'),
      });
    } catch (error) {
      logger.logError('Restoring the backup failed.', error);
      operation.showMessage({
        title: t('backup.restore.failedTitle'),
        message: t('backup.restore.failedMessage'),
      });
    }
  }

  function showPreview(backup: Backup): void {
    const { manifest, now } = context.store.getState();
    operation.showMessage({
      title: t('backup.restore.previewTitle'),
      message: t(`backup.restore.${manifest.hasMainKey ? 'replacesData' : 'replacesNothing'}`),
      details: <BackupPreview summary={summarizeBackup(backup, now.timeZone)} />,
      confirmation: {
        label: t('backup.restore.confirm'),
        onConfirm: () => void restoreBackup(backup),
      },
    });
  }

  async function pickBackup(): Promise<void> {
    try {
      const file = await fileExchange.pickFile();
      if (file === null) return;
      await operation.showProgress(t('backup.restore.readProgress'));
      showPreview(await readBackup(context, file));
    } catch (error) {
      const code = error instanceof BackupError ? error.code : 'unreadable';
      if (code === 'unreadable') logger.logError('Reading the backup file failed.', error);
      const cause = t(`backup.errors.${code}`, { limitMb: FILE_LIMIT_MB });
      operation.showMessage({
        title: t('backup.restore.refusedTitle'),
        message: t('backup.unchanged', { cause }),
      });
    }
  }

  return (
    <>
      <MenuRow
        icon={Download}
        label={t('backup.restore.label')}
        onPress={() => void pickBackup()}
      />
      <OperationDialog operation={operation} />
    </>
  );
}
