import type { Page } from '@playwright/test';

import { MAIN_KEY, SEGMENT_KEY_PREFIX } from '../../src/storage/storageKeys';
import { clickButton, openTab, waitForPreview } from '../previewPage';
import { DAMAGED_DOCUMENT, EMPTY_DOCUMENT } from './documents';
import { clickButtons, openTask, type Scene } from './scene';

const TRUNCATED_JSON = '{"tasks": [';
const LOAD_FAILURE_LOG = /Loading the document failed/;
const SAVE_FAILURE_LOG = /Saving the (document|device state) failed/;

/** Writes before the app starts, so that the previous launch cannot overwrite `value`. */
async function relaunchWithMainValue(page: Page, value: string) {
  await page.addInitScript(([key, text]) => localStorage.setItem(key, text), [MAIN_KEY, value]);
  await page.reload();
  await waitForPreview(page);
}

/** Relaunches, so that no segment is loaded, and then makes each segment read return `value`, or stay 'pending'. */
async function relaunchWithSegmentValue(page: Page, value: string) {
  await page.reload();
  await waitForPreview(page);
  await page.evaluate(
    ([prefix, segmentValue]) => {
      const { getItem } = Storage.prototype;
      // AsyncStorage resolves with whatever `getItem` returns, a promise included.
      const result = segmentValue === 'pending' ? new Promise(() => undefined) : segmentValue;
      Storage.prototype.getItem = (key) =>
        key.startsWith(prefix) ? result : getItem.call(localStorage, key);
    },
    [SEGMENT_KEY_PREFIX, value],
  );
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
    name: 'storage-loading-detail',
    async steps(page) {
      await relaunchWithSegmentValue(page, 'pending');
      await openTask(page, 'Deep work');
      await page.getByRole('progressbar', { name: 'Loading your history' }).waitFor();
    },
    expectedText: 'Last 14 days',
  },
  {
    name: 'storage-loading-progress',
    async steps(page) {
      await relaunchWithSegmentValue(page, 'pending');
      await openTab(page, 'Progress');
      await page.getByRole('radio', { name: '12 weeks' }).click();
    },
    expectedText: 'Loading your history',
  },
  {
    name: 'storage-incomplete-backup',
    async steps(page) {
      await relaunchWithSegmentValue(page, TRUNCATED_JSON);
      await clickButtons(page, 'Settings', /^Back up to a file/);
    },
    expectedText: 'Part of your history is missing',
    expectedLog: /Reading segment .* failed/,
  },
  {
    name: 'render-error',
    async steps(page) {
      await page.evaluate(() => {
        // The editor serializes its draft while it renders.
        const { stringify } = JSON;
        JSON.stringify = (value, ...options) => {
          if (value?.title === 'Meditate') throw new Error('Injected render failure.');
          return stringify(value, ...options);
        };
      });
      await clickButtons(page, /^Meditate,/, 'Edit');
    },
    expectedText: 'Something went wrong',
    expectedLog: /Injected render failure/,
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
