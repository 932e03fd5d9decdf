import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomPadding } from '../components/layout/useBottomPadding';
import { TimerPill } from '../features/focus/TimerPill';
import { NotificationResponseHandler } from '../features/reminders/NotificationResponseHandler';
import { AddTaskButton } from '../features/tasks/AddTaskButton';
import { CreatedTaskToast } from '../features/tasks/CreatedTaskToast';
import { UndoToast } from '../features/tasks/UndoToast';
import { useAppTheme } from '../theme/appTheme';
import { withAlpha } from '../theme/colors';
import { SIZES, SPACING } from '../theme/tokens';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const FADE_END_FRACTION = 0.4;

/** Everything that floats over a tab's list: toasts, the timer, plus and the tab bar. */
export function FloatingControls(props: BottomTabBarProps): ReactElement {
  const { state } = props;
  const { colors } = useAppTheme();
  const paddingBottom = useBottomPadding();
  const activeTab = state.routeNames[state.index] as keyof TabParamList;
  return (
    <View style={[styles.overlay, { paddingBottom }]}>
      {/* The list fades out behind the tab bar, so no row shows under it or the system bar. */}
      <LinearGradient
        colors={[withAlpha(colors.background, 0), colors.background]}
        locations={[0, FADE_END_FRACTION]}
        style={[styles.fade, { height: paddingBottom + SIZES.tabBar }]}
      />
      <View style={styles.column}>
        <NotificationResponseHandler />
        <CreatedTaskToast activeTab={activeTab} />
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
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0 },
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
