import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProgressRing } from '../../components/ProgressRing';
import { TouchTarget } from '../../components/TouchTarget';
import { getDayOfMonth, type IsoDate } from '../../domain/dates/calendar';
import { getCompletionPercent } from '../../domain/tasks/taskStatus';
import { formatDate } from '../../i18n/format';
import { selectDate } from '../../store/actions/dateActions';
import { useAppContext, useToday } from '../../store/hooks';
import { useAppTheme } from '../../theme/appTheme';
import { DENSE_ROW_FONT_SCALE, RADII, SPACING } from '../../theme/tokens';
import { formatDayCount } from './formatDayCount';
import { useDayCount } from './useDayCount';

const RING_SIZE = 29;
const RING_STROKE_WIDTH = 2.5;

export function WeekDay({
  date,
  isSelected,
}: {
  date: IsoDate;
  isSelected: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const context = useAppContext();
  const today = useToday();
  const count = useDayCount(date);
  const isFuture = date > today;

  return (
    <TouchTarget
      role="radio"
      aria-label={t('common.labelWithValue', {
        label: formatDate(date, 'long'),
        value: formatDayCount(count, isFuture),
      })}
      aria-checked={isSelected}
      onPress={() => selectDate(context, date)}
      style={styles.target}
    >
      <View
        collapsable={false}
        style={[styles.day, isSelected && { backgroundColor: colors.primaryContainer }]}
      >
        <AppText
          variant="tag"
          color={isSelected || date === today ? 'onPrimaryContainer' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={DENSE_ROW_FONT_SCALE}
        >
          {formatDate(date, 'weekdayShort')}
        </AppText>
        <ProgressRing
          size={RING_SIZE}
          strokeWidth={RING_STROKE_WIDTH}
          progress={(getCompletionPercent(count) ?? 0) / 100}
        >
          <AppText
            variant="label"
            color={isFuture && !isSelected ? 'onSurfaceVariant' : 'onSurface'}
            maxFontSizeMultiplier={DENSE_ROW_FONT_SCALE}
          >
            {getDayOfMonth(date)}
          </AppText>
        </ProgressRing>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, alignItems: 'center' },
  day: {
    width: '100%',
    maxWidth: 52,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 6,
    borderRadius: RADII.field,
  },
});
