import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskCheckbox } from '../../components/TaskCheckbox';
import type { IsoDate } from '../../domain/dates/calendar';
import { isDatedBefore, isInProgress } from '../../domain/tasks/dayPlan';
import type { Task } from '../../domain/tasks/task';
import { getTaskStatus } from '../../domain/tasks/taskStatus';
import { formatShortDate, joinFacts } from '../../i18n/format';
import { useAppContext, useAppState, useSetting, useToday } from '../../store/hooks';
import {
  createCompletionCommand,
  createMoveCommand,
  createSkipCommand,
  type TaskCommand,
} from '../tasks/taskCommands';
import { TaskRow } from '../tasks/TaskRow';
import { type RowPosition, TaskSlice } from '../tasks/TaskSlice';
import { formatTaskTime } from '../tasks/taskText';
import { StartFocusButton } from './StartFocusButton';

const APPEARANCES = {
  done: 'done',
  skipped: 'inactive',
  open: 'normal',
  notDue: 'normal',
} as const;

interface DayRowProps extends RowPosition {
  task: Task;
  /** Every action of the row applies to this date, even if midnight has passed since it rendered. */
  date: IsoDate;
}

export const DayRow = memo(function DayRow({ task, date, ...position }: DayRowProps): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const today = useToday();
  const use24h = useSetting('use24h');
  const status = useAppState(({ data }) => getTaskStatus(data.history, task, date));
  const isCurrent = useAppState(
    ({ now }) => status === 'open' && date === now.date && isInProgress(task, now),
  );

  const isDone = status === 'done';
  const overdueDate = isDatedBefore(task, date) ? task.date : null;
  const canChangeCompletion = task.kind === 'oneTime' || date <= today || isDone;
  const completionCommand = createCompletionCommand(context, task, date, status);

  function getDetail(): string {
    if (overdueDate === null) return joinFacts(formatTaskTime(task, use24h));
    return joinFacts(
      isDone ? null : t('tasks.status.overdue'),
      formatShortDate(overdueDate, today),
    );
  }

  function getTag(): string | undefined {
    if (status === 'skipped') return t('tasks.status.skipped');
    return isCurrent ? t('tasks.status.now') : undefined;
  }

  function getDeferCommand(): TaskCommand | undefined {
    if (isDone) return undefined;
    if (task.kind === 'repeating') return createSkipCommand(context, task, date, status);
    return date <= today ? createMoveCommand(context, task) : undefined;
  }

  return (
    <TaskSlice task={task} {...position}>
      {() => (
        <TaskRow
          task={task}
          detail={getDetail()}
          detailColor={overdueDate !== null && !isDone ? 'overdue' : undefined}
          appearance={isCurrent ? 'current' : APPEARANCES[status]}
          tag={getTag()}
          leadingControl={
            <TaskCheckbox
              // A new checkbox does not animate from another day's state.
              key={date}
              label={task.title}
              shape={task.kind === 'repeating' ? 'round' : 'square'}
              color={status === 'skipped' ? 'gray' : task.color}
              isChecked={isDone}
              isDisabled={!canChangeCompletion}
              onChange={completionCommand.onTrigger}
            />
          }
          trailingControl={isCurrent && <StartFocusButton task={task} />}
          swipeRightCommand={canChangeCompletion ? completionCommand : undefined}
          swipeLeftCommand={getDeferCommand()}
        />
      )}
    </TaskSlice>
  );
});
