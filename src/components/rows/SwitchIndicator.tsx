import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../theme/appTheme';
import { DURATIONS_MS, RADII } from '../../theme/tokens';
import { useReducedMotion } from '../motion/useReducedMotion';
import { useTransitionValue } from '../motion/useTransitionValue';

const TRACK_WIDTH = 46;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** Draws a switch. The control that contains it handles presses and carries the role. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useAppTheme();
  const durationMs = useReducedMotion() ? 0 : DURATIONS_MS.toggle;
  const translateX = useTransitionValue(isOn ? THUMB_TRAVEL : 0, durationMs);
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.track }]}>
      <Animated.View style={{ transform: [{ translateX }] }}>
        <View
          style={[
            styles.thumb,
            { backgroundColor: isOn ? colors.onPrimary : colors.onSurfaceVariant },
          ]}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADII.full,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.full },
});
