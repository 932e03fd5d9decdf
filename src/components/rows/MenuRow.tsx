import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import type { Tone } from '../tones';
import { Touchable } from '../Touchable';
import { rowStyles } from './rowStyles';

/** A value that would leave the label less than this width moves under it. */
const LABEL_MIN_WIDTH = 96;

interface MenuRowProps {
  icon: LucideIcon;
  label: string;
  value?: string;
  /** Replaces the text of `value`, which stays in the accessible name. Must not be pressable. */
  trailing?: ReactNode;
  hint?: string;
  tone?: Tone;
  /** Makes the row a button. */
  onPress?: () => void;
  /** False for a command that acts at once instead of opening something. */
  hasChevron?: boolean;
}

export function MenuRow({
  icon,
  label,
  value,
  trailing,
  hint,
  tone,
  onPress,
  hasChevron = true,
}: MenuRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const accessibleName = [label, value, hint].filter(Boolean).join(', ');
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <View style={rowStyles.wrappingLine}>
          <AppText
            variant="rowTitle"
            color={tone === 'error' ? 'error' : 'onSurface'}
            style={[styles.label, { flexBasis: LABEL_MIN_WIDTH * fontScale }]}
          >
            {label}
          </AppText>
          {trailing ?? (value ? <AppText color="onSurfaceVariant">{value}</AppText> : null)}
        </View>
        {hint !== undefined && (
          <AppText variant="detail" color="onSurfaceVariant">
            {hint}
          </AppText>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={rowStyles.row}>
        {content}
      </View>
    );
  }

  return (
    <Touchable aria-label={accessibleName} onPress={onPress} style={rowStyles.row}>
      {content}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} size="sm" color="onSurfaceVariant" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: 10 },
  label: { flexGrow: 1, flexShrink: 1 },
  chevron: { marginLeft: -6 },
});
