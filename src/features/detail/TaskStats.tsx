import Flame from 'lucide-react-native/icons/flame';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatRow } from '../../components/StatRow';
import { StatTile } from '../../components/StatTile';
import { sumFocusMinutes } from '../../domain/focus/focusMinutes';
import { ALL_MONTHS } from '../../domain/history/history';
import { calculateStreak } from '../../domain/tasks/streak';
import type { Task } from '../../domain/tasks/task';
import { formatInteger } from '../../i18n/format';
import { useAppState, useToday } from '../../store/hooks';
import { useIsHistoryLoaded } from '../../store/useIsHistoryLoaded';
import { SPACING } from '../../theme/tokens';
import { HistoryProgressBar } from '../storage/HistoryProgress';

/** The figures need the whole history. Until it is loaded they show a dash, never a partial value. */
export function TaskStats({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isLoaded = useIsHistoryLoaded(ALL_MONTHS);
  const history = useAppState((state) => (isLoaded ? state.data.history : null));
  const { streak, focusMinutes } = useMemo(
    () => ({
      streak: history && task.kind === 'repeating' ? calculateStreak(task, history, today) : null,
      focusMinutes: history ? sumFocusMinutes(history, task.id) : undefined,
    }),
    [history, task, today],
  );

  function formatCount(count: number | undefined): string {
    return count === undefined ? t('common.noValue') : formatInteger(count);
  }

  return (
    <View>
      <StatRow>
        {task.kind === 'repeating' ? (
          <>
            <StatTile
              label={t('detail.streak')}
              icon={Flame}
              iconColor={streak?.currentStreak ? 'warning' : 'onSurfaceVariant'}
              value={formatCount(streak?.currentStreak)}
            />
            <StatTile label={t('detail.bestStreak')} value={formatCount(streak?.bestStreak)} />
          </>
        ) : (
          <StatTile
            label={t('detail.status')}
            value={t(task.completedAt ? 'detail.dayStates.done' : 'detail.open')}
          />
        )}
        <StatTile label={t('detail.focusMinutes')} value={formatCount(focusMinutes)} />
      </StatRow>
      {!isLoaded && (
        <View style={styles.progress}>
          <HistoryProgressBar />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The bar lies in the gap under the tiles, so that nothing moves when the load ends.
  progress: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, bottom: -SPACING.sm },
});
