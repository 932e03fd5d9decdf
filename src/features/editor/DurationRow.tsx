import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberDialog } from '../../components/pickers/NumberDialog';
import { MenuRow } from '../../components/rows/MenuRow';
import { DURATION_RANGE_MIN } from '../../domain/tasks/task';
import { formatDuration } from '../../i18n/format';
import type { TaskForm } from './useTaskForm';

const PRESETS_MIN = [10, 15, 30, 45, 60, 120];
const SUGGESTED_DURATION_MIN = 30;
const STEP_MIN = 5;

export function DurationRow({ form }: { form: TaskForm }): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { durationMin } = form.draft;

  return (
    <>
      <MenuRow
        icon={Hourglass}
        label={t('editor.duration')}
        value={durationMin === null ? t('editor.none') : formatDuration(durationMin)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <NumberDialog
          {...DURATION_RANGE_MIN}
          title={t('editor.duration')}
          unit={t('editor.durationUnit')}
          initialValue={durationMin ?? SUGGESTED_DURATION_MIN}
          step={STEP_MIN}
          presets={PRESETS_MIN}
          formatPreset={formatDuration}
          onSelect={(value) => form.updateDraft({ durationMin: value })}
          onClear={durationMin === null ? undefined : () => form.updateDraft({ durationMin: null })}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
