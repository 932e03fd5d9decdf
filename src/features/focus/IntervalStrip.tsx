import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { TimerState } from '../../domain/focus/timerState';
import { useSetting } from '../../store/hooks';
import { useAppTheme } from '../../theme/appTheme';
import type { ColorToken } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/tokens';

const STRIP_WIDTH = 226;
const SEGMENT_HEIGHT = 6;

function getSegmentColor(index: number, { intervalIndex, phase }: TimerState): ColorToken {
  if (index > intervalIndex) return 'track';
  return index === intervalIndex && phase === 'focus' ? 'primaryMuted' : 'primary';
}

export function IntervalStrip({ timer }: { timer: TimerState }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const intervalNumber = timer.intervalIndex + 1;
  // The setting can be lowered below the current interval in the middle of a cycle.
  const intervalCount = Math.max(useSetting('intervalsBeforeLong'), intervalNumber);

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.strip}>
        {Array.from({ length: intervalCount }, (_, index) => (
          <View
            key={index}
            style={[styles.segment, { backgroundColor: colors[getSegmentColor(index, timer)] }]}
          />
        ))}
      </View>
      <AppText variant="detail" color="onSurfaceVariant">
        {t('focus.interval', { number: intervalNumber, total: intervalCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm },
  strip: { width: STRIP_WIDTH, flexDirection: 'row', gap: SEGMENT_HEIGHT },
  segment: { flex: 1, height: SEGMENT_HEIGHT, borderRadius: RADII.full },
});
