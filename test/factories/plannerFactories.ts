import { toEpochMs, toZonedNow } from '../../src/domain/dates/zonedTime';
import { addRecords, type HistoryRecords } from '../../src/domain/history/history';
import type { Completion, FocusSession } from '../../src/domain/history/records';
import { createEmptyData, type PlannerData } from '../../src/domain/plannerData';
import type { Settings } from '../../src/domain/settings/settings';
import {
  createRecurrence,
  type OneTimeTask,
  type Recurrence,
  type RepeatingTask,
  type Task,
} from '../../src/domain/tasks/task';
import { addTask } from '../../src/domain/tasks/taskCollection';

export const REGIONAL_SETTINGS = { timeZone: 'Europe/London', weekStart: 1, use24h: true };

const TASK_FIELDS = {
  notes: '',
  startTime: null,
  durationMin: null,
  reminderEnabled: false,
  reminderOffsetMin: 0,
  alarm: false,
  color: 'green',
  paused: false,
  date: null,
  completedAt: null,
  createdAt: '2027-03-01T00:00:00.000Z',
  updatedAt: '2027-03-01T00:00:00.000Z',
} as const;

/** `dateTime` is a wall-clock time in `timeZone`, such as `2027-03-17 10:06`. */
export function buildNow(dateTime: string, timeZone = REGIONAL_SETTINGS.timeZone) {
  const epochMs = toEpochMs(dateTime.slice(0, 10), dateTime.slice(11, 16), timeZone);
  return toZonedNow(epochMs + Number(dateTime.slice(17)) * 1000, timeZone);
}

export function buildRecurrence(overrides: Partial<Recurrence> = {}): Recurrence {
  return createRecurrence('2027-03-01', overrides);
}

/** Daily from Monday 1 March 2027. The default id is the title. */
export function buildRepeatingTask(overrides: Partial<RepeatingTask> = {}): RepeatingTask {
  const title = overrides.title ?? 'Morning run';
  return {
    ...TASK_FIELDS,
    id: title,
    title,
    kind: 'repeating',
    recurrence: buildRecurrence(),
    scheduleHistory: [],
    ...overrides,
  };
}

/** Open and undated. The default id is the title. */
export function buildTodo(overrides: Partial<OneTimeTask> = {}): OneTimeTask {
  const title = overrides.title ?? 'Pay rent';
  return { ...TASK_FIELDS, id: title, title, kind: 'oneTime', recurrence: null, ...overrides };
}

export function buildCompletions(task: Task, dates: string[]): Completion[] {
  return dates.map((date) => ({
    id: `${task.id} ${date}`,
    taskId: task.id,
    date,
    completedAt: `${date}T08:00:00.000Z`,
  }));
}

export function buildSkips(task: Task, dates: string[]) {
  return dates.map((date) => ({ taskId: task.id, date }));
}

/** A completed 25-minute focus phase. */
export function buildFocusSession(overrides: Partial<FocusSession> = {}): FocusSession {
  const date = overrides.date ?? '2027-03-17';
  return {
    id: `session ${date}`,
    taskId: null,
    phase: 'focus',
    plannedMin: 25,
    actualSec: 1500,
    date,
    startedAt: `${date}T09:00:00.000Z`,
    endedAt: `${date}T09:25:00.000Z`,
    completed: true,
    ...overrides,
  };
}

export interface DataOptions
  extends
    Partial<Omit<HistoryRecords, 'completedTodos'>>,
    Partial<Pick<PlannerData, 'tasks' | 'snoozes' | 'timerState'>> {
  settings?: Partial<Settings>;
}

/** `tasks` may include completed to-dos. */
export function buildData(options: DataOptions = {}): PlannerData {
  const { tasks = [], snoozes = [], timerState = null, settings, ...records } = options;
  const emptyData = createEmptyData(REGIONAL_SETTINGS);
  return tasks.reduce(addTask<PlannerData>, {
    tasks: [],
    history: addRecords({}, records),
    snoozes,
    timerState,
    settings: { ...emptyData.settings, ...settings },
  });
}
