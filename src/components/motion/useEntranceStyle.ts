import type { Animated, ViewStyle } from 'react-native';

import { DURATIONS_MS } from '../../theme/tokens';
import { useReducedMotion } from './useReducedMotion';
import { interpolateProgress, useTransitionValue } from './useTransitionValue';

const START_SCALE = 0.94;

/** Fades and grows a floating surface on mount. With reduced motion it only fades. */
export function useEntranceStyle(): Animated.WithAnimatedObject<ViewStyle> {
  const isMotionReduced = useReducedMotion();
  const progress = useTransitionValue(1, DURATIONS_MS.dialog, 0);
  const scale = interpolateProgress(progress, isMotionReduced ? 1 : START_SCALE, 1);
  return { opacity: progress, transform: [{ scale }] };
}
