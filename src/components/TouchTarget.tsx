import { type ReactElement, useContext } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { OPACITY, SIZES } from '../theme/tokens';
import { SwipeActiveContext } from './SwipeActiveContext';

interface TouchTargetProps extends Omit<PressableProps, 'style' | 'disabled' | 'onPress'> {
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An invisible full-height target around a smaller shape, which dims while pressed. */
export function TouchTarget({
  onPress,
  isDisabled = false,
  style,
  ...pressableProps
}: TouchTargetProps): ReactElement {
  const isSwipeActive = useContext(SwipeActiveContext);
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      onPress={() => {
        if (!isSwipeActive) onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
