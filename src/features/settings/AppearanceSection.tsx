import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock-4';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../components/rows/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { listWeekdays } from '../../domain/dates/calendar';
import { THEME_PREFERENCES } from '../../domain/settings/settings';
import { formatWeekday } from '../../i18n/format';
import { updateSettings } from '../../store/actions/settingsActions';
import { useAppContext, useSetting } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { SettingOptionRow } from './SettingOptionRow';
import { SettingSwitchRow } from './SettingSwitchRow';

const MONDAY = 1;

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const currentTheme = useSetting('theme');
  const themeOptions = THEME_PREFERENCES.map((value) => ({
    value,
    label: t(`settings.appearance.themes.${value}`),
  }));

  return (
    <>
      <SectionHeader title={t('settings.appearance.title')} />
      <View style={styles.cards}>
        <SegmentedControl
          label={t('settings.appearance.theme')}
          options={themeOptions}
          value={currentTheme}
          onChange={(theme) => updateSettings(context, { theme })}
        />
        <RowGroup>
          <SettingOptionRow
            name="weekStart"
            icon={Calendar}
            label={t('settings.appearance.weekStart')}
            values={listWeekdays(MONDAY)}
            formatValue={(weekday) => formatWeekday(weekday, 'weekday')}
          />
          <SettingSwitchRow name="use24h" icon={Clock} label={t('settings.appearance.use24h')} />
        </RowGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
});
