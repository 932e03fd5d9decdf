import { useMemo } from 'react';

import { ALL_MONTHS } from '../../domain/history/history';
import type { CompletedTodo } from '../../domain/tasks/task';
import { listCompletedTodos } from '../../domain/tasks/taskGroups';
import { useAppState } from '../../store/hooks';
import { selectCompletedTodoCount } from '../../store/selectors';
import { useIsHistoryLoaded } from '../../store/useIsHistoryLoaded';

interface CompletedTodos {
  count: number;
  /** Empty unless the section is expanded. */
  todos: CompletedTodo[];
  isLoading: boolean;
}

/** Old completed to-dos are in segments, which load only when the section is expanded. */
export function useCompletedTodos(
  isExpanded: boolean,
  leavingTodos: CompletedTodo[],
): CompletedTodos {
  const count = useAppState(selectCompletedTodoCount);
  const isLoaded = useIsHistoryLoaded(isExpanded ? ALL_MONTHS : null);
  const history = useAppState((state) => (isExpanded ? state.data.history : null));
  const todos = useMemo(() => (history ? listCompletedTodos(history) : []), [history]);
  return {
    count: count - leavingTodos.length,
    todos: todos.filter((todo) => !leavingTodos.includes(todo)),
    isLoading: !isLoaded,
  };
}
