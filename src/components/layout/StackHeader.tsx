import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FIXED_SHAPE_FONT_SCALE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

const BACK_ICONS = { back: ChevronLeft, close: X, cancel: X, minimize: ChevronDown };

interface StackHeaderProps {
  onBack: () => void;
  /** Selects the icon and the accessible name of the leading button. */
  backVariant?: keyof typeof BACK_ICONS;
  title?: string;
  action?: ReactNode;
}

export function StackHeader({
  onBack,
  backVariant = 'back',
  title,
  action,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={BACK_ICONS[backVariant]}
        label={t(`common.${backVariant}`)}
        onPress={onBack}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
});
