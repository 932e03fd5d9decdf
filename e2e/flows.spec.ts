import { expect } from '@playwright/test';

import { generateDocument } from '../dev/sampleData/generatedDocument';
import {
  clickButton,
  getRow,
  loadDocument,
  loadSampleData,
  openTab,
  test,
  waitForPreview,
} from './previewPage';

test('a routine and a to-do are still completed after a restart', async ({ page }) => {
  await clickButton(page, 'Add task');
  await page.getByLabel('Title').fill('Stretch');
  await clickButton(page, 'Save');
  await page.getByRole('checkbox', { name: 'Stretch' }).click();
  await openTab(page, 'To-Do');
  await clickButton(page, 'Add task');
  await page.getByLabel('Title').fill('Buy milk');
  await page.keyboard.press('Enter');
  await page.getByRole('checkbox', { name: 'Buy milk' }).click();

  await page.reload();

  await expect(page.getByRole('checkbox', { name: 'Stretch' })).toBeChecked();
  await openTab(page, 'To-Do');
  await clickButton(page, 'Completed · 1');
  await expect(page.getByRole('checkbox', { name: 'Buy milk' })).toBeChecked();
});

test('the preview delivers a reminder at its time', async ({ page }) => {
  await loadSampleData(page);
  await expect
    .poll(() => page.evaluate(() => window.dayrung.listPendingNotifications()))
    .not.toEqual([]);

  await page.clock.fastForward('11:15:00');

  expect(await page.evaluate(() => window.dayrung.listDeliveredNotifications())).toMatchObject([
    { title: 'Read 20 pages', fireAt: '2027-03-17T21:20:00.000Z', alarm: false },
  ]);
});

test('a downloaded backup restores the data after "Delete all data"', async ({ page }) => {
  await loadSampleData(page);
  await clickButton(page, 'Settings');
  const download = page.waitForEvent('download');
  await clickButton(page, /^Back up to a file/);
  const backupPath = await (await download).path();
  await clickButton(page, 'Delete all data');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await clickButton(page, 'Delete everything');

  await clickButton(page, 'Settings');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Restore from a backup');
  await (await fileChooser).setFiles(backupPath);
  await clickButton(page, 'Restore');
  await clickButton(page, 'OK');

  await clickButton(page, 'Back');
  await expect(page.getByText('3 of 7 done')).toBeVisible();
});

test('ten years of data open after a restart', async ({ page }) => {
  await loadDocument(page, generateDocument('2027-03-17', 10));

  await page.reload();
  await getRow(page, 'Routine 1').click();

  await expect(page.getByLabel('Best, 3,650')).toBeVisible();
});

test('the app makes no network request', async ({ page, baseURL }) => {
  const requests = [];
  page.on('request', (request) => requests.push(request));
  await page.reload();
  await waitForPreview(page);

  await loadSampleData(page);
  await page.getByRole('checkbox', { name: 'Lunch walk' }).click();
  for (const tabName of ['Repeating', 'To-Do', 'Progress', 'Today']) await openTab(page, tabName);
  await clickButton(page, 'Start focus on Deep work');
  await clickButton(page, 'Minimise');
  await clickButton(page, 'Settings');
  await page.clock.fastForward('24:00:00');

  // The preview's own page, scripts and fonts stand for the files that a phone has installed.
  const isInstalledFile = (request) =>
    request.url().startsWith(baseURL) &&
    ['document', 'script', 'font'].includes(request.resourceType());
  expect(requests.length).toBeGreaterThan(0);
  expect(
    requests.filter((request) => !isInstalledFile(request)).map((request) => request.url()),
  ).toEqual([]);
});

test('the developer panel appears beside the app on a desktop only', async ({ page }) => {
  const panel = page.getByRole('complementary', { name: 'Developer panel' });
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect(panel).toBeHidden();

  await page.setViewportSize({ width: 1280, height: 900 });

  await expect(panel).toBeVisible();
});
