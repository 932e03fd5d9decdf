import { Dimensions } from 'react-native';

let windowFontScale = 1;

// Registered before any component's listener, so every component reads the changed value.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = windowFontScale;
});

/** Sets the `fontScale` of `useWindowDimensions`, which is always 1 in a browser. */
export function setWindowFontScale(fontScale: number): void {
  windowFontScale = fontScale;
  visualViewport?.dispatchEvent(new Event('resize'));
}
