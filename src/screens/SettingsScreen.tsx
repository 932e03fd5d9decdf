import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../components/layout/ScrollScreen';
import { StackHeader } from '../components/layout/StackHeader';
import { AboutSection } from '../features/settings/AboutSection';
import { AppearanceSection } from '../features/settings/AppearanceSection';
import { DataSection } from '../features/settings/DataSection';
import { RemindersSection } from '../features/settings/RemindersSection';
import { TimerSection } from '../features/settings/TimerSection';
import type { RootScreenProps } from '../navigation/routes';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      gap={0}
      header={<StackHeader title={t('settings.title')} onBack={() => navigation.goBack()} />}
    >
      <TimerSection />
      <RemindersSection />
      <AppearanceSection />
      <DataSection onDeleted={() => navigation.popTo('Tabs', { screen: 'Today' })} />
      <AboutSection />
    </ScrollScreen>
  );
}
