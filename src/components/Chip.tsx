import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import { RADII, SIZES, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TouchTarget } from './TouchTarget';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** With `button`, `isSelected` only sets the colors. */
  role?: 'radio' | 'button';
  trailingIcon?: LucideIcon;
  /** Shares the free width of its row with the other chips. */
  isStretched?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  trailingIcon,
  isStretched = false,
}: ChipProps): ReactElement {
  const { colors } = useAppTheme();
  const contentColor = isSelected ? 'onPrimaryContainer' : 'onSurface';
  return (
    <TouchTarget
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.target, isStretched && styles.stretchedTarget]}
    >
      <View
        style={[
          styles.pill,
          isStretched && styles.stretchedPill,
          { borderColor: isSelected ? colors.primaryOutline : colors.outlineVariant },
          isSelected && { backgroundColor: colors.primaryContainer },
        ]}
      >
        <AppText variant="label" color={contentColor} isCentered style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} size="sm" color={contentColor} />}
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, maxWidth: '100%', paddingVertical: SPACING.xs },
  stretchedTarget: { flexGrow: 1 },
  pill: {
    minHeight: SIZES.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
    borderWidth: SIZES.border,
  },
  stretchedPill: { paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});
