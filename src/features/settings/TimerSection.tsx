import Armchair from 'lucide-react-native/icons/armchair';
import Coffee from 'lucide-react-native/icons/coffee';
import Repeat from 'lucide-react-native/icons/repeat';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/rows/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { SettingSwitchRow } from './SettingSwitchRow';
import { TimerSettingRow } from './TimerSettingRow';

export function TimerSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('settings.timer.title')} />
      <RowGroup>
        <TimerSettingRow name="focusMin" icon={Timer} />
        <TimerSettingRow name="shortBreakMin" icon={Coffee} />
        <TimerSettingRow name="longBreakMin" icon={Armchair} />
        <TimerSettingRow name="intervalsBeforeLong" icon={Repeat} />
        <SettingSwitchRow
          name="keepAwake"
          icon={Smartphone}
          label={t('settings.timer.keepAwake')}
        />
      </RowGroup>
    </>
  );
}
