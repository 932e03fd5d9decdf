import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { joinFacts } from '../i18n/format';
import type { ColorToken } from '../theme/colors';
import { SIZES, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TouchTarget } from './TouchTarget';

interface SectionHeaderProps {
  title: string;
  count?: number;
  color?: ColorToken;
  isExpanded?: boolean;
  /** Makes the header a button with a chevron. */
  onToggle?: () => void;
}

/** Includes the space to the cards above and below it. */
export function SectionHeader({
  title,
  count,
  color = 'onSurfaceVariant',
  isExpanded = false,
  onToggle,
}: SectionHeaderProps): ReactElement {
  const text = count === undefined ? title : joinFacts(title, String(count));
  const content = (
    <View style={styles.header}>
      <AppText
        role={onToggle ? undefined : 'heading'}
        aria-level={onToggle ? undefined : 2}
        variant="overline"
        color={color}
        style={styles.title}
      >
        {text}
      </AppText>
      <Divider style={styles.rule} />
      {onToggle && (
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size="sm" color="onSurfaceVariant" />
      )}
    </View>
  );

  if (!onToggle) return content;
  return (
    <TouchTarget aria-label={text} aria-expanded={isExpanded} onPress={onToggle}>
      {content}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingTop: SPACING.page,
    paddingBottom: 10,
    paddingHorizontal: SPACING.xs,
  },
  title: { flexShrink: 1 },
  rule: { flex: 1, height: SIZES.border },
});
