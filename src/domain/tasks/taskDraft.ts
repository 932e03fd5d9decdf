import { getDayOfMonth, type IsoDate } from '../dates/calendar';
import type { LocalTime } from '../dates/localTime';
import { toIsoInstant, type ZonedNow } from '../dates/zonedTime';
import { changeSchedule } from './schedule';
import {
  countCharacters,
  createRecurrence,
  DEFAULT_TASK_COLOR,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  type Recurrence,
  type Task,
  type TaskColor,
  type TaskKind,
} from './task';

/** Matches any character except white space and the zero-width characters that `trim` keeps. */
const VISIBLE_CHARACTER_PATTERN = /[^\s\u200B-\u200F\u2060]/;

/** The editor's values. It keeps both `recurrence` and `date`, so switching `kind` loses neither. */
export interface TaskDraft {
  kind: TaskKind;
  title: string;
  notes: string;
  recurrence: Recurrence;
  date: IsoDate | null;
  startTime: LocalTime | null;
  durationMin: number | null;
  reminderEnabled: boolean;
  reminderOffsetMin: number;
  alarm: boolean;
  color: TaskColor;
}

export interface TaskDraftErrors {
  title?: 'titleRequired' | 'titleTooLong';
  notes?: 'notesTooLong';
  weekdays?: 'weekdayRequired';
  reminder?: 'reminderNeedsTime' | 'reminderNeedsDate' | 'reminderNeedsDateAndTime';
}

function createInitialRecurrence(startDate: IsoDate): Recurrence {
  return createRecurrence(startDate, { dayOfMonth: getDayOfMonth(startDate) });
}

/** A repeating task starts on the `date` of `initialValues`, or else today. */
export function createNewDraft(
  initialValues: Partial<TaskDraft>,
  today: IsoDate,
  reminderOffsetMin: number,
): TaskDraft {
  return {
    kind: 'repeating',
    title: '',
    notes: '',
    recurrence: createInitialRecurrence(initialValues.date ?? today),
    date: null,
    startTime: null,
    durationMin: null,
    reminderEnabled: false,
    reminderOffsetMin,
    alarm: false,
    color: DEFAULT_TASK_COLOR,
    ...initialValues,
  };
}

export function toTaskDraft(task: Task, today: IsoDate): TaskDraft {
  return {
    kind: task.kind,
    title: task.title,
    notes: task.notes,
    recurrence: task.recurrence ?? createInitialRecurrence(today),
    date: task.date,
    startTime: task.startTime,
    durationMin: task.durationMin,
    reminderEnabled: task.reminderEnabled,
    reminderOffsetMin: task.reminderOffsetMin,
    alarm: task.alarm,
    color: task.color,
  };
}

function validateReminder(draft: TaskDraft): TaskDraftErrors['reminder'] {
  const needsDate = draft.kind === 'oneTime' && draft.date === null;
  const needsTime = draft.startTime === null;
  if (needsDate) return needsTime ? 'reminderNeedsDateAndTime' : 'reminderNeedsDate';
  return needsTime ? 'reminderNeedsTime' : undefined;
}

/** Returns an empty object for a valid `draft`. The pickers keep the numeric fields in range. */
export function validateTaskDraft(draft: TaskDraft): TaskDraftErrors {
  const { recurrence } = draft;
  const errors: TaskDraftErrors = {};

  const titleLength = countCharacters(draft.title.trim());
  if (!VISIBLE_CHARACTER_PATTERN.test(draft.title)) errors.title = 'titleRequired';
  if (titleLength > MAX_TITLE_LENGTH) errors.title = 'titleTooLong';
  if (countCharacters(draft.notes.trim()) > MAX_NOTES_LENGTH) errors.notes = 'notesTooLong';

  const usesWeekdays = draft.kind === 'repeating' && recurrence.mode === 'weekdays';
  if (usesWeekdays && recurrence.weekdays.length === 0) errors.weekdays = 'weekdayRequired';

  const reminderError = draft.reminderEnabled ? validateReminder(draft) : undefined;
  if (reminderError) errors.reminder = reminderError;
  return errors;
}

export function createTaskFromDraft(draft: TaskDraft, id: string, now: ZonedNow): Task {
  const { kind, recurrence, date, ...draftFields } = draft;
  const createdAt = toIsoInstant(now.epochMs);
  const fields = {
    ...draftFields,
    id,
    title: draft.title.trim(),
    notes: draft.notes.trim(),
    paused: false,
    completedAt: null,
    createdAt,
    updatedAt: createdAt,
  } as const;
  if (kind === 'oneTime') return { ...fields, kind, date, recurrence: null };

  return { ...fields, kind, date: null, recurrence, scheduleHistory: [] };
}

/** A change of `kind` resets the schedule history, the paused state and the completed state. */
export function applyDraft(task: Task, draft: TaskDraft, now: ZonedNow): Task {
  const editedTask = { ...createTaskFromDraft(draft, task.id, now), createdAt: task.createdAt };
  if (task.kind === 'oneTime' && editedTask.kind === 'oneTime') {
    return { ...editedTask, completedAt: task.completedAt };
  }
  if (task.kind === 'repeating' && editedTask.kind === 'repeating') {
    const schedule = { recurrence: editedTask.recurrence, paused: task.paused };
    const { scheduleHistory } = changeSchedule(task, schedule, now.date);
    return { ...task, ...editedTask, ...schedule, scheduleHistory };
  }
  return editedTask;
}
