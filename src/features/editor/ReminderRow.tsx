import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { OptionDialog } from '../../components/dialogs/OptionDialog';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { REMINDER_OFFSETS_MIN } from '../../domain/tasks/task';
import { requestPermissionOnce } from '../../store/actions/permissionActions';
import { useAppContext } from '../../store/hooks';
import { useIsPermissionMissing } from '../reminders/useIsPermissionMissing';
import { formatReminderOffset } from '../tasks/taskText';
import type { TaskForm } from './useTaskForm';

export function ReminderRow({ form }: { form: TaskForm }): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { reminderEnabled, reminderOffsetMin } = form.draft;
  const isBlocked = useIsPermissionMissing() && reminderEnabled;

  function setReminderEnabled(isEnabled: boolean): void {
    form.updateDraft({ reminderEnabled: isEnabled });
    if (isEnabled) void requestPermissionOnce(context);
  }

  return (
    <>
      <SwitchRow
        icon={isBlocked ? BellOff : Bell}
        tone={isBlocked ? 'warning' : 'primary'}
        label={t('editor.reminder')}
        hint={isBlocked ? t('editor.notificationsOff') : undefined}
        isOn={reminderEnabled}
        onChange={setReminderEnabled}
        error={form.getError('reminder')}
        accessory={
          reminderEnabled && (
            <Chip
              role="button"
              isSelected
              label={formatReminderOffset(reminderOffsetMin)}
              trailingIcon={ChevronDown}
              onPress={() => setIsDialogOpen(true)}
            />
          )
        }
      />
      {isDialogOpen && (
        <OptionDialog
          title={t('editor.reminderOffset')}
          options={REMINDER_OFFSETS_MIN.map((value) => ({
            value,
            label: formatReminderOffset(value),
          }))}
          value={reminderOffsetMin}
          onSelect={(value) => form.updateDraft({ reminderOffsetMin: value })}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
