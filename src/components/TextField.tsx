import { type ReactElement, type Ref, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import { RADII, SIZES, SPACING, TYPE_SCALE } from '../theme/tokens';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

const NOTES_MAX_HEIGHT = 156;

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name. The `outlined` variant also shows it above the input. */
  label: string;
  variant?: 'outlined' | 'title' | 'notes' | 'number';
  error?: string | null;
  ref?: Ref<TextInput>;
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
        multiline={variant === 'notes'}
        numberOfLines={variant === 'notes' && !inputProps.value ? 1 : undefined}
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
          styles[variant],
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
  outlined: TYPE_SCALE.body,
  number: { ...TYPE_SCALE.display, paddingVertical: SPACING.sm, textAlign: 'center' },
  title: { ...TYPE_SCALE.titleInput, paddingVertical: 10, borderBottomWidth: 1.5 },
  notes: { ...TYPE_SCALE.body, maxHeight: NOTES_MAX_HEIGHT, textAlignVertical: 'top' },
});
