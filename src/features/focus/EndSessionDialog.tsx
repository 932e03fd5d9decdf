import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { toWholeMinutes } from '../../domain/focus/focusMinutes';
import { MIN_SESSION_SEC } from '../../domain/focus/timerChanges';
import type { TimerState } from '../../domain/focus/timerState';
import { getPlannedSec } from '../../domain/focus/timerTransitions';
import { formatDuration } from '../../i18n/format';
import { useTask } from '../../store/hooks';
import { useCountdown } from './useCountdown';

interface EndSessionDialogProps {
  timer: TimerState;
  title: string;
  /** Labels the confirmation when there is no partial session to keep. */
  endLabel: string;
  onEnd: (shouldKeepSession: boolean) => void;
  onCancel: () => void;
}

/** Confirms ending a phase early. The timer keeps running, and the message updates with it. */
export function EndSessionDialog({
  timer,
  title,
  endLabel,
  onEnd,
  onCancel,
}: EndSessionDialogProps): ReactElement {
  const { t } = useTranslation();
  const task = useTask(timer.taskId);
  const elapsedSec = getPlannedSec(timer) - useCountdown(timer).remainingSec;
  const isFocusStarted = timer.phase === 'focus' && timer.status !== 'idle';

  if (!isFocusStarted || elapsedSec < MIN_SESSION_SEC) {
    return (
      <ConfirmDialog
        title={title}
        message={t(isFocusStarted ? 'focus.dialog.tooShort' : 'focus.dialog.betweenFocusPhases')}
        confirmLabel={endLabel}
        onConfirm={() => onEnd(false)}
        onCancel={onCancel}
      />
    );
  }

  const duration = formatDuration(toWholeMinutes(elapsedSec));
  return (
    <ConfirmDialog
      title={title}
      message={
        task
          ? t('focus.dialog.partialOnTask', { title: task.title, duration })
          : t('focus.dialog.partial', { duration })
      }
      confirmLabel={t('focus.dialog.keep')}
      onConfirm={() => onEnd(true)}
      extraAction={{
        label: t('focus.dialog.discard'),
        isDanger: true,
        onPress: () => onEnd(false),
      }}
      onCancel={onCancel}
    />
  );
}
