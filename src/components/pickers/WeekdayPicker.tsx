import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listWeekdays } from '../../domain/dates/calendar';
import { formatWeekday } from '../../i18n/format';
import { useAppTheme } from '../../theme/appTheme';
import { FIXED_SHAPE_FONT_SCALE, RADII, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { TouchTarget } from '../TouchTarget';

interface WeekdayPickerProps {
  /** The accessible name. */
  label: string;
  /** 0 is Sunday. */
  weekdays: number[];
  weekStart: number;
  /** Receives the selection in ascending order. */
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({
  label,
  weekdays,
  weekStart,
  onChange,
}: WeekdayPickerProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View role="group" aria-label={label} style={styles.row}>
      {listWeekdays(weekStart).map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        const otherWeekdays = weekdays.filter((other) => other !== weekday);
        return (
          <TouchTarget
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, 'weekday')}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? otherWeekdays : [...weekdays, weekday].sort())}
            style={styles.target}
          >
            <View
              style={[
                styles.disc,
                { borderColor: isSelected ? colors.primary : colors.outlineVariant },
                isSelected && { backgroundColor: colors.primary },
              ]}
            >
              <AppText
                variant="control"
                color={isSelected ? 'onPrimary' : 'onSurface'}
                maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
              >
                {formatWeekday(weekday, 'weekdayNarrow')}
              </AppText>
            </View>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -3 },
  target: { flex: 1, alignItems: 'center', paddingHorizontal: SPACING.xxs },
  disc: {
    width: '100%',
    maxWidth: 40,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: SIZES.border,
    borderRadius: RADII.full,
  },
});
