import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../Card';
import { RowDivider } from './RowDivider';
import { ROW_LABEL_INSET } from './rowStyles';

interface RowGroupProps {
  dividerInset?: number;
  /** Each direct child is one row. */
  children: ReactNode;
}

export function RowGroup({
  dividerInset = ROW_LABEL_INSET,
  children,
}: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key}>
          {row}
          {index > 0 && <RowDivider inset={dividerInset} />}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
});
