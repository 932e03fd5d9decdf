import type { Page } from '@playwright/test';

import { MAIN_KEY } from '../../src/storage/storageKeys';
import { clickButton, waitForPreview } from '../previewPage';
import { DAMAGED_DOCUMENT, EMPTY_DOCUMENT } from './documents';
import { clickButtons, type Scene } from './scene';

const TRUNCATED_JSON = '{"tasks": [';
const LOAD_FAILURE_LOG = /Loading the document failed/;
const SAVE_FAILURE_LOG = /Saving the (document|device state) failed/;

/** Writes before the app starts, so that the previous launch cannot overwrite `value`. */
async function relaunchWithMainValue(page: Page, value: string) {
  await page.addInitScript(([key, text]) => localStorage.setItem(key, text), [MAIN_KEY, value]);
  await page.reload();
  await waitForPreview(page);
}

function makeWritesFail(page: Page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The storage is full.', 'QuotaExceededError');
    };
  });
}

export const STORAGE_SCENES: Scene[] = [
  {
    name: 'storage-damage-banner',
    document: DAMAGED_DOCUMENT,
    expectedText: 'Some data could not be read',
  },
  {
    name: 'storage-save-failed',
    async steps(page) {
      await makeWritesFail(page);
      await page.getByRole('checkbox', { name: 'Lunch walk' }).click();
    },
    expectedText: 'Changes not saved',
    expectedLog: SAVE_FAILURE_LOG,
  },
  {
    name: 'storage-save-failed-detail',
    async steps(page) {
      await makeWritesFail(page);
      await clickButtons(page, /^Lunch walk,/, 'Complete today');
    },
    expectedText: 'Changes not saved',
    expectedLog: SAVE_FAILURE_LOG,
  },
  {
    name: 'storage-error',
    async steps(page) {
      await relaunchWithMainValue(page, TRUNCATED_JSON);
      await clickButton(page, 'Try again');
    },
    expectedText: 'still could not be read',
    expectedLog: LOAD_FAILURE_LOG,
    isLong: true,
  },
  {
    name: 'storage-error-restore',
    async steps(page) {
      await relaunchWithMainValue(page, TRUNCATED_JSON);
      await clickButton(page, /^Restore the last good copy/);
    },
    expectedText: 'Restore the last good copy?',
    expectedLog: LOAD_FAILURE_LOG,
  },
  {
    name: 'storage-error-reset',
    async steps(page) {
      await relaunchWithMainValue(page, TRUNCATED_JSON);
      await clickButton(page, 'Reset data');
    },
    expectedText: 'Reset all data?',
    expectedLog: LOAD_FAILURE_LOG,
  },
  {
    name: 'storage-newer-version',
    steps: (page) =>
      relaunchWithMainValue(
        page,
        JSON.stringify({ ...EMPTY_DOCUMENT, settings: { schemaVersion: 99 } }),
      ),
    expectedText: 'Update Dayrung',
    expectedLog: LOAD_FAILURE_LOG,
  },
];
