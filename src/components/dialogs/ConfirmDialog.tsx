import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  cancelLabel?: string;
  isDanger?: boolean;
  isBusy?: boolean;
  /** A third choice, between confirm and cancel. */
  extraAction?: { label: string; onPress: () => void; isDanger?: boolean };
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  cancelLabel,
  isDanger = false,
  isBusy = false,
  extraAction,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const actions = (
    <>
      <Button
        variant={isDanger ? 'danger' : 'primary'}
        label={confirmLabel}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      {extraAction && (
        <Button
          variant={extraAction.isDanger ? 'danger' : 'secondary'}
          label={extraAction.label}
          isDisabled={isBusy}
          onPress={extraAction.onPress}
        />
      )}
      <Button
        variant={extraAction ? 'text' : 'secondary'}
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
      />
    </>
  );
  return (
    <Dialog title={title} onClose={onCancel} footer={actions}>
      <AppText color="onSurfaceVariant">{message}</AppText>
    </Dialog>
  );
}
