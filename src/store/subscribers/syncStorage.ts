import { getFirstRecentMonth } from '../../storage/manifest';
import { loadHistory } from '../actions/historyActions';
import { refreshDailyCopy, saveChanges } from '../actions/saveActions';
import type { AppContext } from '../appContext';
import type { AppState } from '../appState';
import { subscribeDebounced } from './subscribeDebounced';

function isSaveDue(state: AppState, previous: AppState): boolean {
  const hasDataChanged = state.data !== previous.data && state.data !== state.savedData;
  // A new date needs a new daily copy and, in a new month, a new segment.
  return hasDataChanged || state.now.date !== previous.now.date;
}

/** An unreadable segment may have recovered, and a clock that moved back makes old months recent. */
function isReloadDue(state: AppState, previous: AppState): boolean {
  return (state.isForeground && !previous.isForeground) || state.now.date < previous.now.date;
}

/** Keeps storage and the state equal. Returns a function that stops it. */
export function startStorageSync(context: AppContext): () => void {
  const stopSaving = subscribeDebounced(context, isSaveDue, () => {
    void saveChanges(context);
    void refreshDailyCopy(context);
  });
  const stopReloading = context.store.subscribe((state, previous) => {
    if (isReloadDue(state, previous))
      void loadHistory(context, getFirstRecentMonth(state.now.date));
  });
  return () => {
    stopSaving();
    stopReloading();
  };
}
