import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { SPACING } from '../../theme/tokens';
import { useVisibleState } from './useVisibleState';

/** Replaces the streak rows while the history loads, or if there is no repeating task. */
export function StreaksPlaceholder({ isLoading }: { isLoading: boolean }): ReactElement {
  const { t } = useTranslation();
  const loadProgress = useVisibleState((state) => state.historyLoadProgress);
  const message = t(isLoading ? 'progress.streaks.loading' : 'progress.streaks.empty');
  return (
    <Card style={styles.card}>
      <AppText variant="detail" color="onSurfaceVariant">
        {message}
      </AppText>
      {isLoading && <ProgressBar progress={loadProgress ?? 0} label={message} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
