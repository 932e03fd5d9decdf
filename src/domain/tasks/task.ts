import type { IsoDate } from '../dates/calendar';
import type { LocalTime } from '../dates/localTime';
import type { IsoInstant } from '../dates/zonedTime';

export const TASK_COLORS = [
  'green',
  'blue',
  'purple',
  'pink',
  'orange',
  'yellow',
  'lime',
  'gray',
] as const;
export const DEFAULT_TASK_COLOR: TaskColor = 'green';
export const RECURRENCE_MODES = ['daily', 'weekdays', 'interval', 'monthly'] as const;
export const REMINDER_OFFSETS_MIN = [0, 5, 10, 15, 30, 60] as const;

export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTES_LENGTH = 500;
export const DURATION_RANGE_MIN = { min: 1, max: 720 };
export const REMINDER_OFFSET_RANGE_MIN = { min: 0, max: 60 };
export const EVERY_N_DAYS_RANGE = { min: 2, max: 30 };
export const DAY_OF_MONTH_RANGE = { min: 1, max: 31 };

export type TaskColor = (typeof TASK_COLORS)[number];
type RecurrenceMode = (typeof RECURRENCE_MODES)[number];

/** `weekdays`, `everyNDays` and `dayOfMonth` each apply to their own mode only. */
export interface Recurrence {
  mode: RecurrenceMode;
  /** 0 is Sunday. */
  weekdays: number[];
  everyNDays: number;
  /** A shorter month uses its last day. */
  dayOfMonth: number;
  startDate: IsoDate;
}

export interface Schedule {
  recurrence: Recurrence;
  paused: boolean;
}

/** The schedule that applied from the day after the previous period through `endDate`. */
export interface SchedulePeriod extends Schedule {
  endDate: IsoDate;
}

interface TaskFields {
  id: string;
  title: string;
  notes: string;
  startTime: LocalTime | null;
  durationMin: number | null;
  reminderEnabled: boolean;
  reminderOffsetMin: number;
  alarm: boolean;
  color: TaskColor;
  createdAt: IsoInstant;
  updatedAt: IsoInstant;
}

export interface RepeatingTask extends TaskFields, Schedule {
  kind: 'repeating';
  /** Earlier schedules, oldest first. */
  scheduleHistory: SchedulePeriod[];
  /** The date of the latest imported mark. Another import leaves earlier dates as they are. */
  importedThroughDate?: IsoDate;
  date: null;
  completedAt: null;
}

export interface OneTimeTask extends TaskFields {
  kind: 'oneTime';
  recurrence: null;
  paused: false;
  date: IsoDate | null;
  completedAt: IsoInstant | null;
}

export interface CompletedTodo extends OneTimeTask {
  completedAt: IsoInstant;
}

export type Task = RepeatingTask | OneTimeTask;
export type TaskKind = Task['kind'];

export function isRepeatingTask(task: Task): task is RepeatingTask {
  return task.kind === 'repeating';
}

export function isOneTimeTask(task: Task): task is OneTimeTask {
  return task.kind === 'oneTime';
}

export function isCompletedTodo(task: Task): task is CompletedTodo {
  return task.completedAt !== null;
}

/** Counts code points, so that an emoji outside the basic plane counts once. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Returns a daily recurrence; `overrides` selects another mode. */
export function createRecurrence(
  startDate: IsoDate,
  overrides: Partial<Recurrence> = {},
): Recurrence {
  return {
    mode: 'daily',
    weekdays: [],
    everyNDays: EVERY_N_DAYS_RANGE.min,
    dayOfMonth: DAY_OF_MONTH_RANGE.min,
    startDate,
    ...overrides,
  };
}
