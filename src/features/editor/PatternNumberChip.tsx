import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { NumberDialog } from '../../components/pickers/NumberDialog';
import { DAY_OF_MONTH_RANGE, EVERY_N_DAYS_RANGE, type Recurrence } from '../../domain/tasks/task';
import { useSetting } from '../../store/hooks';
import { formatRecurrence } from '../tasks/taskText';

const PARAMETERS = {
  interval: { field: 'everyNDays', range: EVERY_N_DAYS_RANGE, presets: [2, 3, 7, 14] },
  monthly: { field: 'dayOfMonth', range: DAY_OF_MONTH_RANGE, presets: [1, 10, 15, 31] },
} as const;

interface PatternNumberChipProps {
  mode: keyof typeof PARAMETERS;
  recurrence: Recurrence;
  onChange: (changes: Partial<Recurrence>) => void;
}

/** Edits the number of an interval or monthly pattern. */
export function PatternNumberChip({
  mode,
  recurrence,
  onChange,
}: PatternNumberChipProps): ReactElement {
  const { t } = useTranslation();
  const weekStart = useSetting('weekStart');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { field, range, presets } = PARAMETERS[mode];

  return (
    <>
      <Chip
        role="button"
        isStretched
        label={formatRecurrence(recurrence, weekStart)}
        trailingIcon={ChevronDown}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <NumberDialog
          {...range}
          title={t(`editor.${field}`)}
          unit={mode === 'interval' ? t('editor.everyNDaysUnit') : undefined}
          initialValue={recurrence[field]}
          presets={presets}
          onSelect={(value) => onChange({ [field]: value })}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
