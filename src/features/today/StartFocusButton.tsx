import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { TouchTarget } from '../../components/TouchTarget';
import type { Task } from '../../domain/tasks/task';
import { useRootNavigation } from '../../navigation/routes';
import { useAppTheme } from '../../theme/appTheme';
import { RADII, SIZES } from '../../theme/tokens';

export function StartFocusButton({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useRootNavigation();
  return (
    <TouchTarget
      aria-label={t('tasks.actions.startFocusOn', { title: task.title })}
      onPress={() => navigation.navigate('Focus', { taskId: task.id })}
      style={styles.target}
    >
      <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
        <Icon icon={Play} size="xs" color="primary" isFilled />
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  target: { width: SIZES.touchTarget, alignItems: 'center' },
  disc: {
    width: SIZES.iconTile,
    height: SIZES.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
