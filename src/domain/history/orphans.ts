import type { TaskData } from '../plannerData';
import { listMonthRecords } from './history';

/** Counts the loaded completions and skips whose task does not exist. No rule reads them. */
export function countOrphanedMarks({ tasks, history }: TaskData): number {
  const taskIds = new Set(tasks.map((task) => task.id));
  return listMonthRecords(history)
    .flatMap(({ completions, skips }) => [...completions, ...skips])
    .filter((mark) => !taskIds.has(mark.taskId)).length;
}
