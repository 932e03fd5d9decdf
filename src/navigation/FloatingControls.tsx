import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimerPill } from '../features/focus/TimerPill';
import { NotificationResponseHandler } from '../features/reminders/NotificationResponseHandler';
import { AddTaskButton } from '../features/tasks/AddTaskButton';
import { UndoToast } from '../features/tasks/UndoToast';
import { SIZES, SPACING } from '../theme/tokens';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

/** Everything that floats over a tab's list: the undo toast, the timer, plus and the tab bar. */
export function FloatingControls(props: BottomTabBarProps): ReactElement {
  const { state, insets } = props;
  const activeTab = state.routeNames[state.index] as keyof TabParamList;
  return (
    <View style={[styles.overlay, { paddingBottom: insets.bottom + SPACING.md }]}>
      <View style={styles.column}>
        <NotificationResponseHandler />
        <UndoToast />
        <View style={styles.actions}>
          <View style={styles.timer}>
            <TimerPill />
          </View>
          {activeTab !== 'Progress' && <AddTaskButton tab={activeTab} />}
        </View>
        <TabBar {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  column: {
    width: '100%',
    maxWidth: SIZES.contentMaxWidth,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
  timer: { flex: 1, pointerEvents: 'box-none' },
});
