import type { TimerState } from './focus/timerState';
import type { History } from './history/history';
import type { Snooze } from './reminders/snooze';
import { createDefaultSettings, type RegionalSettings, type Settings } from './settings/settings';
import type { Task } from './tasks/task';

export interface TaskData {
  /** Repeating tasks and open to-dos. A completed to-do is in `history`. */
  tasks: Task[];
  history: History;
}

/** Everything that the user entered. Immutable: a change replaces only the parts that it touches. */
export interface PlannerData extends TaskData {
  snoozes: Snooze[];
  timerState: TimerState | null;
  settings: Settings;
}

export function createEmptyData(regionalSettings: RegionalSettings): PlannerData {
  return {
    tasks: [],
    history: {},
    snoozes: [],
    timerState: null,
    settings: createDefaultSettings(regionalSettings),
  };
}
