import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/dialogs/Dialog';
import { ProgressBar } from '../../components/ProgressBar';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppTheme } from '../../theme/appTheme';
import { SPACING } from '../../theme/tokens';
import type { Operation } from './useOperation';

function ProgressContent({ title, fraction }: { title: string; fraction: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <>
      <View style={styles.status}>
        {/* The system draws the spinner, so it keeps turning while JavaScript is busy. */}
        <ActivityIndicator aria-hidden color={colors.primary} />
        <AppText color="onSurfaceVariant" style={styles.statusText}>
          {t('backup.keepOpen')}
        </AppText>
      </View>
      <ProgressBar label={title} progress={fraction} />
    </>
  );
}

/**
 * Shows the progress, questions and result of one operation, and blocks the app meanwhile. All
 * steps share one `Dialog`: iOS cannot present a modal while it dismisses another.
 */
export function OperationDialog({ operation }: { operation: Operation }): ReactNode {
  const { t } = useTranslation();
  const { step, close } = operation;
  useAnnouncement(step?.title);
  if (step === null) return null;

  if (step.kind === 'progress') {
    return (
      <Dialog title={step.title}>
        <ProgressContent title={step.title} fraction={step.fraction} />
      </Dialog>
    );
  }

  const { title, message, details, confirmation } = step;
  const footer = confirmation ? (
    <>
      <Button label={confirmation.label} onPress={confirmation.onConfirm} />
      <Button variant="secondary" label={t('common.cancel')} onPress={close} />
    </>
  ) : (
    <Button label={t('backup.acknowledge')} onPress={close} />
  );
  return (
    <Dialog title={title} onClose={close} footer={footer}>
      <AppText color="onSurfaceVariant">{message}</AppText>
      {details}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  statusText: { flex: 1 },
});
