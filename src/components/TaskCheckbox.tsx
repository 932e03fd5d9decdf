import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useContext, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';

import type { TaskColor } from '../domain/tasks/task';
import { useAppTheme } from '../theme/appTheme';
import { DURATIONS_MS, RADII, SIZES } from '../theme/tokens';
import { Icon } from './Icon';
import { NativeDriverContext } from './motion/NativeDriverContext';
import { useReducedMotion } from './motion/useReducedMotion';
import { interpolateProgress, useTransitionValue } from './motion/useTransitionValue';
import { TouchTarget } from './TouchTarget';

const PRESSED_SCALE = 0.86;
const CHECKMARK_START_SCALE = 0.4;
const SPRING = { friction: 4, tension: 160 };

interface TaskCheckboxProps {
  /** The accessible name. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  color: TaskColor;
  shape: 'round' | 'square';
  isDisabled?: boolean;
}

export function TaskCheckbox({
  label,
  isChecked,
  onChange,
  color,
  shape,
  isDisabled,
}: TaskCheckboxProps): ReactElement {
  const taskColor = useAppTheme().colors.task[color];
  const useNativeDriver = useContext(NativeDriverContext);
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const fillProgress = useTransitionValue(
    isChecked ? 1 : 0,
    isMotionReduced ? DURATIONS_MS.reducedMotionFade : DURATIONS_MS.toggle,
  );
  const checkmarkScale = interpolateProgress(
    fillProgress,
    isMotionReduced ? 1 : CHECKMARK_START_SCALE,
    1,
  );

  function handlePress(): void {
    if (!isChecked && !isMotionReduced) {
      Animated.sequence([
        Animated.timing(scale, {
          toValue: PRESSED_SCALE,
          duration: DURATIONS_MS.press,
          useNativeDriver,
        }),
        Animated.spring(scale, { toValue: 1, ...SPRING, useNativeDriver }),
      ]).start();
    }
    onChange(!isChecked);
  }

  return (
    <TouchTarget
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={handlePress}
      style={styles.target}
    >
      <Animated.View
        style={[styles.box, styles[shape], { borderColor: taskColor, transform: [{ scale }] }]}
      >
        <Animated.View
          style={[
            styles.fill,
            styles[shape],
            { backgroundColor: taskColor, opacity: fillProgress },
          ]}
        >
          <Animated.View style={{ transform: [{ scale: checkmarkScale }] }}>
            <Icon icon={Check} size="sm" color="onPrimary" isBold />
          </Animated.View>
        </Animated.View>
      </Animated.View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  target: { width: SIZES.touchTarget, alignItems: 'center' },
  box: {
    width: SIZES.checkbox,
    height: SIZES.checkbox,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The fill covers the border, so no seam shows between them.
  fill: {
    width: SIZES.checkbox,
    height: SIZES.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: RADII.full },
  square: { borderRadius: RADII.checkbox },
});
