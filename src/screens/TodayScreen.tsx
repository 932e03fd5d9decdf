import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { EmptyState } from '../components/EmptyState';
import { ListHeader } from '../components/layout/ListHeader';
import { TabList } from '../components/layout/TabList';
import { getWeekStartDate, toIsoMonth } from '../domain/dates/calendar';
import { PermissionBanner } from '../features/reminders/PermissionBanner';
import { DamageBanner } from '../features/storage/DamageBanner';
import { HistoryProgress } from '../features/storage/HistoryProgress';
import { DayCard } from '../features/today/DayCard';
import { DayHeader } from '../features/today/DayHeader';
import { DayRow } from '../features/today/DayRow';
import { selectDayTasks } from '../features/today/selectDayTasks';
import { TaskTemplates } from '../features/today/TaskTemplates';
import { useAppState, useSetting, useToday } from '../store/hooks';
import { selectHasNoTasks } from '../store/selectors';
import { useIsHistoryLoaded } from '../store/useIsHistoryLoaded';
import { SPACING } from '../theme/tokens';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const date = useAppState((state) => state.selectedDate) ?? today;
  const isToday = date === today;
  const weekStartDate = getWeekStartDate(date, useSetting('weekStart'));
  const isWeekLoaded = useIsHistoryLoaded(toIsoMonth(weekStartDate));
  const tasks = useAppState(
    useShallow((state) => (isWeekLoaded ? selectDayTasks(state, date) : [])),
  );
  const isFirstUse = useAppState(selectHasNoTasks) && isToday;

  const emptyState = (
    <View>
      <EmptyState
        icon={Sunrise}
        title={t(isToday ? 'today.emptyTitle' : 'today.emptyDayTitle')}
        message={t(isToday ? 'today.emptyMessage' : 'today.emptyDayMessage')}
      />
      {isFirstUse && <TaskTemplates />}
    </View>
  );

  return (
    <TabList
      data={tasks}
      keyExtractor={(task) => task.id}
      renderItem={({ item, index }) => (
        <DayRow task={item} date={date} isFirst={index === 0} isLast={index === tasks.length - 1} />
      )}
      ListHeaderComponent={
        <ListHeader>
          <DayHeader date={date} />
          <PermissionBanner />
          <DamageBanner />
          {!isFirstUse && <DayCard date={date} />}
        </ListHeader>
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={isWeekLoaded ? emptyState : <HistoryProgress />}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.md },
});
