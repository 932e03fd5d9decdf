import { useContext, useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';

import { EASE_OUT_QUINT } from './easings';
import { NativeDriverContext } from './NativeDriverContext';

/**
 * Returns a value, for opacity and transforms only, that animates to each new `targetValue`.
 * It animates on mount only if `initialValue` differs from `targetValue`.
 */
export function useTransitionValue(
  targetValue: number,
  durationMs: number,
  initialValue = targetValue,
  delayMs = 0,
): Animated.Value {
  const useNativeDriver = useContext(NativeDriverContext);
  const [value] = useState(() => new Animated.Value(initialValue));
  const previousTarget = useRef(initialValue);

  useEffect(() => {
    if (previousTarget.current === targetValue) return;
    previousTarget.current = targetValue;
    Animated.timing(value, {
      toValue: targetValue,
      delay: delayMs,
      duration: durationMs,
      easing: EASE_OUT_QUINT,
      useNativeDriver,
    }).start();
  }, [value, targetValue, durationMs, delayMs, useNativeDriver]);

  return value;
}

/** Maps a `progress` of 0 to `start` and 1 to `end`. */
export function interpolateProgress(
  progress: Animated.Value,
  start: number,
  end: number,
): Animated.AnimatedInterpolation<number> {
  return progress.interpolate({ inputRange: [0, 1], outputRange: [start, end] });
}
