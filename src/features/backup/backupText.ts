import type { IsoDate } from '../../domain/dates/calendar';
import { BYTES_PER_MB, MAX_FILE_BYTES } from '../../domain/fileFormat';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';

export const FILE_LIMIT_MB = MAX_FILE_BYTES / BYTES_PER_MB;

export function formatHistoryRange(startDate: IsoDate, endDate: IsoDate): string {
  const start = formatDate(startDate, 'dayShortMonthYear');
  const end = formatDate(endDate, 'dayShortMonthYear');
  return startDate === endDate ? start : t('backup.dateRange', { start, end });
}
