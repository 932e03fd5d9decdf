import { t } from '../../i18n';

/** Returns "At start" or "10 min before". */
export function formatReminderOffset(offsetMin: number): string {
  return offsetMin === 0
    ? t('reminders.offset.atStart')
    : t('reminders.offset.before', { count: offsetMin });
}
