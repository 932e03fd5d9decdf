import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useAppTheme } from '../theme/appTheme';
import { DURATIONS_MS } from '../theme/tokens';
import { EASE_OUT_QUINT } from './motion/easings';
import { useReducedMotion } from './motion/useReducedMotion';

interface ArcProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  strokeWidth: number;
}

function Arc({ progress, size, strokeWidth }: ArcProps): ReactElement {
  const { colors } = useAppTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth };
  return (
    <View aria-hidden style={styles.arc}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.track} />
        {progress > 0 && (
          <Circle
            {...circle}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            strokeDashoffset={circumference * (1 - Math.min(progress, 1))}
          />
        )}
      </Svg>
    </View>
  );
}

function AnimatedArc({ progress, ...arcProps }: ArcProps): ReactElement {
  const [animatedProgress] = useState(() => new Animated.Value(progress));
  const [displayedProgress, setDisplayedProgress] = useState(progress);

  useEffect(() => {
    const listenerId = animatedProgress.addListener(({ value }) => setDisplayedProgress(value));
    const animation = Animated.timing(animatedProgress, {
      toValue: progress,
      duration: DURATIONS_MS.ring,
      easing: EASE_OUT_QUINT,
      // The native driver cannot animate SVG attributes.
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      animatedProgress.removeListener(listenerId);
    };
  }, [animatedProgress, progress]);

  return <Arc {...arcProps} progress={displayedProgress} />;
}

interface ProgressRingProps extends ArcProps {
  isAnimated?: boolean;
  children?: ReactNode;
}

/** The ring is decorative: `children` or nearby text must state the value. */
export function ProgressRing({
  isAnimated = false,
  children,
  ...arcProps
}: ProgressRingProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <View style={[styles.ring, { width: arcProps.size, height: arcProps.size }]}>
      {isAnimated && !isMotionReduced ? <AnimatedArc {...arcProps} /> : <Arc {...arcProps} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at 3 o'clock.
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
