import type { ColorToken } from '../theme/colors';

export type Tone = 'primary' | 'warning' | 'error' | 'neutral';

/** Each `content` color has a contrast of at least 4.5 on its `fill`. */
export const TONES: Record<Tone, Record<'fill' | 'border' | 'content', ColorToken>> = {
  primary: { fill: 'primaryContainer', border: 'primaryOutline', content: 'onPrimaryContainer' },
  warning: { fill: 'warningContainer', border: 'warningOutline', content: 'warning' },
  error: { fill: 'errorContainer', border: 'errorOutline', content: 'error' },
  neutral: { fill: 'track', border: 'outlineVariant', content: 'onSurface' },
};
