import { memo, type ReactElement, useState } from 'react';

import { TaskCheckbox } from '../../components/TaskCheckbox';
import { isDatedBefore } from '../../domain/tasks/dayPlan';
import type { OneTimeTask } from '../../domain/tasks/task';
import { useAppContext, useSetting, useToday } from '../../store/hooks';
import { createCompletionCommand } from './taskCommands';
import { TaskRow } from './TaskRow';
import { type RowPosition, TaskSlice } from './TaskSlice';
import { formatTodoDate } from './taskText';

export const TodoRow = memo(function TodoRow({
  task,
  ...position
}: { task: OneTimeTask } & RowPosition): ReactElement {
  const context = useAppContext();
  const today = useToday();
  const use24h = useSetting('use24h');
  const isDone = task.completedAt !== null;
  const [wasOpenOnMount] = useState(!isDone);
  const completionCommand = createCompletionCommand(context, task, today, isDone ? 'done' : 'open');

  return (
    <TaskSlice task={task} isLeaving={wasOpenOnMount && isDone} {...position}>
      {(deleteCommand) => (
        <TaskRow
          task={task}
          detail={formatTodoDate(task, today, use24h)}
          detailColor={!isDone && isDatedBefore(task, today) ? 'overdue' : undefined}
          appearance={isDone ? 'done' : 'normal'}
          leadingControl={
            <TaskCheckbox
              label={task.title}
              shape="square"
              color={task.color}
              isChecked={isDone}
              onChange={completionCommand.onTrigger}
            />
          }
          swipeRightCommand={completionCommand}
          swipeLeftCommand={deleteCommand}
        />
      )}
    </TaskSlice>
  );
});
