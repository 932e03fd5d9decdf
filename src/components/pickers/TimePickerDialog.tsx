import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  type LocalTime,
  MINUTES_PER_HOUR,
  toLocalTime,
  toMinuteOfDay,
} from '../../domain/dates/localTime';
import { useAppTheme } from '../../theme/appTheme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Dialog } from '../dialogs/Dialog';
import { PickerActions } from './PickerActions';
import { WHEEL_ROW_HEIGHT, WheelColumn } from './WheelColumn';

const HOURS_24 = listPaddedNumbers(24);
const HOURS_12 = ['12', '1', '2', '3', '4', '5', '6', '7', '8', '9', '10', '11'];
const MINUTES = listPaddedNumbers(MINUTES_PER_HOUR);

interface TimePickerDialogProps {
  title: string;
  initialValue: LocalTime;
  use24h: boolean;
  /** Followed by `onClose`. */
  onSelect: (time: LocalTime) => void;
  /** Adds a Clear button. Followed by `onClose`. */
  onClear?: () => void;
  onClose: () => void;
}

function listPaddedNumbers(count: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index).padStart(2, '0'));
}

export function TimePickerDialog({
  title,
  initialValue,
  use24h,
  onSelect,
  onClear,
  onClose,
}: TimePickerDialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const hours = use24h ? HOURS_24 : HOURS_12;
  const initialHour = Math.floor(toMinuteOfDay(initialValue) / MINUTES_PER_HOUR);
  const [hourIndex, setHourIndex] = useState(initialHour % hours.length);
  // 0 is AM and 1 is PM. It is always 0 on a 24-hour clock.
  const [periodIndex, setPeriodIndex] = useState(Math.floor(initialHour / hours.length));
  const [minute, setMinute] = useState(toMinuteOfDay(initialValue) % MINUTES_PER_HOUR);

  function submitTime(): void {
    const hour = periodIndex * hours.length + hourIndex;
    onSelect(toLocalTime(hour * MINUTES_PER_HOUR + minute));
    onClose();
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={<PickerActions onDone={submitTime} onClear={onClear} onClose={onClose} />}
    >
      <View
        style={[
          styles.wheel,
          { backgroundColor: colors.background, borderColor: colors.outlineVariant },
        ]}
      >
        <View
          style={[
            styles.band,
            { backgroundColor: colors.primaryContainer, borderColor: colors.primaryOutline },
          ]}
        />
        <WheelColumn
          label={t('common.time.hour')}
          items={hours}
          selectedIndex={hourIndex}
          onSelect={setHourIndex}
        />
        <AppText aria-hidden variant="headline">
          :
        </AppText>
        <WheelColumn
          label={t('common.time.minute')}
          items={MINUTES}
          selectedIndex={minute}
          onSelect={setMinute}
        />
        {!use24h && (
          <WheelColumn
            label={t('common.time.period')}
            items={[t('common.time.am'), t('common.time.pm')]}
            selectedIndex={periodIndex}
            onSelect={setPeriodIndex}
          />
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  wheel: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    borderWidth: SIZES.border,
  },
  band: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    height: WHEEL_ROW_HEIGHT,
    borderRadius: RADII.field,
    borderWidth: SIZES.border,
  },
});
