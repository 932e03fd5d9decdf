import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { Dialog } from '../dialogs/Dialog';
import { FieldError } from '../FieldError';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';
import { PickerActions } from './PickerActions';

const INPUT_WIDTH = 128;

interface NumberDialogProps {
  title: string;
  initialValue: number;
  min: number;
  max: number;
  /** The stepper moves to the adjacent multiple of `step`. */
  step?: number;
  unit?: string;
  presets?: readonly number[];
  formatPreset?: (preset: number) => string;
  /** Followed by `onClose`. */
  onSelect: (value: number) => void;
  /** Adds a Clear button. Followed by `onClose`. */
  onClear?: () => void;
  onClose: () => void;
}

function parseWholeNumber(text: string): number | null {
  return /^\d+$/.test(text.trim()) ? Number(text) : null;
}

export function NumberDialog({
  title,
  initialValue,
  min,
  max,
  step = 1,
  unit,
  presets = [],
  formatPreset = String,
  onSelect,
  onClear,
  onClose,
}: NumberDialogProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(String(initialValue));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const value = parseWholeNumber(text);
  const isValid = value !== null && value >= min && value <= max;
  const stepCount = (value ?? 0) / step;

  function setClampedValue(nextValue: number): void {
    setText(String(Math.min(max, Math.max(min, nextValue))));
  }

  function submitValue(): void {
    setHasSubmitted(true);
    if (!isValid) return;
    onSelect(value);
    onClose();
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={<PickerActions onDone={submitValue} onClear={onClear} onClose={onClose} />}
    >
      <View style={styles.field}>
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            label={t('common.number.decrease')}
            isDisabled={value !== null && value <= min}
            onPress={() => setClampedValue((Math.ceil(stepCount) - 1) * step)}
          />
          <View style={styles.input}>
            <TextField
              variant="number"
              label={title}
              accessibilityHint={unit}
              value={text}
              onChangeText={setText}
              onSubmitEditing={submitValue}
              inputMode="numeric"
              returnKeyType="done"
              selectTextOnFocus
            />
          </View>
          <IconButton
            icon={Plus}
            label={t('common.number.increase')}
            isDisabled={value !== null && value >= max}
            onPress={() => setClampedValue((Math.floor(stepCount) + 1) * step)}
          />
        </View>
        {unit !== undefined && (
          <AppText variant="detail" color="onSurfaceVariant">
            {unit}
          </AppText>
        )}
        {hasSubmitted && !isValid && (
          <FieldError message={t('common.number.rangeError', { min, max })} />
        )}
      </View>
      {presets.length > 0 && (
        <ChipGroup label={t('common.presets')}>
          {presets.map((preset) => (
            <View key={preset} style={presets.length % 4 === 0 ? styles.quarter : styles.third}>
              <Chip
                label={formatPreset(preset)}
                isSelected={preset === value}
                isStretched
                onPress={() => setClampedValue(preset)}
              />
            </View>
          ))}
        </ChipGroup>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: 6, paddingTop: SPACING.sm },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  input: { width: INPUT_WIDTH },
  quarter: { flexGrow: 1, minWidth: '22%' },
  third: { flexGrow: 1, minWidth: '30%' },
});
