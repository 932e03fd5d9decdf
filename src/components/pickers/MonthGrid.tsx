import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  addDays,
  addMonths,
  DAYS_PER_WEEK,
  getMonthStartDate,
  getWeekStartDate,
  type IsoDate,
  type IsoMonth,
  listDates,
  toIsoMonth,
} from '../../domain/dates/calendar';
import { formatDate } from '../../i18n/format';
import { FIXED_SHAPE_FONT_SCALE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { WeekdayLabels } from '../WeekdayLabels';

/** Every month has six rows, so paging never moves the arrows of a centered dialog. */
const WEEK_COUNT = 6;

interface MonthGridProps {
  month: IsoMonth;
  onMonthChange: (month: IsoMonth) => void;
  weekStart: number;
  maxMonth?: IsoMonth;
  /** Also called for the dates that fill the first and last weeks. */
  renderDay: (date: IsoDate, isInMonth: boolean) => ReactNode;
}

function listWeeks(month: IsoMonth, weekStart: number): IsoDate[][] {
  const firstDate = getWeekStartDate(getMonthStartDate(month), weekStart);
  return Array.from({ length: WEEK_COUNT }, (_, weekIndex) =>
    listDates(addDays(firstDate, weekIndex * DAYS_PER_WEEK), DAYS_PER_WEEK),
  );
}

export function MonthGrid({
  month,
  onMonthChange,
  weekStart,
  maxMonth,
  renderDay,
}: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.calendar.previousMonth')}
          variant="plain"
          color="primary"
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <AppText
          aria-live="polite"
          variant="cardTitle"
          isCentered
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
          style={styles.column}
        >
          {formatDate(getMonthStartDate(month), 'monthYear')}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('common.calendar.nextMonth')}
          variant="plain"
          color="primary"
          isDisabled={maxMonth !== undefined && month >= maxMonth}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </View>
      <View style={styles.weekdays}>
        <WeekdayLabels firstWeekday={weekStart} />
      </View>
      {listWeeks(month, weekStart).map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map((date) => (
            <View key={date} style={styles.column}>
              {renderDay(date, toIsoMonth(date) === month)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { paddingVertical: SPACING.xs },
  week: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
});
