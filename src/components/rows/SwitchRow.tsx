import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { FieldError } from '../FieldError';
import { IconTile } from '../IconTile';
import type { Tone } from '../tones';
import { Touchable } from '../Touchable';
import { ROW_LABEL_INSET, rowStyles } from './rowStyles';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchRowProps {
  icon: LucideIcon;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  hint?: string;
  tone?: Tone;
  /** A separate control between the label and the switch. */
  accessory?: ReactNode;
  error?: string | null;
}

/** The press target lies behind the content, so `accessory` is not nested inside it. */
export function SwitchRow({
  icon,
  label,
  isOn,
  onChange,
  hint,
  tone,
  accessory,
  error,
}: SwitchRowProps): ReactElement {
  const handlePress = (): void => onChange(!isOn);
  return (
    <View>
      <View>
        {accessory ? (
          <Touchable
            onPress={handlePress}
            aria-hidden
            accessible={false}
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
        <Touchable
          onPress={handlePress}
          role="switch"
          aria-label={label}
          aria-checked={isOn}
          accessibilityHint={hint}
          // VoiceOver activates the center of an element, which must not be the accessory.
          style={accessory ? styles.trailingTarget : StyleSheet.absoluteFill}
        />
        <View style={[rowStyles.row, styles.container]}>
          <View style={styles.decoration}>
            <IconTile icon={icon} tone={tone} />
          </View>
          <View style={[rowStyles.wrappingLine, styles.container, styles.body]}>
            <View aria-hidden style={[styles.decoration, styles.text]}>
              <AppText variant="rowTitle">{label}</AppText>
              {hint !== undefined && (
                <AppText variant="detail" color="onSurfaceVariant">
                  {hint}
                </AppText>
              )}
            </View>
            {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
          </View>
          <SwitchIndicator isOn={isOn} />
        </View>
      </View>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  trailingTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: SIZES.touchTarget + SPACING.xl,
  },
  container: { pointerEvents: 'box-none' },
  decoration: { pointerEvents: 'none' },
  error: { paddingLeft: ROW_LABEL_INSET, paddingRight: SPACING.lg, paddingBottom: SPACING.md },
  body: { flex: 1, rowGap: SPACING.sm, paddingVertical: 10 },
  text: { maxWidth: '100%' },
  // The accessory's target extends into the padding of `body`, so the row keeps its height.
  accessory: { maxWidth: '100%', marginVertical: -SPACING.sm },
});
