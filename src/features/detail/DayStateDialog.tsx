import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionDialog } from '../../components/dialogs/OptionDialog';
import { type IsoDate, toEpochDay } from '../../domain/dates/calendar';
import { isScheduledOn } from '../../domain/tasks/schedule';
import type { RepeatingTask } from '../../domain/tasks/task';
import { formatLongDate } from '../../i18n/format';
import { setOccurrenceMark } from '../../store/actions/taskActions';
import { useAppContext, useToday } from '../../store/hooks';
import { type DayState, toDayState } from './dayState';

interface DayStateDialogProps {
  task: RepeatingTask;
  date: IsoDate;
  state: DayState;
  onClose: () => void;
}

export function DayStateDialog({ task, date, state, onClose }: DayStateDialogProps): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const today = useToday();
  const states: DayState[] = isScheduledOn(task, toEpochDay(date))
    ? ['done', 'skipped', toDayState('open', date, today)]
    : ['done', 'notDue'];

  function setDayState(value: DayState): void {
    setOccurrenceMark(
      context,
      task.id,
      date,
      value === 'done' || value === 'skipped' ? value : null,
    );
  }

  return (
    <OptionDialog
      title={formatLongDate(date, today)}
      options={states.map((value) => ({
        value,
        label: t(`detail.dayStates.${value}`),
        hint: value === 'skipped' ? t('detail.skippedHint') : undefined,
      }))}
      value={state}
      onSelect={setDayState}
      onClose={onClose}
    />
  );
}
