// Renders assets/images/ from assets/brand/mark.svg, the theme and the widget's components.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type Browser, chromium } from '@playwright/test';
import { buildSync } from 'esbuild';

import { COLOR_SCHEMES, withAlpha } from '../src/theme/colors';
import { FONT_FAMILIES } from '../src/theme/tokens';
import { findChromium } from './findChromium';
import { PROJECT_ROOT } from './projectRoot';

const { dark, light } = COLOR_SCHEMES;
const MARK_SVG = readFileSync(path.join(PROJECT_ROOT, 'assets/brand/mark.svg'), 'utf8');
const ICON_BACKGROUND = `
  radial-gradient(circle at 64% 31%, ${withAlpha(light.primary, 0.5)}, transparent 62%),
  linear-gradient(200deg, ${dark.surfaceElevated}, ${dark.background} 75%)`;
const RUNG_FADE_CSS = '.bottom-rung { opacity: 0.55 } .middle-rung { opacity: 0.78 }';
const DARK_MARK_CSS = `svg { color: ${dark.primary} } .sun { fill: ${dark.task.yellow} } ${RUNG_FADE_CSS}`;
const LIGHT_MARK_CSS = `svg { color: ${light.primary} } .sun { fill: ${dark.warning} } ${RUNG_FADE_CSS}`;
// Android uses only the alpha channel of these icons and applies its own color.
const SILHOUETTE_CSS = 'svg { color: white }';

// Android crops an adaptive icon to a circle of 61% of its size, and a splash image to a circle.
const ADAPTIVE_MARK_SCALE = 0.42;
const SPLASH_MARK_SCALE = 0.7;

interface MarkImage {
  name: string;
  sizePx: number;
  markScale: number;
  css: string;
  background?: string;
}

const MARK_IMAGES: MarkImage[] = [
  { name: 'icon', sizePx: 1024, markScale: 0.64, css: DARK_MARK_CSS, background: ICON_BACKGROUND },
  { name: 'adaptive-background', sizePx: 432, markScale: 0, css: '', background: ICON_BACKGROUND },
  { name: 'adaptive-foreground', sizePx: 432, markScale: ADAPTIVE_MARK_SCALE, css: DARK_MARK_CSS },
  { name: 'adaptive-monochrome', sizePx: 432, markScale: ADAPTIVE_MARK_SCALE, css: SILHOUETTE_CSS },
  { name: 'notification-icon', sizePx: 96, markScale: 0.92, css: SILHOUETTE_CSS },
  { name: 'splash-dark', sizePx: 640, markScale: SPLASH_MARK_SCALE, css: DARK_MARK_CSS },
  { name: 'splash-light', sizePx: 640, markScale: SPLASH_MARK_SCALE, css: LIGHT_MARK_CSS },
];

function getOutputPath(name: string): string {
  return path.join(PROJECT_ROOT, 'assets/images', `${name}.png`);
}

async function renderMarkImage(browser: Browser, image: MarkImage): Promise<void> {
  const { name, sizePx, markScale, css, background = 'none' } = image;
  const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
  await page.setContent(`<style>
    body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
    svg { width: ${markScale * sizePx}px } ${css}
  </style>${MARK_SVG}`);
  await page.screenshot({ path: getOutputPath(name), omitBackground: true });
}

function createFontFaceRule(fontFamily: string): string {
  const base64 = readFileSync(path.join(PROJECT_ROOT, `assets/fonts/${fontFamily}.ttf`), 'base64');
  return `@font-face { font-family: ${fontFamily}; src: url(data:font/ttf;base64,${base64}) }`;
}

function bundleWidgetPickerPage(): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(PROJECT_ROOT, 'dev/widget/widgetPickerPage.tsx')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.js'],
    // The ES module builds import native-only names that react-native-web does not export.
    mainFields: ['main'],
    define: { global: 'window' },
    logLevel: 'error',
  });
  return outputFiles.map((file) => file.text).join('');
}

async function renderWidgetPreview(browser: Browser): Promise<void> {
  const viewport = { width: 320, height: 260 };
  const page = await browser.newPage({ viewport, deviceScaleFactor: 2 });
  const fontFaceRules = Object.values(FONT_FAMILIES).map(createFontFaceRule).join('');
  await page.setContent(`<style>${fontFaceRules} body { margin: 0 }</style><div id="root"></div>`);
  await page.addScriptTag({ content: bundleWidgetPickerPage() });
  await page.getByText('Morning run').waitFor();
  await page.screenshot({ path: getOutputPath('widget-preview'), omitBackground: true });
}

async function generateImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const image of MARK_IMAGES) await renderMarkImage(browser, image);
    await renderWidgetPreview(browser);
  } finally {
    await browser.close();
  }
}

void generateImages();
