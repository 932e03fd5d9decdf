import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { TouchTarget } from '../../components/TouchTarget';
import { getDayOfMonth, type IsoDate } from '../../domain/dates/calendar';
import type { RepeatingTask } from '../../domain/tasks/task';
import { getTaskStatus } from '../../domain/tasks/taskStatus';
import { formatShortDate } from '../../i18n/format';
import { useAppState, useToday } from '../../store/hooks';
import type { ColorToken } from '../../theme/colors';
import { FIXED_SHAPE_FONT_SCALE, SPACING } from '../../theme/tokens';
import { DayDisc } from './DayDisc';
import { type DayState, toDayState } from './dayState';
import { DayStateDialog } from './DayStateDialog';

const DISC_SIZE = 38;

const TEXT_COLORS: Record<DayState, ColorToken> = {
  done: 'onPrimary',
  skipped: 'onSurface',
  pending: 'onSurface',
  missed: 'onSurfaceVariant',
  notDue: 'onSurfaceVariant',
};

/** One day of a task's history. A press corrects it, unless it is in the future. */
export function HistoryDay({ task, date }: { task: RepeatingTask; date: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const state = useAppState(({ data }) =>
    toDayState(getTaskStatus(data.history, task, date), date, today),
  );
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <TouchTarget
        aria-label={t('detail.dayLabel', {
          date: formatShortDate(date, today),
          state: t(`detail.dayStates.${state}`),
        })}
        isDisabled={date > today}
        onPress={() => setIsDialogOpen(true)}
        style={styles.target}
      >
        <DayDisc
          state={date > today && state === 'pending' ? 'notDue' : state}
          color={task.color}
          size={DISC_SIZE}
        >
          <AppText
            variant="label"
            color={TEXT_COLORS[state]}
            maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
          >
            {getDayOfMonth(date)}
          </AppText>
        </DayDisc>
      </TouchTarget>
      {isDialogOpen && (
        <DayStateDialog
          task={task}
          date={date}
          state={state}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', paddingHorizontal: SPACING.xxs },
});
