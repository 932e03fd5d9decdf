import DatabaseZap from 'lucide-react-native/icons/database-zap';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/dialogs/ConfirmDialog';
import { EmptyState } from '../components/EmptyState';
import { FieldError } from '../components/FieldError';
import { MessageScreen } from '../components/layout/MessageScreen';
import { MenuRow } from '../components/rows/MenuRow';
import { RowGroup } from '../components/rows/RowGroup';
import { toLocalDate } from '../domain/dates/zonedTime';
import { formatDate } from '../i18n/format';
import { loadStoredData, saveRawDataFile } from '../store/actions/loadActions';
import { deleteAllData, restoreCopy } from '../store/actions/replaceActions';
import { useAppContext, useAppState } from '../store/hooks';

export function StorageErrorScreen(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'storage' });
  const context = useAppContext();
  const isNewerVersion = useAppState((state) => state.loadFailure?.isNewerVersion);
  const copy = useAppState((state) => state.loadFailure?.lastGoodCopy);
  const timeZone = useAppState((state) => state.now.timeZone);
  const [openDialog, setOpenDialog] = useState<'restore' | 'reset' | null>(null);
  const [error, setError] = useState<string | null>(null);
  const copyDate = copy ? formatDate(toLocalDate(copy.copiedAt, timeZone), 'dayMonthYear') : '';

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    setOpenDialog(null);
    setError(null);
    try {
      await action();
    } catch (cause) {
      context.services.logger.logError('A storage recovery action failed.', cause);
      setError(t('loadFailed.actionFailed'));
    }
  }

  async function retryLoad(): Promise<void> {
    await loadStoredData(context);
    // A successful load has unmounted this screen.
    setError(t('loadFailed.stillFailing'));
  }

  return (
    <MessageScreen>
      <EmptyState
        icon={DatabaseZap}
        tone="warning"
        headingLevel={1}
        title={t(isNewerVersion ? 'loadFailed.newerTitle' : 'loadFailed.title')}
        message={t(isNewerVersion ? 'loadFailed.newerMessage' : 'loadFailed.message')}
      >
        <Button label={t('tryAgain')} onPress={() => void runAction(retryLoad)} />
        <FieldError message={error} style={styles.error} />
      </EmptyState>
      <RowGroup>
        {copy && (
          <MenuRow
            icon={RotateCcw}
            label={t('loadFailed.restore')}
            value={copyDate}
            onPress={() => setOpenDialog('restore')}
          />
        )}
        <MenuRow
          icon={Upload}
          label={t('loadFailed.saveFile')}
          onPress={() => void runAction(() => saveRawDataFile(context))}
        />
        <MenuRow
          icon={Trash2}
          tone="error"
          label={t('loadFailed.reset')}
          onPress={() => setOpenDialog('reset')}
        />
      </RowGroup>
      {openDialog === 'restore' && copy && (
        <ConfirmDialog
          title={t('loadFailed.restoreTitle')}
          message={t('loadFailed.restoreMessage', { date: copyDate })}
          confirmLabel={t('loadFailed.restoreConfirm')}
          onConfirm={() => void runAction(() => restoreCopy(context, copy))}
          onCancel={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'reset' && (
        <ConfirmDialog
          isDanger
          title={t('loadFailed.resetTitle')}
          message={t('loadFailed.resetMessage')}
          confirmLabel={t('loadFailed.resetConfirm')}
          onConfirm={() => void runAction(() => deleteAllData(context))}
          onCancel={() => setOpenDialog(null)}
        />
      )}
    </MessageScreen>
  );
}

const styles = StyleSheet.create({
  error: { justifyContent: 'center' },
});
