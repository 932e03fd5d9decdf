import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DatePickerDialog } from '../../components/pickers/DatePickerDialog';
import { MenuRow } from '../../components/rows/MenuRow';
import type { IsoDate } from '../../domain/dates/calendar';
import { formatRelativeDate } from '../../i18n/format';
import { useSetting, useToday } from '../../store/hooks';
import type { TaskForm } from './useTaskForm';

/** The start date of a repeating task, or the optional date of a to-do. */
export function DateRow({ form }: { form: TaskForm }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const weekStart = useSetting('weekStart');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { kind, recurrence } = form.draft;
  const isRepeating = kind === 'repeating';
  const label = t(isRepeating ? 'editor.startDate' : 'editor.date');
  const value = isRepeating ? recurrence.startDate : form.draft.date;

  function setDate(date: IsoDate): void {
    form.updateDraft(isRepeating ? { recurrence: { ...recurrence, startDate: date } } : { date });
  }

  return (
    <>
      <MenuRow
        icon={Calendar}
        label={label}
        value={value === null ? t('common.calendar.noDate') : formatRelativeDate(value, today)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DatePickerDialog
          title={label}
          value={value}
          today={today}
          weekStart={weekStart}
          onSelect={setDate}
          onClear={isRepeating ? undefined : () => form.updateDraft({ date: null })}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
