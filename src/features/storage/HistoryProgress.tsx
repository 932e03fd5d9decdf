import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { useAppState } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';

/** Shows how far the running history load is. */
export function HistoryProgressBar(): ReactElement {
  const { t } = useTranslation();
  const progress = useAppState((state) => state.historyLoadProgress ?? 0);
  return <ProgressBar label={t('storage.loadingHistory')} progress={progress} />;
}

/** The bar with a caption, in place of content that needs the history. */
export function HistoryProgress(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <AppText aria-hidden variant="caption" color="onSurfaceVariant">
        {t('storage.loadingHistory')}
      </AppText>
      <HistoryProgressBar />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, padding: SPACING.xs },
});
