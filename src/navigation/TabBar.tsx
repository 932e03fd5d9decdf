import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Repeat from 'lucide-react-native/icons/repeat';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { TouchTarget } from '../components/TouchTarget';
import { useAppTheme } from '../theme/appTheme';
import { DENSE_ROW_FONT_SCALE, RADII, SIZES, SPACING } from '../theme/tokens';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Today: Sun,
  Repeating: Repeat,
  Todo: ListTodo,
  Progress: ChartColumn,
};

/** iOS maps neither `tablist` nor `tab` to a trait, and Android throws on `tabbar`. */
const BAR_ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors, shadows } = useAppTheme();

  return (
    <View
      {...BAR_ROLE_PROPS}
      style={[
        styles.bar,
        {
          backgroundColor: colors.surfaceElevated,
          borderColor: colors.outlineVariant,
          boxShadow: shadows.floating,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'onSurface' : 'onSurfaceVariant';

        function selectTab(): void {
          // The selected tab's list listens to this event and scrolls to the top.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(name);
        }

        return (
          <TouchTarget
            key={route.key}
            role="tab"
            aria-label={t(`tasks.tabs.${name}`)}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon icon={TAB_ICONS[name]} size="xl" color={color} isBold={isSelected} />
            <AppText
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={DENSE_ROW_FONT_SCALE}
            >
              {t(`tasks.tabs.${name}`)}
            </AppText>
            <View
              style={[
                styles.marker,
                { backgroundColor: colors.primary },
                !isSelected && styles.hidden,
              ]}
            />
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: SIZES.tabBar,
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    borderWidth: SIZES.border,
    borderRadius: RADII.full,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3, paddingTop: SPACING.xs },
  marker: { width: 16, height: 3, borderRadius: RADII.full },
  hidden: { opacity: 0 },
});
