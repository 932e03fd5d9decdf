import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** Runs axe's default rules, and returns one line per failing element. */
export async function listAxeViolations(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

/** Returns each text that crosses a side of the window, or wraps inside an ordinary word. */
export function listTextOverflows(page: Page) {
  return page.evaluate(() => {
    // A longer word cannot fit the width of a small phone at any layout.
    const WORD_PATTERN = /(?<![\p{L}\d])[A-Za-z\d]{2,13}(?![\p{L}\d])/gu;
    const overflows: string[] = [];
    const root = document.querySelector('[role="dialog"]') ?? document.body;
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const text = walker.currentNode as Text;
      const element = text.parentElement;
      if (!element.checkVisibility() || element.closest('textarea, [aria-hidden="true"]')) continue;

      const { left, right } = element.getBoundingClientRect();
      if (left < 0 || right > window.innerWidth) overflows.push(`Outside the window: ${text.data}`);

      for (const { 0: word, index } of text.data.matchAll(WORD_PATTERN)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const lineTops = new Set([...range.getClientRects()].map((rect) => rect.top));
        if (lineTops.size > 1) overflows.push(`Wraps inside "${word}": ${text.data}`);
      }
    }
    return overflows;
  });
}

/** Returns each control that is under 48 high or, outside a row of days, colors or bars, wide. */
export function listSmallTargets(page: Page) {
  return page.evaluate(() => {
    const MIN_SIZE = 48;
    const MIN_ROW_LENGTH = 7;
    const selector =
      'button, input, textarea, [role=checkbox], [role=radio], [role=switch], [role=tab]';
    const targets = [...document.querySelectorAll(selector)]
      .filter((element) => element.checkVisibility())
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .map((element) => ({ element, box: element.getBoundingClientRect() }));

    function isTooSmall({ top, width, height }: DOMRect) {
      const rowLength = targets.filter(({ box }) => Math.abs(box.top - top) < 1).length;
      const isTooNarrow = Math.round(width) < MIN_SIZE && rowLength < MIN_ROW_LENGTH;
      return isTooNarrow || Math.round(height) < MIN_SIZE;
    }

    return targets
      .filter(({ element, box }) => element.ariaDisabled !== 'true' && isTooSmall(box))
      .map(({ element, box }) => `${element.ariaLabel}: ${box.width} x ${box.height}`);
  });
}
