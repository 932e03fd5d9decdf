import { AppState } from 'react-native';

export interface AppLifecycle {
  /** Returns a function that removes `listener`. */
  addForegroundListener(listener: (isForeground: boolean) => void): () => void;
}

export const nativeAppLifecycle: AppLifecycle = {
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
