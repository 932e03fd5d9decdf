import './i18n';

import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './features/app/ErrorBoundary';
import { ThemedWindow } from './features/app/ThemedWindow';
import { cleanUpSharedCopy } from './features/backup/cleanUpSharedCopy';
import { RootNavigator } from './navigation/RootNavigator';
import { StorageErrorScreen } from './screens/StorageErrorScreen';
import type { AppServices } from './services/appServices';
import { startSubscribers } from './startSubscribers';
import { loadStoredData } from './store/actions/loadActions';
import { createAppContext } from './store/appContext';
import { AppContextProvider, useAppState } from './store/hooks';

function AppContent(): ReactElement | null {
  const loadStatus = useAppState((state) => state.loadStatus);
  // The splash screen stays visible while loading.
  if (loadStatus === 'loading') return null;
  return loadStatus === 'failed' ? <StorageErrorScreen /> : <RootNavigator />;
}

export function App({ services }: { services: AppServices }): ReactElement {
  const [context] = useState(() => createAppContext(services));

  useEffect(() => {
    const stopSubscribers = startSubscribers(context);
    void loadStoredData(context);
    cleanUpSharedCopy(context);
    return stopSubscribers;
  }, [context]);

  return (
    <AppContextProvider value={context}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <ThemedWindow>
            <ErrorBoundary logger={services.logger}>
              <AppContent />
            </ErrorBoundary>
          </ThemedWindow>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContextProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
