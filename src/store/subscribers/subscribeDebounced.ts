import type { AppContext } from '../appContext';
import type { AppState } from '../appState';

const DEBOUNCE_MS = 500;

/**
 * Calls `run` once the data is loaded, on each foreground change, and after each state change that
 * `isRelevantChange` selects. The first of a burst of changes runs at once, and the rest run
 * together after a delay. Returns a function that unsubscribes.
 */
export function subscribeDebounced(
  { store }: AppContext,
  isRelevantChange: (state: AppState, previous: AppState) => boolean,
  run: () => void,
): () => void {
  let debounceTimeout: ReturnType<typeof setTimeout> | undefined;
  let isRunPending = false;

  function cancelDebounce(): void {
    clearTimeout(debounceTimeout);
    debounceTimeout = undefined;
    isRunPending = false;
  }

  function handleDebounceEnd(): void {
    const shouldRun = isRunPending;
    cancelDebounce();
    if (shouldRun) run();
  }

  const unsubscribe = store.subscribe((state, previous) => {
    if (state.loadStatus !== 'ready') return;
    const isTransition =
      previous.loadStatus !== 'ready' || state.isForeground !== previous.isForeground;
    if (!isTransition && !isRelevantChange(state, previous)) return;

    // Android stops timers in the background, so a delayed run would never happen there.
    if (isTransition || !state.isForeground) {
      cancelDebounce();
      run();
    } else if (debounceTimeout === undefined) {
      debounceTimeout = setTimeout(handleDebounceEnd, DEBOUNCE_MS);
      run();
    } else {
      isRunPending = true;
    }
  });

  return () => {
    unsubscribe();
    cancelDebounce();
  };
}
