import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import { RADII, SIZES } from '../theme/tokens';
import { Icon } from './Icon';
import { type Tone, TONES } from './tones';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[TONES[tone].fill] }]}>
      <Icon icon={icon} color={TONES[tone].content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.iconTile,
    height: SIZES.iconTile,
    borderRadius: RADII.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
