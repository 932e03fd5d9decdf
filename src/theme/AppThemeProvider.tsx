import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { APP_THEMES } from './appTheme';
import type { ColorSchemeName } from './colors';

/** The icons that Paper's own components request by name. */
const PAPER_ICONS: Record<string, LucideIcon> = {
  check: Check,
  close: X,
  'menu-down': ChevronDown,
};

const PAPER_SETTINGS = { icon: PaperIcon };

interface PaperIconProps {
  name: string;
  size: number;
  color?: string;
}

function PaperIcon({ name, size, color }: PaperIconProps): ReactNode {
  const Glyph = PAPER_ICONS[name];
  return Glyph ? <Glyph size={size} color={color} /> : null;
}

interface AppThemeProviderProps {
  colorScheme: ColorSchemeName;
  children: ReactNode;
}

export function AppThemeProvider({ colorScheme, children }: AppThemeProviderProps): ReactElement {
  return (
    <PaperProvider theme={APP_THEMES[colorScheme]} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}
