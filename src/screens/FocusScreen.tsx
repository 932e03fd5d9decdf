import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { waitForPaint } from '../components/dialogs/waitForPaint';
import { Screen } from '../components/layout/Screen';
import { StackHeader } from '../components/layout/StackHeader';
import { hasPartialTaskSession } from '../domain/focus/timerChanges';
import { createTimer } from '../domain/focus/timerTransitions';
import { EndSessionDialog } from '../features/focus/EndSessionDialog';
import { IntervalStrip } from '../features/focus/IntervalStrip';
import { LinkedTaskButton } from '../features/focus/LinkedTaskButton';
import { NotificationsOffNote } from '../features/focus/NotificationsOffNote';
import { TimerControls } from '../features/focus/TimerControls';
import { TimerDial } from '../features/focus/TimerDial';
import { TimerHint } from '../features/focus/TimerHint';
import { useStartRequest } from '../features/focus/useStartRequest';
import { useTimer } from '../features/focus/useTimer';
import type { RootScreenProps } from '../navigation/routes';
import { linkFocusTask, startTaskFocus, stopFocusTimer } from '../store/actions/focusActions';
import { useAppContext, useAppState } from '../store/hooks';
import { SIZES, SPACING } from '../theme/tokens';

export function FocusScreen({ navigation, route }: RootScreenProps<'Focus'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const context = useAppContext();
  const settings = useAppState((state) => state.data.settings);
  const storedTimer = useTimer();
  // Nothing is stored before the first Start, so leaving the screen leaves no timer behind.
  const [draftTaskId, setDraftTaskId] = useState<string | null>(null);
  const timer = storedTimer ?? createTimer(settings, draftTaskId);
  const [isStopDialogOpen, setIsStopDialogOpen] = useState(false);

  const clearRequest = useCallback(() => navigation.setParams({ taskId: undefined }), [navigation]);
  const requestedTask = useStartRequest(route.params?.taskId, clearRequest);

  function handleSelectTask(taskId: string | null): void {
    const epochMs = context.services.clock.getEpochMs();
    if (storedTimer === null) {
      setDraftTaskId(taskId);
    } else if (taskId !== null && hasPartialTaskSession(timer, epochMs)) {
      // The picker must close first: iOS cannot present a modal while it dismisses another.
      void waitForPaint().then(() => navigation.setParams({ taskId }));
    } else {
      linkFocusTask(context, taskId);
    }
  }

  function handleStop(shouldKeepSession: boolean): void {
    setIsStopDialogOpen(false);
    stopFocusTimer(context, shouldKeepSession);
    navigation.goBack();
  }

  return (
    <Screen>
      <StackHeader backVariant="minimize" onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
        <View style={styles.heading}>
          <LinkedTaskButton taskId={timer.taskId} onSelect={handleSelectTask} />
          <IntervalStrip timer={timer} />
        </View>
        <View style={styles.gap} />
        <TimerDial timer={timer} />
        <View style={styles.gap} />
        <TimerHint timer={timer} />
        <View style={styles.gap} />
        <View style={styles.footer}>
          <TimerControls
            timer={timer}
            hasStarted={storedTimer !== null}
            onStop={() => setIsStopDialogOpen(true)}
          />
          <NotificationsOffNote />
        </View>
        <View style={styles.gap} />
      </ScrollView>
      {isStopDialogOpen && (
        <EndSessionDialog
          timer={timer}
          title={t('focus.dialog.stopTitle')}
          endLabel={t('focus.dialog.stop')}
          onEnd={handleStop}
          onCancel={() => setIsStopDialogOpen(false)}
        />
      )}
      {requestedTask && (
        <EndSessionDialog
          timer={timer}
          title={t('focus.dialog.switchTitle', { title: requestedTask.title })}
          endLabel={t('focus.dialog.switch')}
          onEnd={(shouldKeep) => startTaskFocus(context, requestedTask.id, shouldKeep)}
          onCancel={clearRequest}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZES.dialogMaxWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.page,
  },
  footer: { gap: SPACING.md },
  heading: { gap: SPACING.xs },
  // Shrinks on a short screen before the content has to scroll.
  gap: { flexGrow: 1, minHeight: SPACING.md, maxHeight: SPACING.xl + SPACING.xs },
});
