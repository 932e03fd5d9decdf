import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { TouchTarget } from '../../components/TouchTarget';
import { TASK_COLORS, type TaskColor } from '../../domain/tasks/task';
import { useAppTheme } from '../../theme/appTheme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';

const SWATCH_SIZE = 30;

interface ColorPickerProps {
  value: TaskColor;
  onChange: (color: TaskColor) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={t('editor.color')} style={styles.row}>
      {TASK_COLORS.map((color) => {
        const isSelected = color === value;
        return (
          <TouchTarget
            key={color}
            role="radio"
            aria-label={t(`editor.colors.${color}`)}
            aria-checked={isSelected}
            onPress={() => onChange(color)}
            style={styles.target}
          >
            <View
              style={[
                styles.ring,
                { borderColor: isSelected ? colors.task[color] : colors.background },
              ]}
            >
              <View style={[styles.swatch, { backgroundColor: colors.task[color] }]}>
                {isSelected && <Icon icon={Check} size="sm" color="onPrimary" isBold />}
              </View>
            </View>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.xs, marginTop: -SPACING.xs },
  target: { flex: 1, alignItems: 'center' },
  ring: { padding: SPACING.xxs, borderWidth: SIZES.border, borderRadius: RADII.full },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
