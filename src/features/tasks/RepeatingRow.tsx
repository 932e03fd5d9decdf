import Pause from 'lucide-react-native/icons/pause';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { Icon } from '../../components/Icon';
import { addDays, DAYS_PER_WEEK, listDates } from '../../domain/dates/calendar';
import type { RepeatingTask } from '../../domain/tasks/task';
import { countCompletions, getTaskStatus } from '../../domain/tasks/taskStatus';
import { formatShortDate, formatTime, joinFacts } from '../../i18n/format';
import { useAppContext, useAppState, useSetting, useToday } from '../../store/hooks';
import { COLOR_BAR_ROW_INSET, ColorBar } from './ColorBar';
import { StatusDots } from './StatusDots';
import { createPauseCommand } from './taskCommands';
import { TaskRow } from './TaskRow';
import { type RowPosition, TaskSlice } from './TaskSlice';
import { formatRecurrence } from './taskText';

export const RepeatingRow = memo(function RepeatingRow({
  task,
  ...position
}: { task: RepeatingTask } & RowPosition): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const today = useToday();
  const weekStart = useSetting('weekStart');
  const use24h = useSetting('use24h');
  const lastWeek = listDates(addDays(today, 1 - DAYS_PER_WEEK), DAYS_PER_WEEK);
  const statuses = useAppState(
    useShallow(({ data }) => lastWeek.map((date) => getTaskStatus(data.history, task, date))),
  );

  const { startDate } = task.recurrence;
  const detail = joinFacts(
    formatRecurrence(task.recurrence, weekStart),
    task.startTime && formatTime(task.startTime, use24h),
    startDate > today
      ? t('tasks.recurrence.startsOn', { date: formatShortDate(startDate, today) })
      : null,
  );

  function getSpokenDetail(): string | undefined {
    if (task.paused) return t('tasks.status.paused');
    const count = countCompletions(statuses);
    return count.dueCount > 0 ? t('tasks.repeating.lastWeek', { ...count }) : undefined;
  }

  return (
    <TaskSlice task={task} dividerInset={COLOR_BAR_ROW_INSET} {...position}>
      {(deleteCommand) => (
        <TaskRow
          task={task}
          detail={detail}
          spokenDetail={getSpokenDetail()}
          appearance={task.paused ? 'inactive' : 'normal'}
          leading={<ColorBar color={task.paused ? 'gray' : task.color} />}
          trailing={
            task.paused ? (
              <Icon icon={Pause} size="sm" color="onSurfaceVariant" />
            ) : (
              <StatusDots statuses={statuses} color={task.color} />
            )
          }
          swipeRightCommand={createPauseCommand(context, task)}
          swipeLeftCommand={deleteCommand}
        />
      )}
    </TaskSlice>
  );
});
