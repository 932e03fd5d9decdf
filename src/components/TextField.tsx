import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import { getMaxFontScale, RADII, SIZES, SPACING, TYPE_SCALE } from '../theme/tokens';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

const TEXT_VARIANTS = {
  outlined: 'body',
  title: 'titleInput',
  notes: 'body',
  number: 'display',
} as const;

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name. The `outlined` variant also shows it above the input. */
  label: string;
  variant?: keyof typeof TEXT_VARIANTS;
  error?: string | null;
}

export function TextField({
  label,
  variant = 'outlined',
  error,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isBoxed = variant === 'outlined' || variant === 'number';
  const validBorderColor = isFocused ? colors.primary : colors.outline;

  return (
    <View style={styles.field}>
      {variant === 'outlined' && (
        <AppText aria-hidden variant="label" color="onSurfaceVariant">
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        multiline={!isBoxed}
        // A title wraps, but Return submits it.
        blurOnSubmit={variant !== 'notes'}
        maxFontSizeMultiplier={getMaxFontScale(TEXT_VARIANTS[variant])}
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.onSurfaceVariant}
        // On iOS `selectionColor` also colors the caret; on Android it is an opaque highlight.
        selectionColor={Platform.OS === 'android' ? colors.primaryMuted : colors.primary}
        cursorColor={colors.primary}
        selectionHandleColor={colors.primary}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isBoxed && [styles.box, { backgroundColor: colors.background }],
          TYPE_SCALE[TEXT_VARIANTS[variant]],
          variant !== 'outlined' && styles[variant],
          { color: colors.onSurface, borderColor: error ? colors.error : validBorderColor },
        ]}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    // The border and the caret show focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  box: { paddingHorizontal: 14, borderRadius: RADII.field, borderWidth: SIZES.border },
  number: { paddingVertical: SPACING.sm, textAlign: 'center' },
  title: { paddingVertical: 10, borderBottomWidth: 1.5 },
  notes: { textAlignVertical: 'top' },
});
