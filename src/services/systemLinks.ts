import { Linking } from 'react-native';

export interface SystemLinks {
  /** Opens the app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Reports links that arrive while the app runs. Returns a function that removes `listener`. */
  addUrlListener(listener: (url: string) => void): () => void;
}

export const nativeSystemLinks: SystemLinks = {
  openAppSettings: () => Linking.openSettings(),
  addUrlListener(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
