import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import type { TimerState } from '../../domain/focus/timerState';
import { pauseFocusTimer, runFocusTimer, skipFocusPhase } from '../../store/actions/focusActions';
import { useAppContext } from '../../store/hooks';
import { SIZES, SPACING } from '../../theme/tokens';

/** Fits all three buttons, so that the ring does not move when Skip and Stop appear. */
const RESERVED_HEIGHT = 2 * SIZES.button + SIZES.touchTarget + 2 * SPACING.sm;

interface TimerControlsProps {
  timer: TimerState;
  /** False until the first Start, when there is nothing to skip or stop. */
  hasStarted: boolean;
  onStop: () => void;
}

export function TimerControls({ timer, hasStarted, onStop }: TimerControlsProps): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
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
      {hasStarted && (
        <>
          <Button
            variant="secondary"
            label={t('focus.controls.skip')}
            icon={SkipForward}
            onPress={() => skipFocusPhase(context, timer.phase)}
          />
          <Button variant="text" isCompact label={t('focus.controls.stop')} onPress={onStop} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { minHeight: RESERVED_HEIGHT, gap: SPACING.sm },
});
