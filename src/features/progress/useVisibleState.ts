import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import type { AppState } from '../../store/appState';
import { useAppContext } from '../../store/hooks';

/** As `useAppState`, but a change made while the screen is hidden applies when it is shown again. */
export function useVisibleState<Selected>(selector: (state: AppState) => Selected): Selected {
  const { store } = useAppContext();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => (isFocused ? store.subscribe(listener) : () => undefined),
    [isFocused, store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
