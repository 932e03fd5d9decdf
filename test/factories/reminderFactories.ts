import type { OneTimeTask, RepeatingTask } from '../../src/domain/tasks/task';
import { buildRepeatingTask, buildTodo } from './plannerFactories';

const REMINDER_FIELDS = { startTime: '09:00', reminderEnabled: true, reminderOffsetMin: 10 };

/** Daily at 09:00, with a reminder at 08:50. */
export function buildReminderTask(overrides: Partial<RepeatingTask> = {}): RepeatingTask {
  return buildRepeatingTask({ ...REMINDER_FIELDS, ...overrides });
}

/** On `date` at 09:00, with a reminder at 08:50. */
export function buildReminderTodo(date: string, overrides: Partial<OneTimeTask> = {}): OneTimeTask {
  return buildTodo({ ...REMINDER_FIELDS, date, ...overrides });
}

/** Daily tasks titled "Task 0" and up, with reminders on the hour from 09:00. At most 15. */
export function buildHourlyTasks(taskCount: number): RepeatingTask[] {
  return Array.from({ length: taskCount }, (_, index) =>
    buildReminderTask({
      title: `Task ${index}`,
      startTime: `${String(9 + index).padStart(2, '0')}:00`,
      reminderOffsetMin: 0,
    }),
  );
}
