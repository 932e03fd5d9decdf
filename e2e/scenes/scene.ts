import { expect, type Page } from '@playwright/test';

import { clickButton, getRow, loadDocument, loadSampleData } from '../previewPage';

const LONGEST_ANIMATION_MS = 800;

/** One screen, dialog or state, and the steps that reach it from launch. */
export interface Scene {
  name: string;
  /** Replaces the sample data. */
  document?: object;
  steps?: (page: Page) => Promise<unknown>;
  /** Text that is visible once the scene is complete. */
  expectedText: string | RegExp;
  /** Also captured at the height of its whole content. */
  isLong?: boolean;
  /** The steps end in the middle of a swipe, with a row partly outside its card. */
  isSwiping?: boolean;
  /** The scene causes a failure, which the app logs with this message. */
  expectedLog?: RegExp;
}

export async function openScene(page: Page, scene: Scene) {
  const { document, steps, expectedText, isSwiping } = scene;
  await page.evaluate(() => window.dayrung.setPermissionStatus('granted'));
  await (document ? loadDocument(page, document) : loadSampleData(page));
  await steps?.(page);
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  // A phone has no hover state.
  if (!isSwiping) await page.mouse.move(0, 0);
  await page.clock.runFor(LONGEST_ANIMATION_MS);
}

export async function clickButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await clickButton(page, name);
}

export function clickRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function openTask(page: Page, title: string) {
  return getRow(page, title).first().click();
}

export function denyPermission(page: Page) {
  return page.evaluate(() => window.dayrung.setPermissionStatus('denied'));
}

export async function chooseFile(page: Page, buttonName: string, content: string | Uint8Array) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  const file = { name: 'file', mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
