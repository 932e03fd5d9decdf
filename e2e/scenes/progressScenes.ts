import type { Page } from '@playwright/test';

import { openTab } from '../previewPage';
import {
  ALL_DONE_DOCUMENT,
  EMPTY_DOCUMENT,
  FIRST_DAY_DOCUMENT,
  STRESS_DOCUMENT,
} from './documents';
import { clickRadio, type Scene } from './scene';

const openProgress = (page: Page) => openTab(page, 'Progress');

async function openRange(page: Page, rangeName: string) {
  await openProgress(page);
  await clickRadio(page, rangeName);
}

export const PROGRESS_SCENES: Scene[] = [
  { name: 'progress-7-days', steps: openProgress, expectedText: /^Best \d/, isLong: true },
  {
    name: 'progress-30-days',
    steps: (page) => openRange(page, '30 days'),
    expectedText: /^Best \d/,
  },
  {
    name: 'progress-12-weeks',
    steps: (page) => openRange(page, '12 weeks'),
    expectedText: 'This week',
  },
  {
    name: 'progress-week-selected',
    async steps(page) {
      await openRange(page, '12 weeks');
      await page.getByRole('button', { name: /^Week of.* 22 Feb.*%$/ }).click();
    },
    expectedText: /^Week of/,
  },
  {
    name: 'progress-empty',
    document: EMPTY_DOCUMENT,
    steps: openProgress,
    expectedText: 'No progress yet',
  },
  {
    name: 'progress-first-day',
    document: FIRST_DAY_DOCUMENT,
    steps: openProgress,
    expectedText: 'Each day adds a bar.',
  },
  {
    name: 'progress-no-focus',
    document: ALL_DONE_DOCUMENT,
    steps: openProgress,
    expectedText: 'No focus time',
  },
  {
    name: 'progress-stress',
    document: STRESS_DOCUMENT,
    steps: (page) => openRange(page, '12 weeks'),
    expectedText: 'Best 135',
    isLong: true,
  },
];
