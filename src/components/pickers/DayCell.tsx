import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDayOfMonth, type IsoDate } from '../../domain/dates/calendar';
import { formatDate } from '../../i18n/format';
import { useAppTheme } from '../../theme/appTheme';
import { FIXED_SHAPE_FONT_SCALE, RADII, SIZES } from '../../theme/tokens';
import { AppText } from '../AppText';
import { TouchTarget } from '../TouchTarget';

interface DayCellProps {
  date: IsoDate;
  isSelected: boolean;
  isToday: boolean;
  isInMonth: boolean;
  onPress: () => void;
}

export function DayCell({
  date,
  isSelected,
  isToday,
  isInMonth,
  onPress,
}: DayCellProps): ReactElement {
  const { colors } = useAppTheme();
  const unselectedColor = isInMonth ? 'onSurface' : 'onSurfaceVariant';
  return (
    <TouchTarget
      role="radio"
      aria-label={formatDate(date, 'longWithYear')}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.disc,
          (isToday || isSelected) && { borderColor: colors.primary },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <AppText
          variant={isInMonth ? 'control' : 'detail'}
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
        >
          {getDayOfMonth(date)}
        </AppText>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
  disc: {
    width: SIZES.chip,
    height: SIZES.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: SIZES.border,
    borderColor: 'transparent',
  },
});
