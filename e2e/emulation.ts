import type { Page } from '@playwright/test';

import { COLOR_SCHEMES, type ColorSchemeName } from '../src/theme/colors';

export interface Device {
  name: string;
  width: number;
  height: number;
  insets: { top: number; bottom: number };
  fontScale: number;
}

export const COLOR_SCHEME_NAMES: ColorSchemeName[] = ['light', 'dark'];

export const PHONE: Device = {
  name: '390x844',
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
  fontScale: 1,
};
export const SMALL_PHONE: Device = {
  name: '320x568',
  width: 320,
  height: 568,
  insets: { top: 20, bottom: 0 },
  fontScale: 1,
};
export const TABLET: Device = {
  name: '820x1180',
  width: 820,
  height: 1180,
  insets: { top: 24, bottom: 20 },
  fontScale: 1,
};
export const LARGE_TEXT_PHONE: Device = { ...SMALL_PHONE, name: '320x568-text200', fontScale: 2 };

const LAYOUT_TIMER_MS = 60;
/** The first pass delivers `onLayout`, and the second lays out what that rendered. */
const LAYOUT_PASS_COUNT = 2;

/** Works while the page's clock is paused, which also stops `requestAnimationFrame`. */
function waitForFrame(page: Page) {
  return page.evaluate(async () => {
    await new Promise((resolve) => new IntersectionObserver(resolve).observe(document.body));
  });
}

/** The page's clock does not control CSS transitions, which Paper applies to background colors. */
function finishTransitions(page: Page) {
  return page.evaluate(() => {
    for (const animation of document.getAnimations()) {
      if (animation instanceof CSSTransition) animation.finish();
    }
  });
}

export async function waitForLayout(page: Page) {
  for (let pass = 0; pass < LAYOUT_PASS_COUNT; pass++) {
    await waitForFrame(page);
    await page.clock.runFor(LAYOUT_TIMER_MS);
  }
}

/** Runs in the page. Scales each mounted text as a phone does, up to its `maxFontSizeMultiplier`. */
function scaleText(fontScale: number) {
  function getMaxScale(element: Element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    // The components between this DOM element and its parent include `Text` or `TextInput`.
    for (let fiber = element[fiberKey].return; typeof fiber.type !== 'string';) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) return 1;
      if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
      fiber = fiber.return;
    }
    return Infinity;
  }

  document.getElementById('text-scale')?.remove();
  if (fontScale === 1) return;

  const texts = document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span');
  const rules = [...texts].map((text, index) => {
    const scale = Math.min(fontScale, getMaxScale(text));
    const { fontSize, lineHeight } = getComputedStyle(text);
    text.dataset.textIndex = String(index);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  const style = document.createElement('style');
  style.id = 'text-scale';
  style.textContent = rules.join('\n');
  document.head.append(style);
}

/** Returns a function that gives the page a device's size, safe area and font scale. */
export async function createDeviceEmulator(page: Page) {
  const session = await page.context().newCDPSession(page);

  return async function emulateDevice({ width, height, insets, fontScale }: Device) {
    await page.setViewportSize({ width, height });
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.evaluate((scale) => window.dayrung.setWindowFontScale(scale), fontScale);
    // The safe area provider reads the insets at the end of a transition.
    await finishTransitions(page);
    await waitForLayout(page);
    await page.evaluate(scaleText, fontScale);
    if (fontScale !== 1) await waitForLayout(page);
  };
}

export async function emulateColorScheme(page: Page, colorScheme: ColorSchemeName) {
  await page.emulateMedia({ colorScheme });
  // The app sets the window's color after it has rendered with the new theme.
  await page.waitForFunction((hexColor) => {
    const { style } = document.createElement('div');
    style.backgroundColor = hexColor;
    return getComputedStyle(document.body).backgroundColor === style.backgroundColor;
  }, COLOR_SCHEMES[colorScheme].background);
  await finishTransitions(page);
}
