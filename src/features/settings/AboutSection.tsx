import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components/rows/MenuRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppContext } from '../../store/hooks';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useAppContext().services;
  return (
    <>
      <SectionHeader title={t('settings.about.title')} />
      <RowGroup>
        <MenuRow
          icon={ShieldCheck}
          label={t('settings.about.privacy')}
          hint={t('settings.about.privacyStatement')}
        />
        <MenuRow icon={Info} label={t('settings.about.version')} value={appVersion} />
      </RowGroup>
    </>
  );
}
