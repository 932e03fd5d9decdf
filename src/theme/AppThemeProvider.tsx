import type { ReactElement, ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { APP_THEMES } from './appTheme';
import type { ColorSchemeName } from './colors';

interface AppThemeProviderProps {
  colorScheme: ColorSchemeName;
  children: ReactNode;
}

export function AppThemeProvider({ colorScheme, children }: AppThemeProviderProps): ReactElement {
  return <PaperProvider theme={APP_THEMES[colorScheme]}>{children}</PaperProvider>;
}
