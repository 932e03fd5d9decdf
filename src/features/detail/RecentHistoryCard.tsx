import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { WeekdayLabels } from '../../components/WeekdayLabels';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekday,
  listDates,
  toEpochDay,
} from '../../domain/dates/calendar';
import type { RepeatingTask } from '../../domain/tasks/task';
import { useRootNavigation } from '../../navigation/routes';
import { useToday } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { HistoryDay } from './HistoryDay';

export function RecentHistoryCard({ task }: { task: RepeatingTask }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const today = useToday();
  const laterStartDate = addDays(today, 1 - DAYS_PER_WEEK);
  const earlierWeek = listDates(addDays(laterStartDate, -DAYS_PER_WEEK), DAYS_PER_WEEK);
  const laterWeek = listDates(laterStartDate, DAYS_PER_WEEK);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="cardTitle" style={styles.title}>
          {t('detail.lastDays')}
        </AppText>
        <Button
          variant="link"
          isCompact
          style={styles.link}
          label={t('detail.allHistory')}
          onPress={() => navigation.navigate('TaskHistory', { taskId: task.id })}
        />
      </View>
      <WeekdayLabels firstWeekday={getWeekday(toEpochDay(laterStartDate))} />
      {[earlierWeek, laterWeek].map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map((date) => (
            <View key={date} style={styles.column}>
              <HistoryDay task={task} date={date} />
            </View>
          ))}
        </View>
      ))}
      <AppText variant="caption" color="onSurfaceVariant" style={styles.hint}>
        {t('detail.correctHint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.xs,
  },
  title: { paddingVertical: SPACING.sm },
  // The label aligns with the card's content on either side.
  link: { marginHorizontal: -SPACING.sm },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
  hint: { marginTop: SPACING.xs, paddingLeft: SPACING.xs },
});
