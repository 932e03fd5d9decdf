import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { IsoDate } from '../domain/dates/calendar';
import type { Settings } from '../domain/settings/settings';
import type { Task } from '../domain/tasks/task';
import { findTask } from '../domain/tasks/taskCollection';
import type { AppContext } from './appContext';
import type { AppState } from './appState';

export const AppContextProvider = createContext<AppContext | null>(null);

/** Returns the value that actions take as their first parameter. It never changes. */
export function useAppContext(): AppContext {
  const context = useContext(AppContextProvider);
  if (context === null) throw new Error('useAppContext requires an AppContextProvider ancestor.');
  return context;
}

/** `selector` must return a stable reference; wrap one that builds a value in `useShallow`. */
export function useAppState<Selected>(selector: (state: AppState) => Selected): Selected {
  return useStore(useAppContext().store, selector);
}

export function useToday(): IsoDate {
  return useAppState((state) => state.now.date);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useAppState((state) => state.data.settings[name]);
}

export function useTask(taskId: string | null | undefined): Task | undefined {
  return useAppState((state) => (taskId ? findTask(state.data, taskId) : undefined));
}
