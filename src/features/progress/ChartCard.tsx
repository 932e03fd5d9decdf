import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SPACING } from '../../theme/tokens';

interface ChartCardProps {
  title: string;
  /** The figure for the whole range. */
  total: string;
  totalDetail?: string;
  children: ReactNode;
}

export function ChartCard({ title, total, totalDetail, children }: ChartCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
        {totalDetail !== undefined && (
          <AppText variant="detail" color="onSurfaceVariant">
            {totalDetail}
          </AppText>
        )}
        <AppText variant="figure">{total}</AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  title: { flexGrow: 1 },
});
