import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';

import { COLOR_SCHEMES, type ColorScheme, type ColorSchemeName } from './colors';
import { FONT_FAMILIES } from './tokens';

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & ColorScheme;
  /** `boxShadow` values. Only floating surfaces have a shadow. */
  shadows: { floating: string; dialog: string };
  navigation: NavigationTheme;
}

const PAPER_FONTS = configureFonts({
  config: { fontFamily: FONT_FAMILIES.medium, fontWeight: undefined, letterSpacing: 0 },
});

function createPaperColors(scheme: ColorScheme): AppTheme['colors'] {
  const { primary, onPrimary, primaryContainer, onPrimaryContainer, surfaceElevated } = scheme;
  return {
    ...scheme,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: primaryContainer,
    onSecondaryContainer: onPrimaryContainer,
    tertiary: primary,
    onTertiary: onPrimary,
    tertiaryContainer: primaryContainer,
    onTertiaryContainer: onPrimaryContainer,
    onError: onPrimary,
    onErrorContainer: scheme.error,
    onBackground: scheme.onSurface,
    surfaceVariant: scheme.track,
    surfaceDisabled: scheme.track,
    onSurfaceDisabled: scheme.onSurfaceVariant,
    inverseSurface: scheme.onSurface,
    inverseOnSurface: scheme.background,
    inversePrimary: onPrimary,
    backdrop: scheme.scrim,
    elevation: {
      level0: 'transparent',
      level1: scheme.surface,
      level2: surfaceElevated,
      level3: surfaceElevated,
      level4: surfaceElevated,
      level5: surfaceElevated,
    },
  };
}

function createNavigationTheme(scheme: ColorScheme, isDark: boolean): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: scheme.primary,
      background: scheme.background,
      card: scheme.surface,
      text: scheme.onSurface,
      border: scheme.outlineVariant,
      notification: scheme.error,
    },
    // The app draws its own headers and tab bar, so the navigators render no text.
    fonts: DefaultTheme.fonts,
  };
}

function createAppTheme(baseTheme: MD3Theme, scheme: ColorScheme): AppTheme {
  return {
    ...baseTheme,
    mode: 'exact',
    fonts: PAPER_FONTS,
    colors: createPaperColors(scheme),
    shadows: {
      floating: `0 10px 24px ${scheme.shadow}`,
      dialog: `0 16px 32px ${scheme.shadow}`,
    },
    navigation: createNavigationTheme(scheme, baseTheme.dark),
  };
}

export const APP_THEMES: Record<ColorSchemeName, AppTheme> = {
  dark: createAppTheme(MD3DarkTheme, COLOR_SCHEMES.dark),
  light: createAppTheme(MD3LightTheme, COLOR_SCHEMES.light),
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
