import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_SHAPE_FONT_SCALE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';

interface TabHeaderProps {
  title: string;
  /** The small line above the title. */
  caption: string;
  actions?: ReactNode;
}

/** Scrolls with the content, which supplies the side padding and the space below. */
export function TabHeader({ title, caption, actions }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText
          variant="detail"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
        >
          {caption}
        </AppText>
        <AppText role="heading" variant="display">
          {title}
        </AppText>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
  text: { flex: 1 },
});
