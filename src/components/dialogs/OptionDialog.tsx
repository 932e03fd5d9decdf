import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../theme/appTheme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Dialog } from './Dialog';

/** Fills a tablet's height, so that the dialog does not grow after it has opened. */
const INITIAL_OPTION_COUNT = 24;

interface OptionDialogProps<Value> {
  title: string;
  options: readonly { value: Value; label: string; hint?: string; leading?: ReactNode }[];
  value: Value;
  /** Followed by `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionDialog<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionDialogProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Dialog title={title} isScrollable={false} onClose={onClose}>
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={options}
        initialNumToRender={INITIAL_OPTION_COUNT}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item: option }) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                onSelect(option.value);
                onClose();
              }}
              style={[styles.option, isSelected && { backgroundColor: colors.primaryContainer }]}
            >
              {option.leading}
              <View style={styles.text}>
                <AppText variant="rowTitle" color={isSelected ? 'onPrimaryContainer' : 'onSurface'}>
                  {option.label}
                </AppText>
                {option.hint !== undefined && (
                  <AppText
                    variant="detail"
                    color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
                  >
                    {option.hint}
                  </AppText>
                )}
              </View>
              {isSelected && <Icon icon={Check} color="onPrimaryContainer" isBold />}
            </Touchable>
          );
        }}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The option labels align with the dialog title.
  list: { gap: SPACING.xxs, paddingHorizontal: SPACING.page - SPACING.md },
  option: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
  },
  text: { flex: 1 },
});
