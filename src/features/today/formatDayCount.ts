import type { CompletionCount } from '../../domain/tasks/taskStatus';
import { t } from '../../i18n';

/** Returns "3 of 7 done", "Nothing due" or, for an untouched future day, "7 planned". */
export function formatDayCount(
  { completedCount, dueCount }: CompletionCount,
  isFuture: boolean,
): string {
  if (dueCount === 0) return t('today.nothingDue');
  return isFuture && completedCount === 0
    ? t('today.plannedCount', { count: dueCount })
    : t('today.doneCount', { completedCount, dueCount });
}
