import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import { RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

const DISC_SIZE = 64;
const MESSAGE_MAX_WIDTH = 280;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: 'primary' | 'warning';
  /** 1 if the screen has no other title. */
  headingLevel?: 1 | 2;
  /** Actions under the message. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  headingLevel = 2,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useAppTheme();
  const isWarning = tone === 'warning';
  return (
    <Card style={[styles.card, Boolean(children) && styles.cardWithActions]}>
      <View
        style={[
          styles.disc,
          { backgroundColor: isWarning ? colors.warningContainer : colors.primary },
        ]}
      >
        <Icon icon={icon} size="hero" color={isWarning ? 'warning' : 'onPrimary'} />
      </View>
      <AppText role="heading" aria-level={headingLevel} variant="headline" isCentered>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" isCentered style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.xxl,
  },
  cardWithActions: { paddingBottom: SPACING.page },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    marginBottom: SPACING.sm,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: MESSAGE_MAX_WIDTH },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.lg },
});
