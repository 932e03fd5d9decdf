import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '../../components/Icon';
import { TouchTarget } from '../../components/TouchTarget';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekStartDate,
  type IsoDate,
  listDates,
} from '../../domain/dates/calendar';
import { selectDate } from '../../store/actions/dateActions';
import { useAppContext, useSetting, useToday } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { WeekDay } from './WeekDay';

const SWIPE_DISTANCE = 24;

/** The week of `date`. The arrows, or a swipe, select the same weekday of the adjacent week. */
export function WeekStrip({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const today = useToday();
  const weekStart = useSetting('weekStart');

  function changeWeek(weekOffset: number): void {
    const targetDate = addDays(date, weekOffset * DAYS_PER_WEEK);
    const isCurrentWeek =
      getWeekStartDate(targetDate, weekStart) === getWeekStartDate(today, weekStart);
    selectDate(context, isCurrentWeek ? today : targetDate);
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }, hasSucceeded) => {
      if (hasSucceeded) changeWeek(translationX < 0 ? 1 : -1);
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View style={styles.strip}>
        <TouchTarget
          aria-label={t('today.previousWeek')}
          onPress={() => changeWeek(-1)}
          style={styles.arrow}
        >
          <Icon icon={ChevronLeft} size="sm" color="onSurfaceVariant" />
        </TouchTarget>
        <View role="radiogroup" style={styles.days}>
          {listDates(getWeekStartDate(date, weekStart), DAYS_PER_WEEK).map((weekDate) => (
            <WeekDay key={weekDate} date={weekDate} isSelected={weekDate === date} />
          ))}
        </View>
        <TouchTarget
          aria-label={t('today.nextWeek')}
          onPress={() => changeWeek(1)}
          style={styles.arrow}
        >
          <Icon icon={ChevronRight} size="sm" color="onSurfaceVariant" />
        </TouchTarget>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingTop: SPACING.sm, paddingBottom: 10 },
  days: { flex: 9, flexDirection: 'row' },
  arrow: { flex: 1, minWidth: 24, alignItems: 'center' },
});
