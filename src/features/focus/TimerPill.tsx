import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ProgressRing } from '../../components/ProgressRing';
import { Touchable } from '../../components/Touchable';
import type { TimerState } from '../../domain/focus/timerState';
import { joinFacts } from '../../i18n/format';
import { useRootNavigation } from '../../navigation/routes';
import { pauseFocusTimer, runFocusTimer } from '../../store/actions/focusActions';
import { useAppContext, useTask } from '../../store/hooks';
import { useAppTheme } from '../../theme/appTheme';
import { FIXED_SHAPE_FONT_SCALE, RADII, SIZES, SPACING } from '../../theme/tokens';
import { formatCountdown } from './formatCountdown';
import { useCountdown } from './useCountdown';
import { useTimer } from './useTimer';

const PILL_HEIGHT = 56;
const RING_SIZE = 36;
const RING_STROKE_WIDTH = 3.5;
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: FIXED_SHAPE_FONT_SCALE };

function useStatusText({ status, phase, taskId }: TimerState): string {
  const { t } = useTranslation();
  const task = useTask(taskId);
  const phaseName = t(`focus.phases.${phase}`);
  if (status === 'idle') return t('focus.upNext', { phase: phaseName });
  if (status === 'paused') return joinFacts(t('focus.paused'), task?.title ?? phaseName);
  return joinFacts(phaseName, task?.title ?? null);
}

/** The only part of the pill that renders each second. */
function OpenTimerButton({ timer }: { timer: TimerState }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { remainingSec, ringProgress } = useCountdown(timer);
  const status = useStatusText(timer);
  const { finishedPhase } = timer;
  const countdown = finishedPhase ? t('focus.pill.finished') : formatCountdown(remainingSec);

  return (
    <Touchable
      aria-label={t('focus.pill.open', { countdown, status })}
      onPress={() => navigation.navigate('Focus')}
      style={styles.openButton}
    >
      <ProgressRing
        progress={finishedPhase ? 1 : ringProgress}
        size={RING_SIZE}
        strokeWidth={RING_STROKE_WIDTH}
      />
      <View style={styles.text}>
        <AppText variant="cardTitle" isTabular {...LINE_PROPS}>
          {countdown}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" {...LINE_PROPS}>
          {status}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Fills the width of its parent. Renders nothing without a timer. */
export function TimerPill(): ReactElement | null {
  const { t } = useTranslation();
  const { colors, shadows } = useAppTheme();
  const context = useAppContext();
  const timer = useTimer();
  if (timer === null) return null;

  const isRunning = timer.status === 'running';
  const surfaceStyle = {
    backgroundColor: colors.surfaceElevated,
    borderColor: timer.finishedPhase ? colors.primary : colors.primaryMuted,
    boxShadow: shadows.floating,
  };
  return (
    <View style={[styles.pill, surfaceStyle]}>
      <OpenTimerButton timer={timer} />
      <IconButton
        icon={isRunning ? Pause : Play}
        label={t(`focus.pill.${timer.status}`)}
        variant="plain"
        color="primary"
        onPress={() =>
          isRunning ? pauseFocusTimer(context) : runFocusTimer(context, timer.taskId)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    width: '100%',
    minHeight: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderRadius: RADII.full,
    borderWidth: SIZES.border,
  },
  openButton: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: (PILL_HEIGHT - RING_SIZE) / 2,
    borderRadius: RADII.full,
  },
  text: { flex: 1 },
});
