import Import from 'lucide-react-native/icons/import';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components/rows/MenuRow';
import { useRootNavigation } from '../../navigation/routes';

export function LoopImportRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <MenuRow
      icon={Import}
      label={t('loopImport.title')}
      hint={t('loopImport.rowHint')}
      onPress={() => navigation.navigate('LoopImport')}
    />
  );
}
