import { type ReactElement, useEffect, useRef, useState } from 'react';
import {
  type AccessibilityActionEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import { FIXED_SHAPE_FONT_SCALE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { useReducedMotion } from '../motion/useReducedMotion';

export const WHEEL_ROW_HEIGHT = 44;
const VISIBLE_ROW_COUNT = 5;
const COLUMN_WIDTH = 68;
const SCROLL_IDLE_TIMEOUT_MS = 150;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface WheelColumnProps {
  /** The accessible name. */
  label: string;
  items: readonly string[];
  /** The column scrolls to the initial index on mount. Later values must come from `onSelect`. */
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function WheelColumn({
  label,
  items,
  selectedIndex,
  onSelect,
}: WheelColumnProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [initialOffset] = useState({ x: 0, y: selectedIndex * WHEEL_ROW_HEIGHT });
  const scrollViewRef = useRef<ScrollView>(null);
  const idleTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);
  // The rows that a programmatic scroll passes must not become the value.
  const scrollSource = useRef<'drag' | 'program' | null>(null);

  useEffect(() => () => clearTimeout(idleTimeout.current), []);

  function clampIndex(index: number): number {
    return Math.min(items.length - 1, Math.max(0, index));
  }

  function selectIndex(index: number): void {
    clearTimeout(idleTimeout.current);
    scrollSource.current = 'program';
    onSelect(index);
    scrollViewRef.current?.scrollTo({ y: index * WHEEL_ROW_HEIGHT, animated: !isMotionReduced });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const index = clampIndex(Math.round(offset / WHEEL_ROW_HEIGHT));
    if (scrollSource.current !== 'program') onSelect(index);

    // `snapToInterval` applies to touch only. A mouse wheel or a key can stop between rows.
    clearTimeout(idleTimeout.current);
    idleTimeout.current = setTimeout(() => {
      if (scrollSource.current === 'drag') return;
      scrollSource.current = null;
      if (Math.abs(offset - index * WHEEL_ROW_HEIGHT) > 1) selectIndex(index);
      else onSelect(index);
    }, SCROLL_IDLE_TIMEOUT_MS);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    selectIndex(clampIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={items.length - 1}
      aria-valuenow={selectedIndex}
      aria-valuetext={items[selectedIndex]}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.column}
    >
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        importantForAccessibility="no-hide-descendants"
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        snapToInterval={WHEEL_ROW_HEIGHT}
        decelerationRate="fast"
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
        onContentSizeChange={() =>
          scrollViewRef.current?.scrollTo({ y: selectedIndex * WHEEL_ROW_HEIGHT, animated: false })
        }
        contentOffset={initialOffset}
        onScroll={handleScroll}
        onScrollBeginDrag={() => {
          scrollSource.current = 'drag';
        }}
        onScrollEndDrag={() => {
          scrollSource.current = null;
        }}
      >
        {items.map((item, index) => (
          <Pressable key={item} tabIndex={-1} onPress={() => selectIndex(index)} style={styles.row}>
            <AppText
              variant={index === selectedIndex ? 'headline' : 'button'}
              color={index === selectedIndex ? 'onSurface' : 'onSurfaceVariant'}
              isTabular
              maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
            >
              {item}
            </AppText>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: COLUMN_WIDTH, height: WHEEL_ROW_HEIGHT * VISIBLE_ROW_COUNT },
  content: { paddingVertical: (WHEEL_ROW_HEIGHT * (VISIBLE_ROW_COUNT - 1)) / 2 },
  row: { height: WHEEL_ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
