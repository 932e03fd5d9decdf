import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { FieldError } from '../../components/FieldError';
import { useTextScaledWindow } from '../../components/layout/useTextScaledWindow';
import { WeekdayPicker } from '../../components/pickers/WeekdayPicker';
import {
  type Recurrence,
  RECURRENCE_MODES,
  type RepeatingTask,
  type Task,
} from '../../domain/tasks/task';
import { useSetting, useToday } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { describeSchedule } from './describeSchedule';
import { PatternNumberChip } from './PatternNumberChip';
import type { TaskForm } from './useTaskForm';

/** In a narrower window the four patterns form two rows of two. */
const SINGLE_ROW_MIN_WIDTH = 384;

interface PatternCardProps {
  form: TaskForm;
  /** The task as Save would store it. */
  previewTask: RepeatingTask;
  savedTask: Task | undefined;
}

export function PatternCard({ form, previewTask, savedTask }: PatternCardProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const weekStart = useSetting('weekStart');
  const isSingleRow = useTextScaledWindow().width >= SINGLE_ROW_MIN_WIDTH;
  const { recurrence } = form.draft;
  const { mode } = recurrence;
  const error = form.getError('weekdays');

  function updateRecurrence(changes: Partial<Recurrence>): void {
    form.updateDraft({ recurrence: { ...recurrence, ...changes } });
  }

  return (
    <Card style={styles.card}>
      <ChipGroup label={t('editor.pattern.label')}>
        {RECURRENCE_MODES.map((option) => (
          <View key={option} style={[styles.pattern, !isSingleRow && styles.halfWidth]}>
            <Chip
              isStretched
              label={t(`editor.pattern.${option}`)}
              isSelected={option === mode}
              onPress={() => updateRecurrence({ mode: option })}
            />
          </View>
        ))}
      </ChipGroup>
      {mode === 'weekdays' && (
        <WeekdayPicker
          label={t('editor.days')}
          weekdays={recurrence.weekdays}
          weekStart={weekStart}
          onChange={(weekdays) => updateRecurrence({ weekdays })}
        />
      )}
      {(mode === 'interval' || mode === 'monthly') && (
        <PatternNumberChip mode={mode} recurrence={recurrence} onChange={updateRecurrence} />
      )}
      {error ? (
        <FieldError message={error} style={styles.caption} />
      ) : (
        <AppText variant="detail" color="onSurfaceVariant" style={styles.caption}>
          {describeSchedule(previewTask, savedTask, today)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  pattern: { flexGrow: 1 },
  halfWidth: { minWidth: '45%' },
  caption: { marginTop: SPACING.xs },
});
