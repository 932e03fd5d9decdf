import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Button } from '../Button';

interface PickerActionsProps {
  onDone: () => void;
  /** Followed by `onClose`. */
  onClear?: () => void;
  onClose: () => void;
}

export function PickerActions({ onDone, onClear, onClose }: PickerActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      {onClear && (
        <Button
          variant="secondary"
          label={t('common.clear')}
          onPress={() => {
            onClear();
            onClose();
          }}
          style={styles.button}
        />
      )}
      <Button label={t('common.done')} onPress={onDone} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
