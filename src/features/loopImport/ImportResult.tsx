import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { SPACING } from '../../theme/tokens';

interface ImportResultProps {
  header: ReactElement;
  habitCount: number;
  onShowRoutines: () => void;
}

export function ImportResult({
  header,
  habitCount,
  onShowRoutines,
}: ImportResultProps): ReactElement {
  const { t } = useTranslation();
  const title = t('loopImport.done.title', { count: habitCount });
  useAnnouncement(title);
  return (
    <ScrollScreen header={header}>
      <View style={styles.content}>
        <EmptyState icon={Check} title={title} message={t('loopImport.done.message')}>
          <Button label={t('loopImport.done.showRoutines')} onPress={onShowRoutines} />
        </EmptyState>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.md },
});
