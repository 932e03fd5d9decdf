import CheckCheck from 'lucide-react-native/icons/check-check';
import ListTodo from 'lucide-react-native/icons/list-todo';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';
import { ListHeader } from '../components/layout/ListHeader';
import { TabHeader } from '../components/layout/TabHeader';
import { groupOpenTodos } from '../domain/tasks/taskGroups';
import { HistoryProgress } from '../features/storage/HistoryProgress';
import { TaskSectionList } from '../features/tasks/TaskSectionList';
import { TodoRow } from '../features/tasks/TodoRow';
import { useCompletedTodos } from '../features/tasks/useCompletedTodos';
import { useLeavingTodos } from '../features/tasks/useLeavingTodos';
import { useAppState, useToday } from '../store/hooks';

export function TodoScreen(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'tasks' });
  const tasks = useAppState((state) => state.data.tasks);
  const leavingTodos = useLeavingTodos();
  const { overdue, upcoming, noDate } = groupOpenTodos([...tasks, ...leavingTodos], useToday());
  const [isExpanded, setIsExpanded] = useState(false);
  const completed = useCompletedTodos(isExpanded, leavingTodos);
  const openCount = overdue.length + upcoming.length + noDate.length;
  const isEmpty = openCount + completed.count === 0;

  return (
    <TaskSectionList
      Row={TodoRow}
      sections={[
        { title: t('todo.overdue'), color: 'overdue', tasks: overdue },
        { title: t('todo.upcoming'), tasks: upcoming },
        { title: t('todo.noDate'), tasks: noDate },
        {
          title: t('todo.completed'),
          tasks: completed.todos,
          count: completed.count,
          isExpanded,
          onToggle: () => setIsExpanded(!isExpanded),
        },
      ]}
      header={
        <ListHeader>
          <TabHeader
            title={t('tabs.Todo')}
            caption={
              openCount === 0 ? t('todo.emptyCaption') : t('todo.openCount', { count: openCount })
            }
          />
          {openCount === 0 && (
            <EmptyState
              icon={isEmpty ? ListTodo : CheckCheck}
              title={t(isEmpty ? 'todo.emptyTitle' : 'todo.allDoneTitle')}
              message={t(isEmpty ? 'todo.emptyMessage' : 'todo.allDoneMessage')}
            />
          )}
        </ListHeader>
      }
      footer={completed.isLoading ? <HistoryProgress /> : null}
    />
  );
}
