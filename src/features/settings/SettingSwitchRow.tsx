import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { SwitchRow } from '../../components/rows/SwitchRow';
import { updateSettings } from '../../store/actions/settingsActions';
import { useAppContext, useSetting } from '../../store/hooks';

interface SettingSwitchRowProps {
  name: 'keepAwake' | 'alarmSound' | 'vibrate' | 'use24h';
  icon: LucideIcon;
  label: string;
}

export function SettingSwitchRow({ name, icon, label }: SettingSwitchRowProps): ReactElement {
  const context = useAppContext();
  const isOn = useSetting(name);
  return (
    <SwitchRow
      icon={icon}
      label={label}
      isOn={isOn}
      onChange={(value) => updateSettings(context, { [name]: value })}
    />
  );
}
