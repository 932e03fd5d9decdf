import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { ScrollScreen } from '../components/layout/ScrollScreen';
import { StackHeader } from '../components/layout/StackHeader';
import { MonthGrid } from '../components/pickers/MonthGrid';
import { toIsoMonth } from '../domain/dates/calendar';
import { HistoryDay } from '../features/detail/HistoryDay';
import { HistoryLegend } from '../features/detail/HistoryLegend';
import { MissingTask } from '../features/detail/MissingTask';
import { MonthStats } from '../features/detail/MonthStats';
import { TaskHeading } from '../features/detail/TaskHeading';
import { HistoryProgress } from '../features/storage/HistoryProgress';
import type { RootScreenProps } from '../navigation/routes';
import { useSetting, useTask, useToday } from '../store/hooks';
import { useIsHistoryLoaded } from '../store/useIsHistoryLoaded';
import { SIZES, SPACING } from '../theme/tokens';

export function TaskHistoryScreen({
  navigation,
  route,
}: RootScreenProps<'TaskHistory'>): ReactElement {
  const { t } = useTranslation();
  const task = useTask(route.params.taskId);
  const weekStart = useSetting('weekStart');
  const currentMonth = toIsoMonth(useToday());
  const [month, setMonth] = useState(currentMonth);
  const isLoaded = useIsHistoryLoaded(month);
  if (task?.kind !== 'repeating') return <MissingTask onBack={navigation.goBack} />;

  return (
    <ScrollScreen
      header={<StackHeader onBack={navigation.goBack} title={t('detail.allHistory')} />}
    >
      <TaskHeading task={task} />
      <Card style={styles.calendar}>
        <MonthGrid
          month={month}
          maxMonth={currentMonth}
          weekStart={weekStart}
          onMonthChange={setMonth}
          renderDay={(date, isInMonth) =>
            isInMonth && (
              <View style={styles.day}>{isLoaded && <HistoryDay task={task} date={date} />}</View>
            )
          }
        />
        <HistoryLegend color={task.color} />
      </Card>
      {isLoaded ? <MonthStats task={task} month={month} /> : <HistoryProgress />}
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {t('detail.correctHint')}
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingHorizontal: SPACING.sm },
  // Keeps the grid's height while a month loads.
  day: { minHeight: SIZES.touchTarget },
});
