import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { useTextScaledWindow } from '../../components/layout/useTextScaledWindow';
import { saveChanges } from '../../store/actions/saveActions';
import { useAppContext, useAppState } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';

export function SaveFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const context = useAppContext();
  const hasSaveFailed = useAppState((state) => state.hasSaveFailed);
  // Every mounted screen renders the banner, and only one of them should announce it.
  const isFocused = useIsFocused();
  const { isShort } = useTextScaledWindow();
  if (!hasSaveFailed || !isFocused) return null;

  return (
    <View style={styles.container}>
      <Banner
        tone="error"
        isCompact={isShort}
        title={t('storage.saveFailed.title')}
        message={t('storage.saveFailed.message')}
        action={{ label: t('storage.tryAgain'), onPress: () => void saveChanges(context) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.page, paddingVertical: SPACING.xs },
});
