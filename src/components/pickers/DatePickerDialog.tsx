import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addDays, type IsoDate, toIsoMonth } from '../../domain/dates/calendar';
import { SPACING } from '../../theme/tokens';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { Dialog } from '../dialogs/Dialog';
import { DayCell } from './DayCell';
import { MonthGrid } from './MonthGrid';

interface DatePickerDialogProps {
  title: string;
  value: IsoDate | null;
  today: IsoDate;
  weekStart: number;
  /** Followed by `onClose`. */
  onSelect: (date: IsoDate) => void;
  /** Adds a "No date" chip. Followed by `onClose`. */
  onClear?: () => void;
  onClose: () => void;
}

export function DatePickerDialog({
  title,
  value,
  today,
  weekStart,
  onSelect,
  onClear,
  onClose,
}: DatePickerDialogProps): ReactElement {
  const { t } = useTranslation();
  const [month, setMonth] = useState(toIsoMonth(value ?? today));
  const shortcuts = [
    { date: today, label: t('dates.today') },
    { date: addDays(today, 1), label: t('dates.tomorrow') },
  ];

  function selectDate(date: IsoDate): void {
    onSelect(date);
    onClose();
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <ChipGroup label={t('common.presets')}>
        {shortcuts.map(({ date, label }) => (
          <Chip
            key={date}
            label={label}
            isSelected={date === value}
            isStretched
            onPress={() => selectDate(date)}
          />
        ))}
        {onClear && (
          <Chip
            label={t('common.calendar.noDate')}
            isSelected={value === null}
            isStretched
            onPress={() => {
              onClear();
              onClose();
            }}
          />
        )}
      </ChipGroup>
      <View style={styles.grid}>
        <MonthGrid
          month={month}
          onMonthChange={setMonth}
          weekStart={weekStart}
          renderDay={(date, isInMonth) => (
            <DayCell
              date={date}
              isSelected={date === value}
              isToday={date === today}
              isInMonth={isInMonth}
              onPress={() => selectDate(date)}
            />
          )}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The grid extends into the dialog's padding, which widens the day targets.
  grid: { marginHorizontal: -SPACING.sm, marginTop: -SPACING.sm },
});
