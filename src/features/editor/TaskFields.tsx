import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Repeat from 'lucide-react-native/icons/repeat';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../components/rows/RowGroup';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import type { Task, TaskKind } from '../../domain/tasks/task';
import { applyDraft, createTaskFromDraft } from '../../domain/tasks/taskDraft';
import { useAppState, useSetting } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { ColorPicker } from './ColorPicker';
import { DateRow } from './DateRow';
import { DurationRow } from './DurationRow';
import { OverlapHint } from './OverlapHint';
import { PatternCard } from './PatternCard';
import { ReminderRow } from './ReminderRow';
import { StartTimeRow } from './StartTimeRow';
import type { TaskForm } from './useTaskForm';

const UNSAVED_TASK_ID = '';
/** Pasted text can contain line breaks, and a title is one line. */
const LINE_BREAK_PATTERN = /[\r\n]+/g;

interface TaskFieldsProps {
  form: TaskForm;
  /** Undefined for a new task. */
  savedTask: Task | undefined;
  onSubmit: () => void;
}

export function TaskFields({ form, savedTask, onSubmit }: TaskFieldsProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'editor' });
  const now = useAppState((state) => state.now);
  const isAlarmSoundOn = useSetting('alarmSound');
  const { draft, updateDraft } = form;
  const [startsWithoutTitle] = useState(draft.title === '');
  const previewTask = savedTask
    ? applyDraft(savedTask, draft, now)
    : createTaskFromDraft(draft, UNSAVED_TASK_ID, now);

  return (
    <>
      <View style={styles.textFields}>
        <TextField
          variant="title"
          label={t('title')}
          placeholder={t('titlePlaceholder')}
          value={draft.title}
          error={form.getError('title')}
          autoFocus={startsWithoutTitle}
          returnKeyType="done"
          onChangeText={(title) => updateDraft({ title: title.replace(LINE_BREAK_PATTERN, ' ') })}
          // A routine usually needs more than a title, so there Return only closes the keyboard.
          onSubmitEditing={draft.kind === 'oneTime' ? onSubmit : undefined}
        />
        <TextField
          variant="notes"
          label={t('notes')}
          placeholder={t('notesPlaceholder')}
          value={draft.notes}
          error={form.getError('notes')}
          onChangeText={(notes) => updateDraft({ notes })}
        />
      </View>
      <SegmentedControl<TaskKind>
        label={t('kind.label')}
        value={draft.kind}
        options={[
          { value: 'repeating', label: t('kind.repeating'), icon: Repeat },
          { value: 'oneTime', label: t('kind.oneTime'), icon: SquareCheck },
        ]}
        onChange={(kind) => updateDraft({ kind })}
      />
      {previewTask.kind === 'repeating' && (
        <PatternCard form={form} previewTask={previewTask} savedTask={savedTask} />
      )}
      <RowGroup>
        <DateRow form={form} />
        <StartTimeRow form={form} />
        <DurationRow form={form} />
        <ReminderRow form={form} />
        {draft.reminderEnabled && (
          <SwitchRow
            icon={AlarmClock}
            label={t('alarm')}
            hint={isAlarmSoundOn ? undefined : t('alarmOffHint')}
            isOn={draft.alarm}
            onChange={(alarm) => updateDraft({ alarm })}
          />
        )}
      </RowGroup>
      <OverlapHint task={previewTask} />
      <ColorPicker value={draft.color} onChange={(color) => updateDraft({ color })} />
    </>
  );
}

const styles = StyleSheet.create({
  // The notes field has its own bottom padding.
  textFields: { marginBottom: -SPACING.sm },
});
