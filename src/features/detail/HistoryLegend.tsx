import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { TaskColor } from '../../domain/tasks/task';
import { SPACING } from '../../theme/tokens';
import { DayDisc } from './DayDisc';

const LEGEND_STATES = ['done', 'skipped', 'missed'] as const;
const DISC_SIZE = 14;

export function HistoryLegend({ color }: { color: TaskColor }): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_STATES.map((state) => (
        <View key={state} style={styles.item}>
          <DayDisc state={state} color={color} size={DISC_SIZE} />
          <AppText variant="caption" color="onSurfaceVariant">
            {t(`detail.dayStates.${state}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.lg },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
