import type { TaskColor } from '../domain/tasks/task';

export type ColorSchemeName = 'dark' | 'light';
/** `#rrggbb` or `#rrggbbaa`. */
export type HexColor = `#${string}`;

/** Appends an `opacity` from 0 to 1 to an opaque `#rrggbb` color. */
export function withAlpha(color: HexColor, opacity: number): HexColor {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${color}${alpha.padStart(2, '0')}`;
}

const DARK_PALETTE = {
  background: '#090c0e',
  surface: '#11161a',
  surfaceElevated: '#1a2126',
  onSurface: '#f5f7f6',
  onSurfaceVariant: '#8f9a9c',
  primary: '#8fe6c0',
  onPrimary: '#07110d',
  onPrimaryContainer: '#8fe6c0',
  error: '#f87171',
  warning: '#fbbf24',
  overdue: '#d9a441',
  outlineVariant: withAlpha('#ffffff', 0.08),
  scrim: withAlpha('#000000', 0.66),
  shadow: withAlpha('#000000', 0.4),
} as const;

type Palette = Record<keyof typeof DARK_PALETTE, HexColor>;

const LIGHT_PALETTE: Palette = {
  background: '#f6f8f7',
  surface: '#ffffff',
  surfaceElevated: '#ffffff',
  onSurface: '#101416',
  onSurfaceVariant: '#5f6a6d',
  primary: '#0b7a55',
  onPrimary: '#ffffff',
  // Darker than `primary`, whose contrast on its own tint is below 4.5.
  onPrimaryContainer: '#096b4a',
  error: '#b91c1c',
  warning: '#92400e',
  overdue: '#8b5a12',
  outlineVariant: withAlpha('#101416', 0.09),
  scrim: withAlpha('#101416', 0.45),
  shadow: withAlpha('#101416', 0.18),
};

type TintName =
  | 'primaryContainer'
  | 'primaryHighlight'
  | 'primaryOutline'
  | 'primaryMuted'
  | 'errorContainer'
  | 'errorOutline'
  | 'warningContainer'
  | 'warningOutline'
  | 'outline'
  | 'track'
  | 'pressed';

export type ColorToken = keyof Palette | TintName;

export interface ColorScheme extends Record<ColorToken, HexColor> {
  /** Content on a solid task color uses `onPrimary`. */
  task: Record<TaskColor, HexColor>;
}

function createColorScheme(palette: Palette, task: ColorScheme['task']): ColorScheme {
  return {
    ...palette,
    primaryContainer: withAlpha(palette.primary, 0.12),
    primaryHighlight: withAlpha(palette.primary, 0.07),
    primaryOutline: withAlpha(palette.primary, 0.55),
    primaryMuted: withAlpha(palette.primary, 0.45),
    errorContainer: withAlpha(palette.error, 0.1),
    errorOutline: withAlpha(palette.error, 0.33),
    // The light scheme's `warning` is brown, and its tint would look gray.
    warningContainer: withAlpha(DARK_PALETTE.warning, 0.1),
    warningOutline: withAlpha(palette.warning, 0.33),
    outline: withAlpha(palette.onSurface, 0.24),
    track: withAlpha(palette.onSurface, 0.09),
    pressed: withAlpha(palette.onSurface, 0.08),
    task,
  };
}

export const COLOR_SCHEMES: Record<ColorSchemeName, ColorScheme> = {
  dark: createColorScheme(DARK_PALETTE, {
    green: '#8fe6c0',
    blue: '#7cc4fa',
    purple: '#b7a6fb',
    pink: '#f5a3c7',
    orange: '#fb9d86',
    yellow: '#f3cd6b',
    lime: '#bfe07a',
    gray: '#a9b6bd',
  }),
  light: createColorScheme(LIGHT_PALETTE, {
    green: '#0b7a55',
    blue: '#1769aa',
    purple: '#6546c9',
    pink: '#b0306d',
    orange: '#b9452a',
    yellow: '#8a6400',
    lime: '#4f7413',
    gray: '#55646c',
  }),
};
