import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TimePickerDialog } from '../../components/pickers/TimePickerDialog';
import { MenuRow } from '../../components/rows/MenuRow';
import { getNextFullHour } from '../../domain/dates/localTime';
import { formatTime } from '../../i18n/format';
import { useAppState, useSetting } from '../../store/hooks';
import type { TaskForm } from './useTaskForm';

export function StartTimeRow({ form }: { form: TaskForm }): ReactElement {
  const { t } = useTranslation();
  const use24h = useSetting('use24h');
  const suggestedTime = useAppState((state) => getNextFullHour(state.now.time));
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { startTime } = form.draft;

  return (
    <>
      <MenuRow
        icon={Clock}
        label={t('editor.startTime')}
        value={startTime === null ? t('editor.none') : formatTime(startTime, use24h)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <TimePickerDialog
          title={t('editor.startTime')}
          initialValue={startTime ?? suggestedTime}
          use24h={use24h}
          onSelect={(time) => form.updateDraft({ startTime: time })}
          onClear={startTime === null ? undefined : () => form.updateDraft({ startTime: null })}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
