import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {
  Keyboard,
  ScrollView,
  type StyleProp,
  StyleSheet,
  TextInput,
  View,
  type ViewStyle,
} from 'react-native';

import { useAppTheme } from '../../theme/appTheme';
import { SIZES, SPACING } from '../../theme/tokens';

export type ScrollHandle = Pick<ScrollView, 'scrollTo' | 'scrollToEnd'>;

interface FormScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  ref?: Ref<ScrollHandle>;
  children: ReactNode;
}

/** Keeps the focused input in view when the keyboard shrinks the viewport. */
export function FormScrollView({ contentStyle, ref, children }: FormScrollViewProps): ReactElement {
  const { colors } = useAppTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(0);

  useImperativeHandle(ref, () => ({
    scrollTo: (options) => scrollViewRef.current?.scrollTo(options),
    scrollToEnd: (options) => scrollViewRef.current?.scrollToEnd(options),
  }));

  function revealFocusedInput(): void {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset = top + height + SPACING.xl - viewportHeight.current;
        if (minOffset > scrollOffset.current) scrollViewRef.current?.scrollTo({ y: minOffset });
      },
    );
  }

  // The viewport shrinks before `keyboardDidShow` on iOS, and after it on Android.
  const handleKeyboardShown = useEffectEvent(revealFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      style={[styles.scrollView, isScrolled && { borderTopColor: colors.outlineVariant }]}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
        setIsScrolled(scrollOffset.current > 0);
      }}
      onLayout={({ nativeEvent }) => {
        viewportHeight.current = nativeEvent.layout.height;
        revealFocusedInput();
      }}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The border separates a pinned header from the content that scrolls under it.
  scrollView: { borderTopWidth: SIZES.border, borderTopColor: 'transparent' },
});
