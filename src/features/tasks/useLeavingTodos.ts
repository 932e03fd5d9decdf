import { useEffect, useState } from 'react';

import { type CompletedTodo, isCompletedTodo } from '../../domain/tasks/task';
import { findTask } from '../../domain/tasks/taskCollection';
import type { AppState } from '../../store/appState';
import { useAppContext } from '../../store/hooks';
import { DURATIONS_MS } from '../../theme/tokens';

function listNewlyCompletedTodos(state: AppState, previous: AppState): CompletedTodo[] {
  if (state.data.tasks === previous.data.tasks) return [];
  return previous.data.tasks
    .flatMap(({ id }) => findTask(state.data, id) ?? [])
    .filter(isCompletedTodo);
}

/** Lists the to-dos completed a moment ago, whose rows stay in their section until they collapse. */
export function useLeavingTodos(): CompletedTodo[] {
  const { store } = useAppContext();
  const [leavingTodos, setLeavingTodos] = useState<CompletedTodo[]>([]);

  useEffect(
    () =>
      store.subscribe((state, previous) => {
        const todos = listNewlyCompletedTodos(state, previous);
        if (todos.length > 0) setLeavingTodos((current) => [...current, ...todos]);
      }),
    [store],
  );

  useEffect(() => {
    if (leavingTodos.length === 0) return;
    const exitTimeout = setTimeout(
      () => setLeavingTodos([]),
      DURATIONS_MS.completedRowDelay + DURATIONS_MS.rowExit,
    );
    return () => clearTimeout(exitTimeout);
  }, [leavingTodos]);

  // A to-do that has been reopened or deleted meanwhile is another object, or none.
  return leavingTodos.filter((todo) => findTask(store.getState().data, todo.id) === todo);
}
