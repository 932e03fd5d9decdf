import '../../src/i18n';

import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppThemeProvider } from '../../src/theme/AppThemeProvider';

/** Renders one shared control without the store or navigation. */
export function renderThemed(element: ReactElement): void {
  render(<AppThemeProvider colorScheme="dark">{element}</AppThemeProvider>);
}
