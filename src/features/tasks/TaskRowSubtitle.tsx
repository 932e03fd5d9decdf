import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { preventTimeWrap } from '../../i18n/format';
import type { ColorToken } from '../../theme/colors';
import { FIXED_SHAPE_FONT_SCALE, SPACING } from '../../theme/tokens';

const REMINDER_ICONS = { plain: Bell, alarm: AlarmClock, blocked: BellOff };

interface TaskRowSubtitleProps {
  text: string;
  color: ColorToken;
  reminder: keyof typeof REMINDER_ICONS | false;
  /** Follows the text, and moves under it if both do not fit. */
  children: ReactNode;
}

/** The line under a task row's title. */
export function TaskRowSubtitle({
  text,
  color,
  reminder,
  children,
}: TaskRowSubtitleProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.details}>
      {text !== '' && (
        <View style={styles.facts}>
          <AppText variant="detail" color={color} style={styles.text}>
            {preventTimeWrap(text)}
          </AppText>
          {reminder && (
            <Icon
              icon={REMINDER_ICONS[reminder]}
              size={fontScale > FIXED_SHAPE_FONT_SCALE ? 'lg' : 'xs'}
              color={reminder === 'blocked' ? 'warning' : 'onSurfaceVariant'}
            />
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: SPACING.xs,
  },
  facts: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
