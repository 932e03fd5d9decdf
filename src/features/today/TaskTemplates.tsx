import BookOpen from 'lucide-react-native/icons/book-open';
import Footprints from 'lucide-react-native/icons/footprints';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { useTextScaledWindow } from '../../components/layout/useTextScaledWindow';
import { SectionHeader } from '../../components/SectionHeader';
import { Touchable } from '../../components/Touchable';
import { useRootNavigation } from '../../navigation/routes';
import { useAppTheme } from '../../theme/appTheme';
import { RADII, SIZES } from '../../theme/tokens';

const TEMPLATES = [
  {
    name: 'walk',
    icon: Footprints,
    values: { startTime: '07:30', durationMin: 20, color: 'green' },
  },
  { name: 'read', icon: BookOpen, values: { startTime: '21:00', durationMin: 20, color: 'pink' } },
  { name: 'water', icon: GlassWater, values: { color: 'blue' } },
  {
    name: 'windDown',
    icon: Moon,
    values: { startTime: '22:00', durationMin: 30, color: 'purple' },
  },
] as const;

/** First-launch suggestions. Each opens a prefilled editor and saves nothing by itself. */
export function TaskTemplates(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'today.templates' });
  const { colors } = useAppTheme();
  const { isNarrow } = useTextScaledWindow();
  const navigation = useRootNavigation();

  return (
    <View>
      <SectionHeader title={t('heading')} />
      <View style={styles.grid}>
        {TEMPLATES.map(({ name, icon, values }) => (
          <Touchable
            key={name}
            onPress={() =>
              navigation.navigate('TaskEditor', { initialValues: { ...values, title: t(name) } })
            }
            style={[
              styles.template,
              isNarrow && styles.fullWidth,
              { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
            ]}
          >
            <IconTile icon={icon} />
            <AppText variant="control" style={styles.label}>
              {t(name)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  template: {
    minWidth: '45%',
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    borderWidth: SIZES.border,
    borderRadius: RADII.tile,
  },
  fullWidth: { minWidth: '100%' },
  label: { flex: 1 },
});
