import type { TimerState } from '../src/domain/focus/timerState';
import type { OneTimeTask, RepeatingTask } from '../src/domain/tasks/task';
import { buildRepeatingTask, buildTodo } from './factories';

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

/** A first focus phase of 25 minutes. */
export function buildTimerEndingAt(endsAt: string): TimerState {
  return {
    status: 'running',
    phase: 'focus',
    intervalIndex: 0,
    taskId: null,
    plannedMin: 25,
    startedAt: new Date(Date.parse(endsAt) - 25 * 60_000).toISOString(),
    endsAt,
    remainingSec: 1500,
    scheduledNotificationId: `timer:${endsAt}`,
  };
}
