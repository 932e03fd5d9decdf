import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import { FIXED_SHAPE_FONT_SCALE, getMaxFontScale, RADII, SIZES, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TONES } from './tones';
import { TouchTarget } from './TouchTarget';
import { useAnnouncement } from './useAnnouncement';

const PADDING = 14;

interface BannerProps {
  message: string;
  title?: string;
  tone?: 'warning' | 'error';
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** Shows only `title` and `action`, for a banner that is pinned in a short window. */
  isCompact?: boolean;
}

export function Banner({
  message,
  title,
  tone = 'warning',
  icon = TriangleAlert,
  action,
  onDismiss,
  isCompact = false,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { fill, border, content } = TONES[tone];
  const maxFontScale = isCompact ? FIXED_SHAPE_FONT_SCALE : getMaxFontScale('control');
  useAnnouncement(tone === 'error' ? (title ?? message) : null);

  return (
    <View style={[styles.banner, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
      <View style={styles.icon}>
        <Icon icon={icon} color={content} />
      </View>
      <View style={styles.body}>
        <View accessible role="alert" style={styles.text}>
          {title !== undefined && (
            <AppText variant="control" maxFontSizeMultiplier={maxFontScale}>
              {title}
            </AppText>
          )}
          {!isCompact && <AppText variant="detail">{message}</AppText>}
        </View>
        {action && (
          <TouchTarget onPress={action.onPress} style={styles.action}>
            <AppText
              variant="control"
              color={tone === 'error' ? 'error' : 'onPrimaryContainer'}
              maxFontSizeMultiplier={maxFontScale}
            >
              {action.label}
            </AppText>
          </TouchTarget>
        )}
      </View>
      {onDismiss && (
        <IconButton icon={X} label={t('common.dismiss')} variant="plain" onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', borderRadius: RADII.tile, borderWidth: SIZES.border },
  icon: { paddingTop: PADDING + 1, paddingLeft: PADDING },
  body: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.md },
  text: { gap: SPACING.xxs, paddingVertical: PADDING },
  // The target overlaps the text's bottom padding.
  action: {
    alignSelf: 'flex-start',
    minWidth: SIZES.touchTarget,
    marginTop: -SPACING.page,
    paddingVertical: PADDING,
  },
});
