import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useAnnouncement } from '../../components/useAnnouncement';
import { toZonedNow } from '../../domain/dates/zonedTime';
import { sumDayFocusMinutes } from '../../domain/focus/focusMinutes';
import type { TimerState } from '../../domain/focus/timerState';
import { getEndMs, getNextPhase } from '../../domain/focus/timerTransitions';
import { formatDuration, formatTime, preventTimeWrap } from '../../i18n/format';
import type { AppState } from '../../store/appState';
import { useAppState } from '../../store/hooks';

/** Fits the two lines of a finished phase, so that the controls never move. */
const RESERVED_HEIGHT = 46;

function describeTimer(timer: TimerState, { data, now }: AppState, t: TFunction): string {
  const endMs = getEndMs(timer);
  if (endMs !== null) {
    return t('focus.hints.nextPhaseAt', {
      phase: t(`focus.phases.${getNextPhase(timer, data.settings)}`),
      time: formatTime(toZonedNow(endMs, now.timeZone).time, data.settings.use24h),
    });
  }
  if (timer.status === 'paused') return t('focus.hints.paused');

  const focusMin = sumDayFocusMinutes(data.history, now.date);
  if (timer.finishedPhase && focusMin > 0) {
    return t('focus.hints.focusedToday', { duration: formatDuration(focusMin) });
  }
  return t(timer.phase === 'focus' ? 'focus.hints.readyForFocus' : 'focus.hints.readyForBreak');
}

export function TimerHint({ timer }: { timer: TimerState }): ReactElement {
  const { t } = useTranslation();
  const hint = useAppState((state) => describeTimer(timer, state, t));
  const title = timer.finishedPhase && t(`focus.finished.${timer.finishedPhase}`);
  useAnnouncement(title);

  return (
    <View style={styles.hint}>
      {title !== undefined && (
        <AppText variant="title" isCentered>
          {title}
        </AppText>
      )}
      <AppText color="onSurfaceVariant" isCentered>
        {preventTimeWrap(hint)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { minHeight: RESERVED_HEIGHT, justifyContent: 'center' },
});
