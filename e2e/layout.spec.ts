import { expect, type Locator, type Page } from '@playwright/test';

import {
  createDeviceEmulator,
  type Device,
  LARGE_TEXT_PHONE,
  PHONE,
  SMALL_PHONE,
  TABLET,
} from './emulation';
import { clickButton, getRow, loadSampleData, openTab, test } from './previewPage';

test.beforeEach(({ page }) => loadSampleData(page));

async function showOnDevice(page: Page, device: Device) {
  const emulateDevice = await createDeviceEmulator(page);
  await emulateDevice(device);
}

async function getEdges(element: Locator) {
  const { x, y, width, height } = await element.boundingBox();
  return { left: x, right: x + width, top: y, bottom: y + height };
}

function getButtonEdges(page: Page, name: string) {
  return getEdges(page.getByRole('button', { name, exact: true }));
}

test('a tablet shows one centered column', async ({ page }) => {
  await showOnDevice(page, TABLET);

  const { left, right } = await getEdges(getRow(page, 'Meditate'));

  expect(left).toBeGreaterThan(100);
  expect(left).toBe(TABLET.width - right);
});

test('a tab stays inside the safe area', async ({ page }) => {
  await showOnDevice(page, PHONE);

  const header = await getButtonEdges(page, 'Settings');
  const tabBar = await getEdges(page.getByRole('tablist'));

  expect(header.top).toBeGreaterThan(PHONE.insets.top);
  expect(tabBar.bottom).toBeLessThan(PHONE.height - PHONE.insets.bottom);
});

test('the editor stays inside the safe area', async ({ page }) => {
  await clickButton(page, 'Add task');
  await showOnDevice(page, PHONE);

  const header = await getButtonEdges(page, 'Cancel');
  const footer = await getButtonEdges(page, 'Save');

  expect(header.top).toBeGreaterThan(PHONE.insets.top);
  expect(footer.bottom).toBeLessThan(PHONE.height - PHONE.insets.bottom);
});

test('the last row scrolls clear of the plus button', async ({ page }) => {
  await showOnDevice(page, SMALL_PHONE);
  const plusButton = await getButtonEdges(page, 'Add task');

  await page.getByText('3 of 7 done', { exact: true }).hover();
  await page.mouse.wheel(0, 2000);

  await expect
    .poll(async () => (await getEdges(getRow(page, 'Return library books'))).bottom)
    .toBeLessThan(plusButton.top);
});

test('at 200% text, Task Detail leaves most of a small phone to its content', async ({ page }) => {
  await getRow(page, 'Deep work').click();
  await showOnDevice(page, LARGE_TEXT_PHONE);

  const header = await getButtonEdges(page, 'Edit');
  const footer = await getButtonEdges(page, 'Complete today');

  expect(footer.top - header.bottom).toBeGreaterThan(0.65 * LARGE_TEXT_PHONE.height);
});

test('at 200% text, a confirmation shows its buttons without scrolling', async ({ page }) => {
  await getRow(page, 'Deep work').click();
  await clickButton(page, 'Delete');
  await showOnDevice(page, LARGE_TEXT_PHONE);

  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport({ ratio: 1 });
});

test('a screen reader does not reach the other tabs', async ({ page }) => {
  await openTab(page, 'To-Do');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(['To-Do']);
});

test('a screen reader does not reach the tabs under a pushed screen', async ({ page }) => {
  await clickButton(page, 'Settings');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(['Settings']);
  await expect(page.getByRole('tab')).toHaveCount(0);
});
