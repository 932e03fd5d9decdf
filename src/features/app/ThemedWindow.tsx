import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useAppContext, useAppState, useSetting } from '../../store/hooks';
import { AppThemeProvider } from '../../theme/AppThemeProvider';
import { COLOR_SCHEMES } from '../../theme/colors';

/** Applies the theme setting to the app and its window, and hides the splash screen once loaded. */
export function ThemedWindow({ children }: { children: ReactNode }): ReactElement {
  const { appWindow } = useAppContext().services;
  const isLoading = useAppState((state) => state.loadStatus === 'loading');
  const themePreference = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = themePreference === 'system' ? systemScheme : themePreference;

  useEffect(() => {
    appWindow.setTheme(themePreference);
  }, [appWindow, themePreference]);

  useEffect(() => {
    void appWindow.setBackgroundColor(COLOR_SCHEMES[colorScheme].background);
  }, [appWindow, colorScheme]);

  useEffect(() => {
    if (!isLoading) appWindow.hideSplashScreen();
  }, [appWindow, isLoading]);

  return (
    <AppThemeProvider colorScheme={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </AppThemeProvider>
  );
}
