import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import type { ColorToken } from '../theme/colors';
import { RADII, SIZES, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Keeps a two-word label on one line on a 320-wide screen. */
const LABEL_MAX_FONT_SCALE = 1.6;

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'link' | 'danger';

interface VariantColors {
  label: ColorToken;
  icon: ColorToken;
  border?: ColorToken;
  fill?: ColorToken;
}

const VARIANT_COLORS: Record<ButtonVariant, VariantColors> = {
  primary: { label: 'onPrimary', icon: 'onPrimary', border: 'primaryOutline' },
  secondary: { label: 'onSurface', icon: 'primary', border: 'outlineVariant' },
  text: { label: 'onSurfaceVariant', icon: 'onSurfaceVariant' },
  link: { label: 'onPrimaryContainer', icon: 'onPrimaryContainer' },
  danger: { label: 'error', icon: 'error', border: 'errorOutline', fill: 'errorContainer' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const tokens = VARIANT_COLORS[variant];
  const isPrimary = variant === 'primary';
  const isLink = variant === 'link';
  const fill = isCompact && variant === 'secondary' ? 'surface' : tokens.fill;
  const compactTextVariant = isLink ? 'label' : 'rowTitle';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      pressedColor={isPrimary ? 'shadow' : 'pressed'}
      onPress={onPress}
      style={[
        styles.button,
        (isCompact || isLink) && styles.compact,
        tokens.border && { borderColor: colors[tokens.border] },
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      <View
        style={[
          styles.content,
          isLink && styles.linkContent,
          isPrimary && { backgroundColor: colors.primary },
        ]}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colors[tokens.icon]} />}
        {!isBusy && icon && <Icon icon={icon} color={tokens.icon} isBold={isPrimary} />}
        <AppText
          variant={isCompact ? compactTextVariant : 'button'}
          color={tokens.label}
          isCentered
          maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    padding: SPACING.xxs,
    borderRadius: RADII.full,
    borderWidth: SIZES.border,
    borderColor: 'transparent',
  },
  compact: { minHeight: SIZES.touchTarget },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.full,
  },
  linkContent: { paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});
