import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../theme/appTheme';
import { RADII, SIZES } from '../../theme/tokens';
import { RowDivider } from './RowDivider';
import { ROW_CONTROL_INSET } from './rowStyles';

interface CardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  dividerInset?: number;
  children: ReactNode;
}

/** One row's part of a card that the rows of a virtualized list draw together. */
export function CardSlice({
  isFirst,
  isLast,
  dividerInset = ROW_CONTROL_INSET,
  children,
}: CardSliceProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.slice,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {children}
      {!isFirst && <RowDivider inset={dividerInset} />}
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { overflow: 'hidden', borderLeftWidth: SIZES.border, borderRightWidth: SIZES.border },
  first: {
    borderTopWidth: SIZES.border,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    borderBottomWidth: SIZES.border,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
