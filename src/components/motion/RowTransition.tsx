import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { DURATIONS_MS } from '../../theme/tokens';
import { EASE_IN_OUT_CUBIC } from './easings';
import { useReducedMotion } from './useReducedMotion';
import { interpolateProgress, useTransitionValue } from './useTransitionValue';

const RISE_DISTANCE = 10;
/** A new row mounts while the closing editor still covers it. */
const ENTER_DELAY_MS = 200;

interface RowTransitionProps {
  /** Read on mount only. */
  isEntering?: boolean;
  isExiting?: boolean;
  exitDelayMs?: number;
  /** Also called if the row unmounts during the exit, so a pending removal is never lost. */
  onExited?: () => void;
  children: ReactNode;
}

export function RowTransition({
  isEntering = false,
  isExiting = false,
  exitDelayMs = 0,
  onExited,
  children,
}: RowTransitionProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const enterProgress = useTransitionValue(
    1,
    DURATIONS_MS.rowEnter,
    isEntering ? 0 : 1,
    ENTER_DELAY_MS,
  );
  const [visibleFraction] = useState(() => new Animated.Value(1));
  const [contentHeight] = useState(() => new Animated.Value(0));

  const startExit = useEffectEvent(() => {
    if (isMotionReduced) {
      onExited?.();
      return;
    }
    Animated.timing(visibleFraction, {
      toValue: 0,
      delay: exitDelayMs,
      duration: DURATIONS_MS.rowExit,
      easing: EASE_IN_OUT_CUBIC,
      // The native driver cannot animate height.
      useNativeDriver: false,
    }).start(() => onExited?.());
  });

  useEffect(() => {
    if (isExiting) startExit();
    else visibleFraction.setValue(1);
  }, [isExiting, visibleFraction]);

  const translateY = interpolateProgress(enterProgress, isMotionReduced ? 0 : RISE_DISTANCE, 0);

  return (
    <Animated.View
      style={
        isExiting && [
          styles.exiting,
          { opacity: visibleFraction, height: Animated.multiply(contentHeight, visibleFraction) },
        ]
      }
    >
      <Animated.View
        onLayout={({ nativeEvent }) => {
          if (!isExiting) contentHeight.setValue(nativeEvent.layout.height);
        }}
        style={{ opacity: enterProgress, transform: [{ translateY }] }}
      >
        {children}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  exiting: { overflow: 'hidden', pointerEvents: 'none' },
});
