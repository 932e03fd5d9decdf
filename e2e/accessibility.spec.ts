import { expect } from '@playwright/test';

import { listAxeViolations, listSmallTargets, listTextOverflows } from './audits';
import {
  COLOR_SCHEME_NAMES,
  createDeviceEmulator,
  emulateColorScheme,
  LARGE_TEXT_PHONE,
} from './emulation';
import { test } from './previewPage';
import { ALL_SCENES } from './scenes/allScenes';
import { openScene } from './scenes/scene';

// The audits share one test per scene, because reaching the scene takes most of the time.
for (const scene of ALL_SCENES) {
  test.describe(() => {
    test.use({ expectedLog: scene.expectedLog });

    test(`${scene.name} is accessible`, async ({ page }) => {
      const emulateDevice = await createDeviceEmulator(page);
      await openScene(page, scene);

      for (const colorScheme of COLOR_SCHEME_NAMES) {
        await emulateColorScheme(page, colorScheme);
        expect.soft(await listAxeViolations(page), `axe, ${colorScheme} theme`).toEqual([]);
      }
      expect.soft(await listSmallTargets(page), 'touch targets').toEqual([]);
      if (scene.isSwiping) return;

      await emulateDevice(LARGE_TEXT_PHONE);
      expect.soft(await listTextOverflows(page), '200% text at 320 wide').toEqual([]);
    });
  });
}
