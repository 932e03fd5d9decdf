import { expect } from '@playwright/test';

import {
  clickButton,
  getRow,
  hoverAfterLayout,
  loadSampleData,
  openTab,
  swipe,
  SWIPE_DISTANCE,
  test,
} from './previewPage';

test.beforeEach(({ page }) => loadSampleData(page));

test('a swipe right pauses a routine', async ({ page }) => {
  await openTab(page, 'Repeating');

  await swipe(getRow(page, 'Meditate'), SWIPE_DISTANCE);

  await expect(page.getByRole('heading', { name: 'Paused · 2' })).toBeVisible();
});

test('a swipe left deletes a routine after confirmation', async ({ page }) => {
  await openTab(page, 'Repeating');

  await swipe(getRow(page, 'Meditate'), -SWIPE_DISTANCE);
  await clickButton(page, 'Delete');

  await expect(page.getByRole('heading', { name: 'Active · 5' })).toBeVisible();
});

test('a swipe right completes a to-do', async ({ page }) => {
  await openTab(page, 'To-Do');

  await swipe(getRow(page, 'Dentist'), SWIPE_DISTANCE);

  await expect(page.getByRole('button', { name: 'Completed · 6' })).toBeVisible();
});

test('a swipe left on Today skips a routine', async ({ page }) => {
  await swipe(getRow(page, 'Lunch walk'), -SWIPE_DISTANCE);

  await expect(getRow(page, 'Lunch walk')).toContainText('Skipped');
});

test('a swipe on the week strip shows the next week', async ({ page }) => {
  await swipe(page.getByRole('radio', { name: /^Friday/ }), -SWIPE_DISTANCE);

  await expect(page.getByRole('radio', { name: /^Wednesday, 24 March/ })).toBeChecked();
});

test('a long press starts focus on the task', async ({ page }) => {
  await getRow(page, 'Lunch walk').click({ delay: 900 });

  await expect(page.getByRole('button', { name: 'Task, Lunch walk' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pause', exact: true })).toBeVisible();
});

test('scrolling the time wheel picks a time', async ({ page }) => {
  await clickButton(page, 'Add task');
  await clickButton(page, /^Start time/);

  await hoverAfterLayout(page.getByRole('slider', { name: 'Hour' }));
  await page.mouse.wheel(0, -176);
  await expect(page.getByRole('slider', { name: 'Hour' })).toHaveAttribute('aria-valuetext', '07');
  await clickButton(page, 'Done');

  await expect(page.getByRole('button', { name: 'Start time, 07:00' })).toBeVisible();
});
