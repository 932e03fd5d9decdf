import { getDayOfMonth, type IsoDate, toIsoMonth } from '../../domain/dates/calendar';
import {
  isWeeklyRange,
  type ProgressRange,
  type ProgressReport,
} from '../../domain/progress/progressReport';
import { type CompletionCount, getCompletionPercent } from '../../domain/tasks/taskStatus';
import { t } from '../../i18n';
import { formatDate, formatPercent, formatRelativeDate } from '../../i18n/format';

/** Periods between two axis labels. At these steps the labels fit a 320-wide screen. */
const AXIS_LABEL_STEPS: Record<ProgressRange, number> = { days7: 1, days30: 7, weeks12: 3 };

/** Returns "11–17 March" or "16 February – 17 March". */
export function formatDateRange(startDate: IsoDate, endDate: IsoDate): string {
  const end = formatDate(endDate, 'dayMonth');
  return toIsoMonth(startDate) === toIsoMonth(endDate)
    ? t('progress.dateRange', { start: getDayOfMonth(startDate), end })
    : t('progress.dateRangeAcrossMonths', { start: formatDate(startDate, 'dayMonth'), end });
}

/** Returns "50%", or null if nothing is due. */
export function formatCompletionRate(count: CompletionCount): string | null {
  const percent = getCompletionPercent(count);
  return percent === null ? null : formatPercent(percent);
}

/** Returns "Wed 17 Mar" or "Week of 15 Mar". */
export function formatPeriodName(range: ProgressRange, startDate: IsoDate): string {
  return isWeeklyRange(range)
    ? t('progress.weekOf', { date: formatDate(startDate, 'dayShortMonth') })
    : formatDate(startDate, 'short');
}

/** As `formatPeriodName`, but with "Today", "Yesterday" and "This week". */
export function formatRelativePeriodName(report: ProgressReport, startDate: IsoDate): string {
  if (!isWeeklyRange(report.range)) return formatRelativeDate(startDate, report.today);
  const isCurrentWeek = startDate === report.periods.at(-1)?.startDate;
  return isCurrentWeek ? t('progress.thisWeek') : formatPeriodName(report.range, startDate);
}

/** Returns the axis label of each period, or null. Labels count back from the current period. */
export function listAxisLabels({ range, periods }: ProgressReport): (string | null)[] {
  const dateStyle = range === 'days7' ? 'weekdayShort' : 'dayShortMonth';
  return periods.map(({ startDate }, index) => {
    const hasLabel = (periods.length - 1 - index) % AXIS_LABEL_STEPS[range] === 0;
    return hasLabel ? formatDate(startDate, dateStyle) : null;
  });
}
