import { addDays, type IsoDate, SHORTEST_MONTH_DAY_COUNT } from '../../domain/dates/calendar';
import { isSameSchedule, listNextDates } from '../../domain/tasks/schedule';
import type { RepeatingTask, Task } from '../../domain/tasks/task';
import { t } from '../../i18n';
import { formatShortDate } from '../../i18n/format';

const PREVIEW_DATE_COUNT = 3;

function formatNextDate(date: IsoDate, today: IsoDate): string {
  if (date === today) return t('editor.nextToday');
  return date === addDays(today, 1) ? t('editor.nextTomorrow') : formatShortDate(date, today);
}

/** Tells the user what the schedule of `previewTask` will do, one sentence per line. */
export function describeSchedule(
  previewTask: RepeatingTask,
  savedTask: Task | undefined,
  today: IsoDate,
): string {
  if (previewTask.paused) return t('editor.pausedHint');
  const nextDates = listNextDates(previewTask, today, PREVIEW_DATE_COUNT);
  if (nextDates.length === 0) return t('editor.chooseDays');

  const { mode, dayOfMonth } = previewTask.recurrence;
  const keepsPastSchedule =
    savedTask?.kind === 'repeating' &&
    !isSameSchedule(savedTask, previewTask) &&
    previewTask.scheduleHistory.length > 0;
  const lines = [
    t('editor.nextDates', {
      dates: nextDates.map((date) => formatNextDate(date, today)).join(', '),
    }),
    mode === 'monthly' && dayOfMonth > SHORTEST_MONTH_DAY_COUNT && t('editor.shortMonthHint'),
    keepsPastSchedule && t('editor.appliesFromToday'),
  ];
  return lines.filter(Boolean).join('\n');
}
