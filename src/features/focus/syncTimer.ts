import { getEndMs } from '../../domain/focus/timerTransitions';
import { settleFocusTimer } from '../../store/actions/focusActions';
import type { AppContext } from '../../store/appContext';
import type { AppState } from '../../store/appState';

/** Returns the end of the phase if a timer runs in the foreground, and null otherwise. */
function selectForegroundEndMs({ loadStatus, isForeground, data }: AppState): number | null {
  const isActive = loadStatus === 'ready' && isForeground;
  return isActive && data.timerState !== null ? getEndMs(data.timerState) : null;
}

/**
 * Settles the timer on launch, on foreground and at `endsAt`. No timeout runs in the background.
 * Returns a function that stops it.
 */
export function startTimerSync(context: AppContext): () => void {
  const { services, store } = context;
  let phaseEndTimeout: ReturnType<typeof setTimeout> | undefined;

  function syncTimer(): void {
    if (selectForegroundEndMs(store.getState()) !== null) settleFocusTimer(context);
    clearTimeout(phaseEndTimeout);
    const endMs = selectForegroundEndMs(store.getState());
    if (endMs === null) return;
    phaseEndTimeout = setTimeout(syncTimer, endMs - services.clock.getEpochMs());
  }

  const unsubscribe = store.subscribe((state, previous) => {
    const isRelevantChange =
      state.data.timerState !== previous.data.timerState ||
      selectForegroundEndMs(state) !== selectForegroundEndMs(previous) ||
      // A timeout does not follow a change of the device's clock, so each minute replaces it.
      state.now !== previous.now;
    if (isRelevantChange) syncTimer();
  });
  syncTimer();

  return () => {
    unsubscribe();
    clearTimeout(phaseEndTimeout);
  };
}

/** Keeps the screen on while a timer runs, if the setting is on. Returns a function that stops it. */
export function startKeepAwakeSync({ services, store }: AppContext): () => void {
  let isKeptAwake = false;

  function setKeepAwake(isEnabled: boolean): void {
    if (isEnabled === isKeptAwake) return;
    isKeptAwake = isEnabled;
    services.appWindow.setKeepAwake(isEnabled).catch((error: unknown) => {
      services.logger.logError(`setKeepAwake(${isEnabled}) failed.`, error);
    });
  }

  function syncKeepAwake(state: AppState): void {
    setKeepAwake(state.data.settings.keepAwake && selectForegroundEndMs(state) !== null);
  }

  const unsubscribe = store.subscribe(syncKeepAwake);
  syncKeepAwake(store.getState());

  return () => {
    unsubscribe();
    setKeepAwake(false);
  };
}
