import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import { ICON_SIZES, RADII, SIZES, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { useTextScaledWindow } from './layout/useTextScaledWindow';
import { useEntranceStyle } from './motion/useEntranceStyle';
import { useAnnouncement } from './useAnnouncement';

const MESSAGE_TIMEOUT_MS = 5000;
/** Long enough to reach the action with a screen reader. */
const ACTION_TIMEOUT_MS = 10_000;

interface ToastProps {
  message: string;
  action?: { label: string; onPress: () => void };
  onExpire: () => void;
}

/** The caller positions the toast and unmounts it on `onExpire`. */
export function Toast({ message, action, onExpire }: ToastProps): ReactElement {
  const { colors, shadows } = useAppTheme();
  const entranceStyle = useEntranceStyle();
  const { isNarrow } = useTextScaledWindow();
  useAnnouncement(message);

  const timeoutMs = action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
  const handleTimeout = useEffectEvent(onExpire);
  useEffect(() => {
    const expiryTimeout = setTimeout(() => handleTimeout(), timeoutMs);
    return () => clearTimeout(expiryTimeout);
  }, [timeoutMs]);

  return (
    <Animated.View
      role="status"
      style={[
        styles.toast,
        entranceStyle,
        {
          backgroundColor: colors.surfaceElevated,
          borderColor: colors.primaryOutline,
          boxShadow: shadows.floating,
        },
      ]}
    >
      {!isNarrow && (
        <View style={[styles.disc, { backgroundColor: colors.primary }]}>
          <Icon icon={Check} size="xs" color="onPrimary" isBold />
        </View>
      )}
      <AppText variant="control" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="link" label={action.label} onPress={action.onPress} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADII.tile,
    borderWidth: SIZES.border,
  },
  disc: {
    width: ICON_SIZES.xl,
    height: ICON_SIZES.xl,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { flex: 1, paddingVertical: SPACING.md },
});
