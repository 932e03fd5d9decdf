import { type ReactElement, type ReactNode, useContext } from 'react';
import { type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '../theme/appTheme';
import type { ColorToken } from '../theme/colors';
import { OPACITY } from '../theme/tokens';
import { SwipeActiveContext } from './SwipeActiveContext';

type OverriddenProp = 'style' | 'disabled' | 'onPress' | 'onLongPress' | 'onPressIn' | 'onPressOut';

interface TouchableProps extends Omit<PressableProps, OverriddenProp> {
  onPress: () => void;
  onLongPress?: () => void;
  isDisabled?: boolean;
  pressedColor?: ColorToken;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A pressable surface with the platform's pressed state, clipped to its border radius. */
export function Touchable({
  onPress,
  isDisabled = false,
  pressedColor = 'pressed',
  style,
  children,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { colors } = useAppTheme();
  const isSwipeActive = useContext(SwipeActiveContext);
  return (
    <TouchableRipple
      role="button"
      {...pressableProps}
      borderless
      rippleColor={colors[pressedColor]}
      disabled={isDisabled}
      onPress={() => {
        if (!isSwipeActive) onPress();
      }}
      style={[style, isDisabled && styles.disabled]}
    >
      {/* TouchableRipple accepts exactly one child. */}
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: OPACITY.disabled },
});
