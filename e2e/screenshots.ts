import type { Page } from '@playwright/test';

import {
  COLOR_SCHEME_NAMES,
  createDeviceEmulator,
  emulateColorScheme,
  LARGE_TEXT_PHONE,
  PHONE,
  SMALL_PHONE,
  TABLET,
} from './emulation';
import { test } from './previewPage';
import { ALL_SCENES } from './scenes/allScenes';
import { openScene } from './scenes/scene';

const OUTPUT_DIRECTORY = 'screenshots';
const DEVICES = [PHONE, SMALL_PHONE, TABLET, LARGE_TEXT_PHONE];
/** Tall windows, which show the content that a phone has to scroll to. */
const TALL_DEVICES = [
  { ...PHONE, name: '390-tall', height: 1700 },
  { ...LARGE_TEXT_PHONE, name: '320-tall-text200', height: 2800 },
];
/** `pauseAt` rejects a time that the running clock has passed. */
const PAUSE_DELAY_MS = 3000;

/** Keeps a countdown and a toast the same in every screenshot of a scene. */
async function pauseClock(page: Page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_DELAY_MS);
}

for (const scene of ALL_SCENES) {
  test.describe(() => {
    test.use({ expectedLog: scene.expectedLog });

    test(scene.name, async ({ page }) => {
      const emulateDevice = await createDeviceEmulator(page);
      await openScene(page, scene);
      await pauseClock(page);

      for (const device of scene.isLong ? [...DEVICES, ...TALL_DEVICES] : DEVICES) {
        await emulateDevice(device);
        for (const colorScheme of COLOR_SCHEME_NAMES) {
          await emulateColorScheme(page, colorScheme);
          const path = `${OUTPUT_DIRECTORY}/${device.name}/${scene.name}-${colorScheme}.png`;
          await page.screenshot({ path });
        }
      }
    });
  });
}
