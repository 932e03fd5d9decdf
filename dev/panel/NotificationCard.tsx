import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Card } from '../../src/components/Card';
import { Tag } from '../../src/components/Tag';
import { toZonedNow } from '../../src/domain/dates/zonedTime';
import { formatDate, joinFacts } from '../../src/i18n/format';
import type { LocalNotification } from '../../src/services/notifier/notifier';
import { RADII, SPACING } from '../../src/theme/tokens';

interface NotificationCardProps {
  notification: LocalNotification;
  timeZone: string;
  children?: ReactNode;
}

export function NotificationCard({
  notification,
  timeZone,
  children,
}: NotificationCardProps): ReactElement {
  const { date, time } = toZonedNow(Date.parse(notification.fireAt), timeZone);
  return (
    <Card role="group" aria-label={notification.title} style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="control" style={styles.title}>
          {notification.title}
        </AppText>
        {notification.alarm && <Tag label="Alarm" tone="warning" />}
      </View>
      <AppText variant="caption" color="onSurfaceVariant">
        {joinFacts(`${formatDate(date, 'short')} ${time}`, notification.body)}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.xxs,
    padding: SPACING.md,
    marginBottom: SPACING.sm,
    borderRadius: RADII.field,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
