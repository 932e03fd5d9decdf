import FileArchive from 'lucide-react-native/icons/file-archive';
import Import from 'lucide-react-native/icons/import';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { MenuRow } from '../../components/rows/MenuRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../theme/tokens';

const STEPS = [
  { name: 'export', icon: Share },
  { name: 'choose', icon: FileArchive },
  { name: 'review', icon: ListChecks },
] as const;

interface ImportIntroProps {
  header: ReactElement;
  onChooseFile: () => void;
}

export function ImportIntro({ header, onChooseFile }: ImportIntroProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      header={header}
      footer={<Button label={t('loopImport.intro.choose')} onPress={onChooseFile} />}
    >
      <View style={styles.content}>
        <EmptyState
          icon={Import}
          title={t('loopImport.intro.title')}
          message={t('loopImport.intro.message')}
        />
        <SectionHeader title={t('loopImport.intro.stepsTitle')} />
        <RowGroup>
          {STEPS.map(({ name, icon }) => (
            <MenuRow
              key={name}
              icon={icon}
              label={t(`loopImport.intro.steps.${name}.label`)}
              hint={t(`loopImport.intro.steps.${name}.hint`)}
            />
          ))}
        </RowGroup>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.md },
});
