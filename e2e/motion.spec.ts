import { expect, type Locator, type Page } from '@playwright/test';

import { waitForLayout } from './emulation';
import {
  clickButton,
  getRow,
  loadSampleData,
  openTab,
  swipe,
  SWIPE_DISTANCE,
  test,
} from './previewPage';

const ANIMATION_MS = 1500;

/** Returns the number of distinct values that `attribute` takes in `element` during `action`. */
async function countAttributeValues(
  element: Locator,
  attribute: string,
  action: () => Promise<unknown>,
) {
  const values = await element.evaluateHandle((target, name) => {
    const oldValues = new Set<string>();
    new MutationObserver((records) => {
      for (const record of records) oldValues.add(record.oldValue);
    }).observe(target, { attributeFilter: [name], attributeOldValue: true });
    return oldValues;
  }, attribute);
  await action();
  await element.page().clock.runFor(ANIMATION_MS);
  return values.evaluate((oldValues) => oldValues.size);
}

function getCheckbox(page: Page) {
  return page.getByRole('checkbox', { name: 'Lunch walk' });
}

function countCheckboxFrames(page: Page) {
  const box = getCheckbox(page).locator('> div');
  return countAttributeValues(box, 'style', () => getCheckbox(page).click());
}

function countRingFrames(page: Page) {
  const arc = page.locator('circle[stroke-dashoffset]').first();
  return countAttributeValues(arc, 'stroke-dashoffset', () => getCheckbox(page).click());
}

/** Returns the distinct positions of the row after a deleted one. */
async function listPositionsAfterDeletion(page: Page) {
  await openTab(page, 'Repeating');
  await swipe(getRow(page, 'Meditate'), -SWIPE_DISTANCE);
  await page.getByText('Delete this task?').waitFor();
  await waitForLayout(page);
  const positions = await getRow(page, 'Deep work').evaluateHandle((row) => {
    const tops = new Set<number>();
    const observer = new MutationObserver(() => tops.add(row.getBoundingClientRect().top));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    return tops;
  });
  await clickButton(page, 'Delete');
  await page.clock.runFor(ANIMATION_MS);
  await page.getByText('Task deleted').waitFor();
  return positions.evaluate((tops) => [...tops]);
}

test.beforeEach(({ page }) => loadSampleData(page));

test('a checkbox springs when its task is completed', async ({ page }) => {
  expect(await countCheckboxFrames(page)).toBeGreaterThan(2);
});

test('the day ring moves gradually', async ({ page }) => {
  expect(await countRingFrames(page)).toBeGreaterThan(2);
});

test('a deleted row collapses gradually', async ({ page }) => {
  expect((await listPositionsAfterDeletion(page)).length).toBeGreaterThan(2);
});

test('an added row fades in', async ({ page }) => {
  await clickButton(page, 'Add task');
  await page.getByLabel('Title').fill('Stretch');
  const opacities = await page.evaluateHandle(() => {
    const values = new Set<string>();
    new MutationObserver((records) => {
      for (const { target } of records) {
        const { textContent, style } = target as HTMLElement;
        if (textContent.includes('Stretch') && style.opacity) values.add(style.opacity);
      }
    }).observe(document.body, { attributeFilter: ['style'], subtree: true });
    return values;
  });

  await clickButton(page, 'Save');
  await getRow(page, 'Stretch').waitFor();
  await page.clock.runFor(ANIMATION_MS);

  expect(await opacities.evaluate((values) => values.size)).toBeGreaterThan(2);
});

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('a checkbox keeps its size', async ({ page }) => {
    expect(await countCheckboxFrames(page)).toBe(0);
  });

  test('the day ring moves in one step', async ({ page }) => {
    expect(await countRingFrames(page)).toBe(1);
  });

  test('a deleted row disappears in one step', async ({ page }) => {
    expect((await listPositionsAfterDeletion(page)).length).toBeLessThanOrEqual(2);
  });
});
