import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatRow } from '../../components/StatRow';
import { StatTile } from '../../components/StatTile';
import { type IsoMonth, listMonthDates } from '../../domain/dates/calendar';
import type { RepeatingTask } from '../../domain/tasks/task';
import {
  countCompletions,
  getCompletionPercent,
  getTaskStatus,
} from '../../domain/tasks/taskStatus';
import { formatInteger, formatPercent } from '../../i18n/format';
import { useAppState, useToday } from '../../store/hooks';

/** The task's completion rate over the days of `month` through today. */
export function MonthStats({
  task,
  month,
}: {
  task: RepeatingTask;
  month: IsoMonth;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const history = useAppState((state) => state.data.history);
  const statuses = listMonthDates(month)
    .filter((date) => date <= today)
    .map((date) => getTaskStatus(history, task, date));
  const count = countCompletions(statuses);
  const percent = getCompletionPercent(count);
  const skippedCount = statuses.filter((status) => status === 'skipped').length;

  return (
    <StatRow>
      <StatTile
        label={t('detail.monthRate')}
        value={percent === null ? t('common.noValue') : formatPercent(percent)}
      />
      <StatTile
        label={t('detail.dayStates.done')}
        value={t('detail.monthDoneCount', { ...count })}
      />
      <StatTile label={t('detail.dayStates.skipped')} value={formatInteger(skippedCount)} />
    </StatRow>
  );
}
