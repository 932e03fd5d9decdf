import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import type { TimerState } from '../../domain/focus/timerState';
import { pauseFocusTimer, runFocusTimer, skipFocusPhase } from '../../store/actions/focusActions';
import { useAppContext } from '../../store/hooks';
import { SIZES, SPACING } from '../../theme/tokens';
import { useIsPermissionMissing } from '../reminders/useIsPermissionMissing';

/** In a shorter window Skip and Stop share a row. */
const MIN_STACKED_WINDOW_HEIGHT = 700;

interface TimerControlsProps {
  timer: TimerState;
  /** False until the first Start, when there is nothing to skip or stop. */
  hasStarted: boolean;
  onStop: () => void;
}

export function TimerControls({ timer, hasStarted, onStop }: TimerControlsProps): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const isShortWindow = useWindowDimensions().height < MIN_STACKED_WINDOW_HEIGHT;
  // The note about blocked notifications needs the height of one button.
  const isRow = useIsPermissionMissing() || isShortWindow;
  const isRunning = timer.status === 'running';

  return (
    <View style={styles.controls}>
      <Button
        label={t(`focus.controls.${timer.status}`)}
        icon={isRunning ? Pause : Play}
        onPress={() =>
          isRunning ? pauseFocusTimer(context) : runFocusTimer(context, timer.taskId)
        }
      />
      <View style={isRow ? styles.row : styles.column}>
        {hasStarted && (
          <>
            <Button
              variant="secondary"
              label={t('focus.controls.skip')}
              icon={SkipForward}
              onPress={() => skipFocusPhase(context, timer.phase)}
              style={styles.button}
            />
            <Button
              variant={isRow ? 'secondary' : 'text'}
              label={t('focus.controls.stop')}
              onPress={onStop}
              style={styles.button}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
  // The height is reserved, so that the ring does not move when Skip and Stop appear.
  column: { minHeight: 2 * SIZES.button + SPACING.sm, gap: SPACING.sm },
  row: { minHeight: SIZES.button, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
