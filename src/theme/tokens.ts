export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 36 } as const;

export const RADII = {
  bar: 6,
  checkbox: 9,
  iconTile: 10,
  field: 14,
  tile: 18,
  card: 24,
  dialog: 28,
  full: 999,
} as const;

export const SIZES = {
  touchTarget: 48,
  taskRow: 62,
  menuRow: 52,
  button: 54,
  chip: 38,
  iconTile: 34,
  checkbox: 28,
  tabBar: 68,
  addButton: 60,
  border: 1,
  contentMaxWidth: 640,
  dialogMaxWidth: 420,
} as const;

export const ICON_SIZES = { xs: 13, sm: 16, md: 18, lg: 20, xl: 22, xxl: 26, hero: 32 } as const;

export const OPACITY = { disabled: 0.45, pressed: 0.7 } as const;

/** Each weight is its own family. Combining one with `fontWeight` makes Android synthesize bold. */
export const FONT_FAMILIES = {
  medium: 'Manrope-Medium',
  semiBold: 'Manrope-SemiBold',
  bold: 'Manrope-Bold',
} as const;

const { medium, semiBold, bold } = FONT_FAMILIES;

export const TYPE_SCALE = {
  countdown: { fontFamily: bold, fontSize: 66, lineHeight: 76, letterSpacing: -1.5 },
  display: { fontFamily: bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  figure: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  headline: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  titleInput: { fontFamily: semiBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  title: { fontFamily: bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  cardTitle: { fontFamily: bold, fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  button: { fontFamily: semiBold, fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  rowTitle: { fontFamily: semiBold, fontSize: 15, lineHeight: 21, letterSpacing: 0 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 22, letterSpacing: 0 },
  control: { fontFamily: semiBold, fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  label: { fontFamily: semiBold, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  detail: { fontFamily: medium, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  axis: { fontFamily: medium, fontSize: 11, lineHeight: 15, letterSpacing: 0 },
  tag: { fontFamily: semiBold, fontSize: 11, lineHeight: 15, letterSpacing: 0 },
  overline: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.8,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;

/** The system font scale enlarges no text past this size, so that a long word fits a small phone. */
const MAX_SCALED_FONT_SIZE = 33;

/** Returns the default `maxFontSizeMultiplier` of `variant`: over 2 for body text, less for titles. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.max(1, MAX_SCALED_FONT_SIZE / TYPE_SCALE[variant].fontSize);
}

/** The `maxFontSizeMultiplier` of text inside a shape that cannot grow, such as a calendar cell. */
export const FIXED_SHAPE_FONT_SCALE = 1.4;

/** The `maxFontSizeMultiplier` of labels that must fit side by side on a 320-wide screen. */
export const DENSE_ROW_FONT_SCALE = 1.15;

export const DURATIONS_MS = {
  press: 90,
  reducedMotionFade: 150,
  toggle: 200,
  dialog: 260,
  rowExit: 260,
  rowEnter: 320,
  completedRowDelay: 400,
  ring: 700,
} as const;
