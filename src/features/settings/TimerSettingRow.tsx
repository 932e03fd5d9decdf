import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberDialog } from '../../components/pickers/NumberDialog';
import { MenuRow } from '../../components/rows/MenuRow';
import { TIMER_SETTING_RANGES } from '../../domain/settings/settings';
import { updateSettings } from '../../store/actions/settingsActions';
import { useAppContext, useSetting } from '../../store/hooks';

type TimerSettingName = keyof typeof TIMER_SETTING_RANGES;

const PICKER_OPTIONS: Record<TimerSettingName, { step: number; presets: number[] }> = {
  focusMin: { step: 5, presets: [15, 25, 30, 45, 50, 90] },
  shortBreakMin: { step: 1, presets: [3, 5, 10, 15] },
  longBreakMin: { step: 5, presets: [10, 15, 20, 30] },
  intervalsBeforeLong: { step: 1, presets: [2, 3, 4, 6] },
};

interface TimerSettingRowProps {
  name: TimerSettingName;
  icon: LucideIcon;
}

export function TimerSettingRow({ name, icon }: TimerSettingRowProps): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const currentValue = useSetting(name);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const label = t(`settings.timer.${name}`);
  const range = TIMER_SETTING_RANGES[name];
  const isDuration = name !== 'intervalsBeforeLong';

  return (
    <>
      <MenuRow
        icon={icon}
        label={label}
        value={isDuration ? t('dates.minutes', { count: currentValue }) : String(currentValue)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <NumberDialog
          {...range}
          {...PICKER_OPTIONS[name]}
          title={label}
          initialValue={currentValue}
          unit={t(`settings.timer.${isDuration ? 'minuteRange' : 'intervalRange'}`, range)}
          onSelect={(value) => updateSettings(context, { [name]: value })}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
