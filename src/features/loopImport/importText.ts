import { listCompletedDates } from '../../domain/loopImport/habitHistory';
import type { HabitPlan } from '../../domain/loopImport/importPlan';
import type { LoopHabit } from '../../domain/loopImport/loopExport';
import type { LoopImportError } from '../../domain/loopImport/loopImportError';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../domain/tasks/task';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { FILE_LIMIT_MB } from '../backup/backupText';

/** A damaged file can put all of its text in one cell. */
const MAX_QUOTED_LENGTH = 60;

export function formatImportError({ code, location }: LoopImportError): string {
  const { fileName = '', rowNumber = 0, value = '' } = location;
  const isEmptyValue = value === '' && (code === 'invalidValue' || code === 'invalidDate');
  return t(`loopImport.errors.${isEmptyValue ? 'emptyValue' : code}`, {
    fileName,
    location: t('loopImport.location', { fileName, rowNumber }),
    value: value.slice(0, MAX_QUOTED_LENGTH),
    limitMb: FILE_LIMIT_MB,
  });
}

export function formatHabitHistory({ habit, existingTask, newMarks }: HabitPlan): string {
  if (existingTask) return t('loopImport.review.newDays', { count: newMarks.size });
  if (habit.dateRange === null) return t('loopImport.review.noHistory');
  return t('loopImport.review.history', {
    count: listCompletedDates(newMarks).length,
    date: formatDate(habit.dateRange.startDate, 'dayShortMonthYear'),
  });
}

function formatAmountNotice({ target, hasAmounts, frequency }: LoopHabit): string | false {
  if (target === null) return hasAmounts && t('loopImport.notices.amounts');
  const notice = t(`loopImport.notices.${target.type}`, {
    target: `${target.value} ${target.unit}`.trim(),
  });
  if (frequency.intervalDays === 1) return notice;
  return `${notice} ${t('loopImport.notices.periodTarget', { count: frequency.intervalDays })}`;
}

/** Lists everything that the import shortens, leaves out or interprets. */
export function listHabitNotices(plan: HabitPlan): string[] {
  const { habit, conflictCount } = plan;
  const { isArchived, category, noteCount, futureMarkCount } = habit;
  const taskNotices = [
    isArchived && t('loopImport.notices.archived'),
    plan.isTitleShortened && t('loopImport.notices.titleShortened', { count: MAX_TITLE_LENGTH }),
    plan.areNotesShortened && t('loopImport.notices.notesShortened', { count: MAX_NOTES_LENGTH }),
    category !== '' && t('loopImport.notices.category', { category }),
  ];
  const historyNotices = [
    formatAmountNotice(habit),
    noteCount > 0 && t('loopImport.notices.entryNotes', { count: noteCount }),
    futureMarkCount > 0 && t('loopImport.notices.futureMarks', { count: futureMarkCount }),
    conflictCount > 0 && t('loopImport.notices.conflicts', { count: conflictCount }),
  ];
  const notices = plan.existingTask ? historyNotices : [...taskNotices, ...historyNotices];
  return notices.filter((notice) => notice !== false);
}
