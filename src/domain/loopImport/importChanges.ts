import type { IsoDate } from '../dates/calendar';
import { toIsoInstant, type ZonedNow } from '../dates/zonedTime';
import { addRecords } from '../history/history';
import { type Completion, type Skip, toOccurrenceId } from '../history/records';
import type { TaskData } from '../plannerData';
import type { ProgressReporter } from '../progressReporter';
import type { RepeatingTask, Task } from '../tasks/task';
import { findNearestTaskColor } from './habitColor';
import { createScheduleHistory } from './habitSchedule';
import type { HabitPlan } from './importPlan';

/** The additions that a list of plans makes. */
export interface ImportChanges {
  newTasks: RepeatingTask[];
  completions: Completion[];
  skips: Skip[];
  importedThroughDates: Map<string, IsoDate>;
}

function createHabitTask(plan: HabitPlan, now: ZonedNow): RepeatingTask {
  const { habit, taskId, title, notes, recurrence } = plan;
  const createdAt = toIsoInstant(now.epochMs);
  return {
    id: taskId,
    title,
    notes,
    kind: 'repeating',
    recurrence,
    paused: habit.isArchived,
    scheduleHistory: createScheduleHistory(habit, recurrence, now.date),
    color: findNearestTaskColor(habit.color),
    startTime: null,
    durationMin: null,
    reminderEnabled: false,
    reminderOffsetMin: 0,
    alarm: false,
    date: null,
    completedAt: null,
    createdAt,
    updatedAt: createdAt,
  };
}

export async function createImportChanges(
  plans: HabitPlan[],
  now: ZonedNow,
  reportProgress: ProgressReporter,
): Promise<ImportChanges> {
  const changes: ImportChanges = {
    newTasks: [],
    completions: [],
    skips: [],
    importedThroughDates: new Map(),
  };
  const completedAt = toIsoInstant(now.epochMs);
  for (const [index, plan] of plans.entries()) {
    const { taskId } = plan;
    if (!plan.existingTask) changes.newTasks.push(createHabitTask(plan, now));
    for (const [date, mark] of plan.newMarks) {
      const occurrence = { taskId, date };
      if (mark === 'skipped') changes.skips.push(occurrence);
      else changes.completions.push({ id: toOccurrenceId(occurrence), taskId, date, completedAt });
      changes.importedThroughDates.set(taskId, date);
    }
    await reportProgress((index + 1) / plans.length);
  }
  return changes;
}

export function applyImportChanges<Data extends TaskData>(
  data: Data,
  changes: ImportChanges,
): Data {
  const { newTasks, completions, skips, importedThroughDates } = changes;
  const tasks = [...data.tasks, ...newTasks].map((task): Task => {
    const importedThroughDate = importedThroughDates.get(task.id);
    return importedThroughDate && task.kind === 'repeating'
      ? { ...task, importedThroughDate }
      : task;
  });
  return { ...data, tasks, history: addRecords(data.history, { completions, skips }) };
}
