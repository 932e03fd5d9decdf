import { refreshDailyCopy, saveChanges } from '../actions/saveActions';
import type { AppContext } from '../appContext';
import type { AppState } from '../appState';
import { subscribeDebounced } from './subscribeDebounced';

function isSaveDue(state: AppState, previous: AppState): boolean {
  const hasDataChanged = state.data !== previous.data && state.data !== state.savedData;
  // A new date needs a new daily copy and, in a new month, a new segment.
  return hasDataChanged || state.now.date !== previous.now.date;
}

/** Keeps storage equal to the state. Returns a function that stops it. */
export function startStorageSync(context: AppContext): () => void {
  return subscribeDebounced(context, isSaveDue, () => {
    void saveChanges(context);
    void refreshDailyCopy(context);
  });
}
