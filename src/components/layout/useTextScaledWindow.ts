import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 640;
const NARROW_WINDOW_WIDTH = 340;

interface TextScaledWindow {
  width: number;
  /** Pinned controls must leave most of the height to the content. */
  isShort: boolean;
  /** Items that usually share a row must stack. */
  isNarrow: boolean;
}

/** The window size divided by the font scale: large text needs the layout of a smaller phone. */
export function useTextScaledWindow(): TextScaledWindow {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width: width / fontScale,
    isShort: height / fontScale < SHORT_WINDOW_HEIGHT,
    isNarrow: width / fontScale < NARROW_WINDOW_WIDTH,
  };
}
