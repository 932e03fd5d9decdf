import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '../theme/colors';
import { RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

interface StatTileProps {
  label: string;
  value: string;
  icon?: LucideIcon;
  iconColor?: ColorToken;
}

/** Three tiles share a wrapping row. A tile with a long value takes more width. */
export function StatTile({
  label,
  value,
  icon,
  iconColor = 'warning',
}: StatTileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      accessible
      role="group"
      aria-label={t('common.labelWithValue', { label, value })}
      style={styles.tile}
    >
      <AppText variant="caption" color="onSurfaceVariant">
        {label}
      </AppText>
      <View style={styles.figure}>
        {icon && <Icon icon={icon} color={iconColor} />}
        <AppText variant="figure" isTabular>
          {value}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    gap: SPACING.xxs,
    padding: 14,
    paddingRight: SPACING.xs,
    borderRadius: RADII.tile,
  },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
