import type { Page } from '@playwright/test';

import { listDates } from '../../src/domain/dates/calendar';
import { buildLoopZip, buildRows } from '../../test/factories/loopFactories';
import { clickButton } from '../previewPage';
import { LONG_TITLE, STRESS_DOCUMENT } from './documents';
import { chooseFile, clickButtons, denyPermission, type Scene } from './scene';

const BACKUP = JSON.stringify(STRESS_DOCUMENT);
const LOOP_EXPORT = buildLoopZip([
  { name: 'Stretch', rows: buildRows('YES_MANUAL', listDates('2027-01-04', 60)) },
  { name: 'Gym', frequency: '3/7', color: '#D32F2F' },
  {
    name: LONG_TITLE,
    color: '#1976D2',
    target: { type: 'AT_LEAST', value: '2.0', unit: 'pages' },
    isArchived: true,
  },
]);

function openSetting(page: Page, name: string | RegExp) {
  return clickButtons(page, 'Settings', name);
}

async function chooseBackup(page: Page, content: string) {
  await clickButton(page, 'Settings');
  await chooseFile(page, 'Restore from a backup', content);
}

async function chooseLoopExport(page: Page, content: string | Uint8Array) {
  await openSetting(page, /^Import from Loop/);
  await chooseFile(page, 'Choose file', content);
}

export const SETTINGS_SCENES: Scene[] = [
  {
    name: 'settings',
    steps: (page) => clickButton(page, 'Settings'),
    expectedText: 'Allowed',
    isLong: true,
  },
  {
    name: 'settings-permission-denied',
    async steps(page) {
      await denyPermission(page);
      await clickButton(page, 'Settings');
    },
    expectedText: 'until you allow notifications',
  },
  {
    name: 'settings-focus-length',
    steps: (page) => openSetting(page, 'Focus, 25 min'),
    expectedText: '5 to 90 minutes',
  },
  {
    name: 'settings-intervals',
    steps: (page) => openSetting(page, /^Intervals before/),
    expectedText: '2 to 8 intervals',
  },
  {
    name: 'settings-default-reminder',
    steps: (page) => openSetting(page, /^Default reminder/),
    expectedText: '60 min before',
  },
  {
    name: 'settings-week-start',
    steps: (page) => openSetting(page, /^Week starts on/),
    expectedText: 'Saturday',
  },
  {
    name: 'settings-delete-all',
    steps: (page) => openSetting(page, 'Delete all data'),
    expectedText: 'Delete all data?',
  },

  {
    name: 'backup-failed',
    async steps(page) {
      await page.evaluate(() => {
        URL.createObjectURL = () => {
          throw new Error('The file cannot be written.');
        };
      });
      await openSetting(page, /^Back up to a file/);
    },
    expectedText: 'The backup was not made',
    expectedLog: /Exporting the backup failed/,
  },
  {
    name: 'restore-progress',
    async steps(page) {
      await page.evaluate(() => {
        // A read that never finishes keeps the dialog open.
        Blob.prototype.arrayBuffer = () => new Promise(() => undefined);
      });
      await chooseBackup(page, BACKUP);
    },
    expectedText: 'Reading the backup',
  },
  {
    name: 'restore-review',
    steps: (page) => chooseBackup(page, BACKUP),
    expectedText: 'Restore this backup?',
  },
  {
    name: 'restore-refusal',
    steps: (page) => chooseBackup(page, '{"tasks": ['),
    expectedText: 'This file can’t be restored',
  },
  {
    name: 'restore-done',
    async steps(page) {
      await chooseBackup(page, BACKUP);
      await clickButton(page, 'Restore');
    },
    expectedText: 'Backup restored',
  },
  {
    name: 'restore-bring-back',
    async steps(page) {
      await chooseBackup(page, BACKUP);
      await clickButtons(page, 'Restore', 'OK', /^Bring back replaced data/);
    },
    expectedText: 'Bring back your earlier data?',
  },

  {
    name: 'loop-intro',
    steps: (page) => openSetting(page, /^Import from Loop/),
    expectedText: 'Keep your streaks',
    isLong: true,
  },
  {
    name: 'loop-review',
    steps: (page) => chooseLoopExport(page, LOOP_EXPORT),
    expectedText: '3 habits found',
    isLong: true,
  },
  {
    name: 'loop-refusal',
    steps: (page) => chooseLoopExport(page, 'Position,Name'),
    expectedText: 'This file can’t be imported',
  },
  {
    name: 'loop-done',
    async steps(page) {
      await chooseLoopExport(page, LOOP_EXPORT);
      await clickButton(page, 'Import 3 habits');
    },
    expectedText: '3 habits imported',
  },
];
