import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listWeekdays } from '../domain/dates/calendar';
import { formatWeekday } from '../i18n/format';
import { FIXED_SHAPE_FONT_SCALE } from '../theme/tokens';
import { AppText } from './AppText';

/** The header of seven equal columns of days. `firstWeekday` 0 is Sunday. */
export function WeekdayLabels({ firstWeekday }: { firstWeekday: number }): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      {listWeekdays(firstWeekday).map((weekday) => (
        <AppText
          key={weekday}
          variant="tag"
          color="onSurfaceVariant"
          isCentered
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
          style={styles.label}
        >
          {formatWeekday(weekday, 'weekdayShort')}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  label: { flex: 1 },
});
