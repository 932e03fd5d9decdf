import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import { FIXED_SHAPE_FONT_SCALE, RADII, SIZES, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { TouchTarget } from './TouchTarget';

interface SegmentedControlProps<Value> {
  /** The accessible name. */
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  // Large labels need widths that follow their length.
  const flexBasis = useWindowDimensions().fontScale > 1 ? 'auto' : 0;
  return (
    <Card role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const contentColor = isSelected ? 'onPrimary' : 'onSurfaceVariant';
        return (
          <TouchTarget
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { flexBasis }]}
          >
            <View
              // Keeps one native view whether or not the pill has a background.
              collapsable={false}
              style={[styles.pill, isSelected && { backgroundColor: colors.primary }]}
            >
              {option.icon && <Icon icon={option.icon} size="sm" color={contentColor} />}
              <AppText
                variant="control"
                color={contentColor}
                isCentered
                maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </TouchTarget>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 0,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
  },
  segment: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.xs },
  pill: {
    flexGrow: 1,
    minHeight: SIZES.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
  },
  label: { flexShrink: 1 },
});
