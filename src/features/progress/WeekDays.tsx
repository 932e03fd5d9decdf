import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DAYS_PER_WEEK, getDayOfMonth, listDates } from '../../domain/dates/calendar';
import type { DayProgress, PeriodProgress } from '../../domain/progress/progressReport';
import { formatDate } from '../../i18n/format';
import { useAppTheme } from '../../theme/appTheme';
import { DENSE_ROW_FONT_SCALE, RADII, SPACING } from '../../theme/tokens';

const CELL_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: DENSE_ROW_FONT_SCALE };

interface WeekDaysProps {
  week: PeriodProgress;
  /** Returns the figure in a day's cell, or null for a dash. */
  formatFigure: (day: DayProgress) => string | null;
  /** Returns the value part of a day's accessible name. */
  formatValue: (day: DayProgress) => string;
}

/** The days of the selected week. A future day keeps its column, so that the layout is constant. */
export function WeekDays({ week, formatFigure, formatValue }: WeekDaysProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <View style={[styles.week, { backgroundColor: colors.background }]}>
      {listDates(week.startDate, DAYS_PER_WEEK).map((date, index) => {
        const day = week.days[index];
        const figure = day && formatFigure(day);
        const period = formatDate(date, 'short');
        return (
          <View
            key={date}
            accessible={day !== undefined}
            aria-hidden={day === undefined}
            role="group"
            aria-label={day && t('progress.valueLabel', { period, value: formatValue(day) })}
            style={styles.day}
          >
            <AppText variant="axis" color="onSurfaceVariant" {...CELL_TEXT_PROPS}>
              {formatDate(date, 'weekdayShort')}
            </AppText>
            <AppText variant="axis" color="onSurfaceVariant" {...CELL_TEXT_PROPS}>
              {getDayOfMonth(date)}
            </AppText>
            {day && (
              <AppText
                variant="tag"
                color={figure ? 'onPrimaryContainer' : 'onSurfaceVariant'}
                {...CELL_TEXT_PROPS}
                style={styles.figure}
              >
                {figure ?? t('common.noValue')}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: {
    flexDirection: 'row',
    marginTop: SPACING.sm,
    marginHorizontal: -SPACING.sm,
    marginBottom: -SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.tile,
  },
  day: { flex: 1, alignItems: 'center' },
  figure: { marginTop: SPACING.xs },
});
