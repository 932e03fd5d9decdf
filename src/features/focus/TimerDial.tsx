import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useTransitionValue } from '../../components/motion/useTransitionValue';
import { ProgressRing } from '../../components/ProgressRing';
import type { TimerState } from '../../domain/focus/timerState';
import { useAppTheme } from '../../theme/appTheme';
import {
  DURATIONS_MS,
  FIXED_SHAPE_FONT_SCALE,
  RADII,
  SPACING,
  TYPE_SCALE,
} from '../../theme/tokens';
import { formatCountdown } from './formatCountdown';
import { useCountdown } from './useCountdown';

/** The diameter at which the countdown has its full type size. */
const MAX_DIAMETER = 290;
const MIN_DIAMETER = 190;
const MAX_WIDTH_FRACTION = 0.75;
/** The height that the rest of the screen needs. */
const SURROUNDING_HEIGHT = 470;
const STROKE_WIDTH = 8;
const BADGE_DIAMETER = 44;
const HALO_OPACITY = 0.18;
const DIMMED_HALO_OPACITY = 0.3;

function Halo({ diameter, isDimmed }: { diameter: number; isDimmed: boolean }): ReactElement {
  const { colors } = useAppTheme();
  const opacity = useTransitionValue(isDimmed ? DIMMED_HALO_OPACITY : 1, DURATIONS_MS.ring);
  const radius = diameter / 2;
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { opacity }]}>
      <Svg width={diameter} height={diameter}>
        <Defs>
          <RadialGradient id="timerHalo">
            <Stop offset={0} stopColor={colors.primary} stopOpacity={HALO_OPACITY} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={radius} cy={radius} r={radius - STROKE_WIDTH} fill="url(#timerHalo)" />
      </Svg>
    </Animated.View>
  );
}

/** The only part of the Focus screen that renders each second. */
function CountdownRing({ timer, diameter }: { timer: TimerState; diameter: number }): ReactElement {
  const { t } = useTranslation();
  const { remainingSec, ringProgress } = useCountdown(timer);
  const scale = diameter / MAX_DIAMETER;
  const { fontSize, lineHeight } = TYPE_SCALE.countdown;
  return (
    <ProgressRing
      progress={timer.finishedPhase ? 1 : ringProgress}
      size={diameter}
      strokeWidth={STROKE_WIDTH}
    >
      <AppText
        role="timer"
        variant="countdown"
        color={timer.status === 'paused' ? 'onSurfaceVariant' : 'onSurface'}
        isTabular
        allowFontScaling={false}
        style={[styles.countdown, { fontSize: fontSize * scale, lineHeight: lineHeight * scale }]}
      >
        {formatCountdown(remainingSec)}
      </AppText>
      <AppText
        aria-live="polite"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
      >
        {t(`focus.phases.${timer.phase}`)}
      </AppText>
    </ProgressRing>
  );
}

export function TimerDial({ timer }: { timer: TimerState }): ReactElement {
  const { colors } = useAppTheme();
  const { width, height } = useWindowDimensions();
  const availableSize = Math.min(width * MAX_WIDTH_FRACTION, height - SURROUNDING_HEIGHT);
  const diameter = Math.round(Math.max(MIN_DIAMETER, Math.min(MAX_DIAMETER, availableSize)));

  return (
    <View style={styles.dial}>
      <Halo diameter={diameter} isDimmed={timer.status !== 'running' && !timer.finishedPhase} />
      <CountdownRing timer={timer} diameter={diameter} />
      {timer.finishedPhase && (
        <View
          style={[
            styles.badge,
            { backgroundColor: colors.primary, borderColor: colors.background },
          ]}
        >
          <Icon icon={Check} size="xl" color="onPrimary" isBold />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center' },
  countdown: { marginTop: SPACING.sm },
  badge: {
    position: 'absolute',
    bottom: (STROKE_WIDTH - BADGE_DIAMETER) / 2,
    width: BADGE_DIAMETER,
    height: BADGE_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: SPACING.xs,
  },
});
