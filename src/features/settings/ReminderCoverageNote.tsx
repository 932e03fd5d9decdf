import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { getReminderCoverage } from '../../domain/reminders/reminderCoverage';
import { formatShortDate, formatTime } from '../../i18n/format';
import { useAppState } from '../../store/hooks';

export function ReminderCoverageNote(): ReactElement {
  const { t } = useTranslation();
  const data = useAppState((state) => state.data);
  const now = useAppState((state) => state.now);
  const coverage = useMemo(() => getReminderCoverage(data, now), [data, now]);

  function describeCoverage(): string {
    switch (coverage.kind) {
      case 'noReminders':
      case 'complete':
        return t(`settings.reminders.coverage.${coverage.kind}`);
      case 'throughDate':
        return t('settings.reminders.coverage.throughDate', {
          date: formatShortDate(coverage.date, now.date),
        });
      case 'untilTimeToday':
        return t('settings.reminders.coverage.untilTimeToday', {
          time: formatTime(coverage.time, data.settings.use24h),
        });
    }
  }

  return (
    <AppText variant="detail" color="onSurfaceVariant">
      {describeCoverage()}
    </AppText>
  );
}
