import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';

import { OptionDialog } from '../../components/dialogs/OptionDialog';
import { MenuRow } from '../../components/rows/MenuRow';
import { updateSettings } from '../../store/actions/settingsActions';
import { useAppContext, useSetting } from '../../store/hooks';

interface SettingOptionRowProps {
  name: 'defaultReminderOffsetMin' | 'weekStart';
  icon: LucideIcon;
  label: string;
  values: readonly number[];
  formatValue: (value: number) => string;
}

export function SettingOptionRow({
  name,
  icon,
  label,
  values,
  formatValue,
}: SettingOptionRowProps): ReactElement {
  const context = useAppContext();
  const currentValue = useSetting(name);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon={icon}
        label={label}
        value={formatValue(currentValue)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <OptionDialog
          title={label}
          options={values.map((value) => ({ value, label: formatValue(value) }))}
          value={currentValue}
          onSelect={(value) => updateSettings(context, { [name]: value })}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
