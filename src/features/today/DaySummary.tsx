import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import type { IsoDate } from '../../domain/dates/calendar';
import { findNextTask } from '../../domain/tasks/dayPlan';
import { getCompletionPercent } from '../../domain/tasks/taskStatus';
import { formatPercent, formatTime, preventTimeWrap } from '../../i18n/format';
import { useAppState, useSetting, useToday } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { formatDayCount } from './formatDayCount';
import { selectDayTasks } from './selectDayTasks';
import { useDayCount } from './useDayCount';

const RING_SIZE = 56;
const RING_STROKE_WIDTH = 5;

export function DaySummary({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const use24h = useSetting('use24h');
  const count = useDayCount(date);
  const nextTask = useAppState((state) =>
    date === state.now.date
      ? findNextTask(state.data, selectDayTasks(state, date), state.now)
      : undefined,
  );
  const percent = getCompletionPercent(count);
  const isAllDone = percent === 100;

  function getCaption(): string | null {
    if (percent === null) return null;
    if (date > today) return t('today.futureHint');
    if (date < today) return t(isAllDone ? 'today.allDonePast' : 'today.correctPast');
    if (isAllDone) return t('today.allDone');
    return nextTask?.startTime
      ? t('today.next', { title: nextTask.title, time: formatTime(nextTask.startTime, use24h) })
      : t('today.remaining', { count: count.dueCount - count.completedCount });
  }

  function renderRingContent(): ReactElement {
    if (isAllDone) return <Icon icon={Check} size="xl" color="primary" isBold />;
    if (percent === null || (percent === 0 && date > today)) {
      return <Icon icon={CalendarDays} size="lg" color="onSurfaceVariant" />;
    }
    return (
      <AppText variant="label" isTabular maxFontSizeMultiplier={1}>
        {formatPercent(percent)}
      </AppText>
    );
  }

  const caption = getCaption();
  return (
    <View accessible style={styles.summary}>
      <ProgressRing
        isAnimated
        size={RING_SIZE}
        strokeWidth={RING_STROKE_WIDTH}
        progress={(percent ?? 0) / 100}
      >
        {renderRingContent()}
      </ProgressRing>
      <View style={styles.text}>
        <AppText variant="headline">{formatDayCount(count, date > today)}</AppText>
        {caption !== null && (
          <AppText
            variant="detail"
            color={isAllDone ? 'primary' : 'onSurfaceVariant'}
            numberOfLines={2}
          >
            {preventTimeWrap(caption)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  text: { flex: 1 },
});
