import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import { ICON_SIZES, RADII, SIZES, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { useEntranceStyle } from './motion/useEntranceStyle';
import { TONES } from './tones';
import { useAnnouncement } from './useAnnouncement';

interface ToastProps {
  message: string;
  tone?: 'primary' | 'error';
  action?: { label: string; onPress: () => void };
}

/** The caller positions the toast and decides when to unmount it. */
export function Toast({ message, tone = 'primary', action }: ToastProps): ReactElement {
  const { colors, shadows } = useAppTheme();
  const entranceStyle = useEntranceStyle();
  useAnnouncement(message);

  return (
    <Animated.View
      role="status"
      style={[
        styles.toast,
        entranceStyle,
        {
          backgroundColor: colors.surfaceElevated,
          borderColor: colors[TONES[tone].border],
          boxShadow: shadows.floating,
        },
      ]}
    >
      {tone === 'error' ? (
        <Icon icon={CircleAlert} size="xl" color="error" />
      ) : (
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
