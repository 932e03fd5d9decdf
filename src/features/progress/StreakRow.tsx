import Flame from 'lucide-react-native/icons/flame';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { CardSlice } from '../../components/rows/CardSlice';
import { rowStyles } from '../../components/rows/rowStyles';
import { Touchable } from '../../components/Touchable';
import { calculateStreak } from '../../domain/tasks/streak';
import type { RepeatingTask } from '../../domain/tasks/task';
import { formatInteger, joinFacts } from '../../i18n/format';
import { useRootNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { COLOR_BAR_ROW_INSET, ColorBar } from '../tasks/ColorBar';
import { useVisibleState } from './useVisibleState';

interface StreakRowProps {
  task: RepeatingTask;
  isFirst: boolean;
  isLast: boolean;
}

/** The whole history must be loaded. */
export function StreakRow({ task, isFirst, isLast }: StreakRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const history = useVisibleState((state) => state.data.history);
  const today = useVisibleState((state) => state.now.date);
  const streak = useMemo(() => calculateStreak(task, history, today), [history, task, today]);
  const streakColor = streak.currentStreak > 0 ? 'warning' : 'onSurfaceVariant';
  const pausedText = task.paused ? t('tasks.status.paused') : null;

  return (
    <CardSlice isFirst={isFirst} isLast={isLast} dividerInset={COLOR_BAR_ROW_INSET}>
      <Touchable
        aria-label={t('progress.streaks.label', { title: task.title, ...streak })}
        accessibilityHint={pausedText ?? undefined}
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        style={StyleSheet.absoluteFill}
      />
      {/* The target's name states the figures in words, which the flame icon cannot. */}
      <View aria-hidden style={[rowStyles.taskRow, styles.content]}>
        <ColorBar color={task.color} />
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={3}>
            {task.title}
          </AppText>
          <AppText variant="detail" color="onSurfaceVariant">
            {joinFacts(t('progress.streaks.best', { value: streak.bestStreak }), pausedText)}
          </AppText>
        </View>
        <View style={styles.streak}>
          <Icon icon={Flame} color={streakColor} />
          <AppText variant="cardTitle" color={streakColor}>
            {formatInteger(streak.currentStreak)}
          </AppText>
        </View>
      </View>
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  content: { pointerEvents: 'none' },
  text: { flex: 1 },
  streak: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
