import type { IsoDate, IsoMonth } from '../../domain/dates/calendar';
import { toLocalDate } from '../../domain/dates/zonedTime';
import { concatRecords, listMonthRecords } from '../../domain/history/history';
import { isOneTimeTask, isRepeatingTask } from '../../domain/tasks/task';
import { type Backup, countUnreadableRecords } from '../../storage/backupFile';

export interface BackupSummary {
  routineCount: number;
  todoCount: number;
  completionCount: number;
  focusSessionCount: number;
  /** Null for a backup without history. */
  dateRange: { startDate: IsoDate; endDate: IsoDate } | null;
  unreadableRecordCount: number;
  unreadableMonths: IsoMonth[];
}

export function summarizeBackup(backup: Backup, timeZone: string): BackupSummary {
  const { tasks, history } = backup.data;
  const records = concatRecords(listMonthRecords(history));
  const taskIds = new Set(tasks.map((task) => task.id));
  const datedRecords = [...records.completions, ...records.skips, ...records.focusSessions];
  const dates = [
    ...new Set([
      ...datedRecords.map((record) => record.date),
      ...records.completedTodos.map((todo) => toLocalDate(todo.completedAt, timeZone)),
    ]),
  ].sort();
  const [startDate, endDate] = [dates[0], dates.at(-1)];
  return {
    routineCount: tasks.filter(isRepeatingTask).length,
    todoCount: tasks.filter(isOneTimeTask).length + records.completedTodos.length,
    completionCount: records.completions.filter(({ taskId }) => taskIds.has(taskId)).length,
    focusSessionCount: records.focusSessions.filter(({ phase }) => phase === 'focus').length,
    dateRange: startDate && endDate ? { startDate, endDate } : null,
    unreadableRecordCount: countUnreadableRecords(backup),
    unreadableMonths: backup.unreadableMonths,
  };
}
