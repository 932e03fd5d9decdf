import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import { RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { type Tone, TONES } from './tones';

interface TagProps {
  label: string;
  tone?: Tone;
}

export function Tag({ label, tone = 'primary' }: TagProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors[TONES[tone].fill] }]}>
      <AppText variant="tag" color={TONES[tone].content}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xxs, borderRadius: RADII.full },
});
