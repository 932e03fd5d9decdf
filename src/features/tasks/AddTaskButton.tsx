import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { TaskDraft } from '../../domain/tasks/taskDraft';
import { useRootNavigation } from '../../navigation/routes';
import type { AppState } from '../../store/appState';
import { useAppContext } from '../../store/hooks';
import { useAppTheme } from '../../theme/appTheme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';

type ListTab = 'Today' | 'Repeating' | 'Todo';

function getInitialValues(tab: ListTab, { selectedDate, now }: AppState): Partial<TaskDraft> {
  if (tab === 'Repeating') return { kind: 'repeating' };
  if (tab === 'Todo') return { kind: 'oneTime' };
  return selectedDate === null
    ? { kind: 'repeating', date: now.date }
    : { kind: 'oneTime', date: selectedDate };
}

export function AddTaskButton({ tab }: { tab: ListTab }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { store } = useAppContext();
  const navigation = useRootNavigation();

  return (
    <Touchable
      aria-label={t('tasks.add')}
      pressedColor="shadow"
      onPress={() =>
        navigation.navigate('TaskEditor', {
          initialValues: getInitialValues(tab, store.getState()),
        })
      }
      style={[
        styles.ring,
        { borderColor: colors.primaryOutline, backgroundColor: colors.background },
      ]}
    >
      <View style={[styles.disc, { backgroundColor: colors.primary }]}>
        <Icon icon={Plus} size="xxl" color="onPrimary" isBold />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZES.addButton,
    height: SIZES.addButton,
    padding: SPACING.xxs,
    borderWidth: SIZES.border,
    borderRadius: RADII.full,
  },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
