import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { listNextDates } from '../../domain/tasks/schedule';
import type { Task } from '../../domain/tasks/task';
import { getTaskStatus } from '../../domain/tasks/taskStatus';
import { formatRelativeDate } from '../../i18n/format';
import { setCompletion } from '../../store/actions/taskActions';
import { useAppContext, useAppState, useToday } from '../../store/hooks';
import { FIXED_SHAPE_FONT_SCALE } from '../../theme/tokens';

interface TaskFooterProps {
  task: Task;
  /** Further buttons, under the completion button. */
  children?: ReactNode;
}

export function TaskFooter({ task, children }: TaskFooterProps): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const today = useToday();
  const status = useAppState(({ data }) => getTaskStatus(data.history, task, today));
  const isDone = status === 'done';
  const [nextDate] = task.kind === 'repeating' ? listNextDates(task, today, 1) : [];

  return (
    <>
      {status === 'notDue' && (
        <AppText
          variant="detail"
          color="onSurfaceVariant"
          isCentered
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
        >
          {nextDate === undefined
            ? t('detail.notDuePaused')
            : t('detail.notDueUntil', { date: formatRelativeDate(nextDate, today) })}
        </AppText>
      )}
      <Button
        variant={isDone ? 'secondary' : 'primary'}
        icon={isDone ? Undo2 : Check}
        label={t(isDone ? 'detail.markNotDone' : 'detail.completeToday')}
        isDisabled={status === 'notDue'}
        onPress={() => setCompletion(context, task.id, today, !isDone)}
      />
      {children}
    </>
  );
}
