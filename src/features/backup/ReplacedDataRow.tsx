import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components/rows/MenuRow';
import { toZonedNow } from '../../domain/dates/zonedTime';
import { formatShortDate, formatTime } from '../../i18n/format';
import type { RecoveryCopy } from '../../storage/manifest';
import { restoreCopy } from '../../store/actions/replaceActions';
import { useAppContext, useAppState, useSetting, useToday } from '../../store/hooks';
import { OperationDialog } from './OperationDialog';
import { useOperation } from './useOperation';

/** Brings back the data that the last restore replaced. */
export function ReplacedDataRow({ copy }: { copy: RecoveryCopy }): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const today = useToday();
  const use24h = useSetting('use24h');
  const timeZone = useAppState((state) => state.now.timeZone);
  const operation = useOperation();
  const { date, time } = toZonedNow(Date.parse(copy.copiedAt), timeZone);
  const copiedAt = { date: formatShortDate(date, today), time: formatTime(time, use24h) };

  async function restoreReplacedData(): Promise<void> {
    await operation.showProgress(t('backup.restore.progress'));
    try {
      await restoreCopy(context, copy);
      operation.showMessage({
        title: t('backup.replaced.doneTitle'),
        message: t('backup.replaced.doneMessage', copiedAt),
      });
    } catch (error) {
      context.services.logger.logError('Restoring the replaced data failed.', error);
      operation.showMessage({
        title: t('backup.restore.failedTitle'),
        message: t('backup.replaced.failedMessage'),
      });
    }
  }

  function showConfirmation(): void {
    operation.showMessage({
      title: t('backup.replaced.title'),
      message: t('backup.replaced.message', copiedAt),
      confirmation: {
        label: t('backup.replaced.confirm'),
        onConfirm: () => void restoreReplacedData(),
      },
    });
  }

  return (
    <>
      <MenuRow
        icon={Undo}
        label={t('backup.replaced.label')}
        hint={t('backup.replaced.hint', copiedAt)}
        onPress={showConfirmation}
      />
      <OperationDialog operation={operation} />
    </>
  );
}
