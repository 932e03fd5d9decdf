import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../theme/appTheme';
import { SPACING } from '../../theme/tokens';
import { Footer } from './Footer';
import { FormScrollView, type ScrollHandle } from './FormScrollView';
import { Screen } from './Screen';
import { useBottomPadding } from './useBottomPadding';

interface ScrollScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** The space between `children`. */
  gap?: number;
  scrollRef?: Ref<ScrollHandle>;
  children: ReactNode;
}

/**
 * A scrolling body between a pinned header and footer, all above the keyboard.
 * It must be the root of its route: KeyboardAvoidingView measures its frame relative to its parent.
 */
export function ScrollScreen({
  header,
  footer,
  gap = SPACING.md,
  scrollRef,
  children,
}: ScrollScreenProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const footerPadding = useBottomPadding();
  const paddingBottom = footer ? SPACING.md : insets.bottom + SPACING.xl;
  return (
    <KeyboardAvoidingView
      // Android needs the padding too: an edge-to-edge window does not resize.
      behavior="padding"
      // The keyboard covers the bottom inset that the footer already includes.
      keyboardVerticalOffset={footer ? SPACING.md - footerPadding : 0}
      style={[styles.root, { backgroundColor: colors.background }]}
    >
      <Screen>
        {header}
        <FormScrollView ref={scrollRef} contentStyle={[styles.content, { gap, paddingBottom }]}>
          {children}
        </FormScrollView>
        {footer ? <Footer>{footer}</Footer> : null}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  content: { paddingHorizontal: SPACING.page },
});
