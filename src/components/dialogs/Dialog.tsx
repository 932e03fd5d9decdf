import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../theme/appTheme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { FormScrollView } from '../layout/FormScrollView';
import { useEntranceStyle } from '../motion/useEntranceStyle';

/** The title is pinned, so it grows only to the size of body text at 200%. */
const TITLE_MAX_FONT_SCALE = 1.65;

interface DialogProps {
  title: string;
  /**
   * Called by the close button, the scrim, Android's back button and the escape gesture. Without it
   * the user cannot close the dialog.
   */
  onClose?: () => void;
  /** Pinned under the scrolling `children`. */
  footer?: ReactNode;
  /** False if `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Open while mounted. A native modal window hides the screen behind it from screen readers. */
export function Dialog({
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors, shadows } = useAppTheme();
  const entranceStyle = useEntranceStyle();
  // The modal window is edge-to-edge like the app's window, so the app's insets apply to it.
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top + SPACING.md,
    paddingBottom: insets.bottom + SPACING.md,
  };

  // An input that keeps its focus behind the dialog reopens the keyboard when the dialog closes.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose?.()}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.scrim, opacity: entranceStyle.opacity },
        ]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <View style={[styles.viewport, insetStyle]}>
          <Animated.View
            testID="dialog"
            // The card takes the initial focus instead of the close button.
            tabIndex={-1}
            onAccessibilityEscape={onClose}
            style={[
              styles.card,
              entranceStyle,
              {
                backgroundColor: colors.surfaceElevated,
                borderColor: colors.outlineVariant,
                boxShadow: shadows.dialog,
              },
            ]}
          >
            <View style={styles.header}>
              <AppText
                role="heading"
                aria-level={2}
                variant="title"
                numberOfLines={3}
                maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
                style={styles.title}
              >
                {title}
              </AppText>
              {onClose && (
                <IconButton
                  icon={X}
                  label={t('common.close')}
                  variant="plain"
                  color="onSurfaceVariant"
                  onPress={onClose}
                />
              )}
            </View>
            {isScrollable ? (
              <FormScrollView contentStyle={styles.body}>{children}</FormScrollView>
            ) : (
              children
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
          {/* The scrim target follows the card so that the card receives the initial focus. */}
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={() => onClose?.()}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
  card: {
    zIndex: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.dialogMaxWidth,
    paddingBottom: SPACING.page,
    borderRadius: RADII.dialog,
    borderWidth: SIZES.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.page,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1, paddingVertical: SPACING.md },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.page },
  footer: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingHorizontal: SPACING.page },
});
