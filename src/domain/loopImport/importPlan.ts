import type { IsoDate } from '../dates/calendar';
import { getMark, type Mark } from '../history/marks';
import type { TaskData } from '../plannerData';
import type { ProgressReporter } from '../progressReporter';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH, type Recurrence } from '../tasks/task';
import { type HabitIdentity, identifyHabits } from './habitIdentity';
import { proposeRecurrence } from './habitSchedule';
import type { LoopHabit } from './loopExport';

/** What importing one habit would do. With an `existingTask`, only `newMarks` applies. */
export interface HabitPlan extends HabitIdentity {
  title: string;
  notes: string;
  isTitleShortened: boolean;
  areNotesShortened: boolean;
  recurrence: Recurrence;
  /** Oldest first. */
  newMarks: Map<IsoDate, Mark>;
  /** Marks of the export that are not imported because the app's own state of that date applies. */
  conflictCount: number;
}

function shortenText(text: string, maxLength: number): string {
  const characters = [...text];
  if (characters.length <= maxLength) return text;
  return `${characters.slice(0, maxLength - 1).join('')}…`;
}

function mergeMarks(
  { habit, existingTask }: HabitIdentity,
  { history }: TaskData,
): Pick<HabitPlan, 'newMarks' | 'conflictCount'> {
  if (!existingTask) return { newMarks: habit.marks, conflictCount: 0 };
  const newMarks = new Map<IsoDate, Mark>();
  if (existingTask.kind !== 'repeating') return { newMarks, conflictCount: habit.marks.size };

  let conflictCount = 0;
  for (const [date, mark] of habit.marks) {
    const existingMark = getMark(history, existingTask.id, date);
    const isNewDate = date > (existingTask.importedThroughDate ?? '');
    if (existingMark === undefined && isNewDate) newMarks.set(date, mark);
    else if (existingMark !== mark) conflictCount += 1;
  }
  return { newMarks, conflictCount };
}

function planHabit(identity: HabitIdentity, data: TaskData, today: IsoDate): HabitPlan {
  const { habit } = identity;
  const fullTitle = habit.name.replace(/\s+/g, ' ') || `#${habit.position}`;
  const fullNotes = [habit.question, habit.description].filter(Boolean).join('\n');
  const title = shortenText(fullTitle, MAX_TITLE_LENGTH);
  const notes = shortenText(fullNotes, MAX_NOTES_LENGTH);
  return {
    ...identity,
    ...mergeMarks(identity, data),
    title,
    notes,
    isTitleShortened: title !== fullTitle,
    areNotesShortened: notes !== fullNotes,
    recurrence: proposeRecurrence(habit, today),
  };
}

/** `data` must be fully loaded. */
export async function planImport(
  habits: LoopHabit[],
  data: TaskData,
  today: IsoDate,
  reportProgress: ProgressReporter,
): Promise<HabitPlan[]> {
  const plans: HabitPlan[] = [];
  for (const identity of identifyHabits(habits, data)) {
    plans.push(planHabit(identity, data, today));
    await reportProgress(plans.length / habits.length);
  }
  return plans;
}

export function hasChanges({ existingTask, newMarks }: HabitPlan): boolean {
  return !existingTask || newMarks.size > 0;
}

/** The user can deselect every proposed weekday. Such a plan cannot be imported. */
export function lacksWeekday({ recurrence }: HabitPlan): boolean {
  return recurrence.mode === 'weekdays' && recurrence.weekdays.length === 0;
}
