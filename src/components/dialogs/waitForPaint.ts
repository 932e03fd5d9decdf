/**
 * Resolves after pending renders are on screen: an animation frame callback runs before the paint,
 * and a timer that it sets runs after it.
 */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
