import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/dialogs/Dialog';
import { FieldError } from '../../components/FieldError';
import { TextField } from '../../components/TextField';
import { deleteAllData } from '../../store/actions/replaceActions';
import { useAppContext } from '../../store/hooks';

interface DeleteAllDataDialogProps {
  /** Called after `onClose`. */
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteAllDataDialog({
  onDeleted,
  onClose,
}: DeleteAllDataDialogProps): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const [typedText, setTypedText] = useState('');
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');
  const word = t('settings.data.confirmationWord');
  const isConfirmed = typedText.trim().toUpperCase() === word;

  async function deleteData(): Promise<void> {
    setStatus('deleting');
    try {
      await deleteAllData(context);
    } catch (error) {
      context.services.logger.logError('Deleting all data failed.', error);
      setStatus('failed');
      return;
    }
    onClose();
    onDeleted();
  }

  return (
    <Dialog
      title={t('settings.data.deleteTitle')}
      // The dialog stays open during the deletion, so that it can show a failure.
      onClose={status === 'deleting' ? undefined : onClose}
      footer={
        <>
          <FieldError message={status === 'failed' ? t('settings.data.deleteFailed') : null} />
          <Button
            variant="danger"
            label={t('settings.data.deleteConfirm')}
            isDisabled={!isConfirmed}
            isBusy={status === 'deleting'}
            onPress={() => void deleteData()}
          />
        </>
      }
    >
      <AppText color="onSurfaceVariant">{t('settings.data.deleteMessage')}</AppText>
      <TextField
        label={t('settings.data.confirmationLabel', { word })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Dialog>
  );
}
