import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

const NOW = new Date('2027-03-17T10:06:00Z');
const LAYOUT_TIMER_MS = 200;
/** Long enough to trigger a row action or a week change. */
export const SWIPE_DISTANCE = 140;

export async function waitForPreview(page: Page) {
  await page.waitForFunction(() => window.dayrung !== undefined);
}

/** Opens the empty preview on Wednesday 17 March 2027, and fails a test on any console warning. */
export const test = baseTest.extend({
  /** Matches the log messages of a failure that the test causes. */
  expectedLog: [undefined, { option: true }],
  async page({ page, expectedLog }, runTest) {
    const consoleMessages: string[] = [];
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) consoleMessages.push(message.text());
    });
    page.on('pageerror', (error) => consoleMessages.push(error.message));
    await page.clock.install({ time: NOW });
    await page.goto('/');
    await waitForPreview(page);

    await runTest(page);

    expect(consoleMessages.filter((message) => !expectedLog?.test(message))).toEqual([]);
  },
});

export function loadSampleData(page: Page) {
  return page.evaluate(() => window.dayrung.loadSampleData());
}

export function loadDocument(page: Page, document: object) {
  return page.evaluate((json) => window.dayrung.loadDocument(json), JSON.stringify(document));
}

/** An open dialog comes last in the page, so its button is preferred to one behind it. */
export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** The accessible name of a task row starts with the task's title. */
export function getRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}(,|$)`) });
}

/** Hovers over `element` once it is stable, and runs the timers that report its layout. */
export async function hoverAfterLayout(element: Locator) {
  await element.hover();
  await element.page().clock.runFor(LAYOUT_TIMER_MS);
}

/** Presses the center of `element` and moves sideways by `distance`, without releasing. */
export async function startSwipe(element: Locator, distance: number) {
  const { mouse } = element.page();
  await hoverAfterLayout(element);
  const { x, y, width, height } = await element.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + distance, y + height / 2, { steps: 8 });
}

export async function swipe(element: Locator, distance: number) {
  await startSwipe(element, distance);
  await element.page().mouse.up();
}
