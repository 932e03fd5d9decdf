import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, useContext, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';

import { useAppTheme } from '../../theme/appTheme';
import { FIXED_SHAPE_FONT_SCALE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { NativeDriverContext } from '../motion/NativeDriverContext';
import { SwipeActiveContext } from '../SwipeActiveContext';
import { type Tone, TONES } from '../tones';

const ACTION_MIN_WIDTH = 104;
const TRIGGER_DISTANCE = 72;

export interface SwipeAction {
  icon: LucideIcon;
  label: string;
  tone: Tone;
  onTrigger: () => void;
}

interface SwipeRowProps {
  /** Appears at the left edge during a swipe to the right. */
  leftAction?: SwipeAction;
  /** Appears at the right edge during a swipe to the left. */
  rightAction?: SwipeAction;
  children: ReactNode;
}

function ActionPanel({ action }: { action: SwipeAction }): ReactElement {
  const { colors } = useAppTheme();
  const { fill, content } = TONES[action.tone];
  return (
    <View aria-hidden style={[styles.action, { backgroundColor: colors[fill] }]}>
      <Icon icon={action.icon} color={content} />
      <AppText variant="control" color={content} maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
        {action.label}
      </AppText>
    </View>
  );
}

/** The panels are hidden from screen readers: the row must offer both as accessibility actions. */
export function SwipeRow({ leftAction, rightAction, children }: SwipeRowProps): ReactElement {
  const { colors } = useAppTheme();
  const useNativeDriver = useContext(NativeDriverContext);
  const swipeableRef = useRef<Swipeable>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  function triggerAction(side: 'left' | 'right'): void {
    swipeableRef.current?.close();
    (side === 'left' ? leftAction : rightAction)?.onTrigger();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      useNativeAnimations={useNativeDriver}
      overshootLeft={false}
      overshootRight={false}
      leftThreshold={TRIGGER_DISTANCE}
      rightThreshold={TRIGGER_DISTANCE}
      renderLeftActions={leftAction && (() => <ActionPanel action={leftAction} />)}
      renderRightActions={rightAction && (() => <ActionPanel action={rightAction} />)}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={triggerAction}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      <SwipeActiveContext value={isSwiping}>{children}</SwipeActiveContext>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: ACTION_MIN_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
  },
});
