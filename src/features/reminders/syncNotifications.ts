import type { AppContext } from '../../store/appContext';
import type { AppState } from '../../store/appState';
import { hasUpcomingPlanChanged } from '../../store/selectors';
import { subscribeDebounced } from '../../store/subscribers/subscribeDebounced';
import { reconcileNotifications } from './reconcileNotifications';

function isReconciliationDue(state: AppState, previous: AppState): boolean {
  return (
    hasUpcomingPlanChanged(state, previous) ||
    state.data.snoozes !== previous.data.snoozes ||
    state.data.timerState !== previous.data.timerState ||
    state.permissionStatus !== previous.permissionStatus
  );
}

/** Keeps the system's notifications equal to the plan. Returns a function that stops it. */
export function startNotificationSync(context: AppContext): () => void {
  let isRunning = false;
  let isRunRequested = false;

  // One run at a time. All requests that arrive during a run share the next one.
  async function requestRun(): Promise<void> {
    isRunRequested = true;
    if (isRunning) return;
    isRunning = true;
    while (isRunRequested) {
      isRunRequested = false;
      await reconcileNotifications(context);
    }
    isRunning = false;
  }

  const unsubscribe = subscribeDebounced(context, isReconciliationDue, () => void requestRun());
  return () => {
    unsubscribe();
    isRunRequested = false;
  };
}
