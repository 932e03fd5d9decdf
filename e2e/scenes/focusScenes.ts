import type { Page } from '@playwright/test';

import { clickButton } from '../previewPage';
import { LONG_TITLE, STRESS_DOCUMENT } from './documents';
import { clickButtons, denyPermission, openTask, type Scene } from './scene';

/** `duration` is `mm:ss`. */
async function runFocusPhase(page: Page, duration: string, title = 'Deep work') {
  await clickButton(page, `Start focus on ${title}`);
  await page.getByRole('button', { name: 'Pause', exact: true }).waitFor();
  await page.clock.fastForward(duration);
}

export const FOCUS_SCENES: Scene[] = [
  {
    name: 'focus-ready',
    steps: (page) => clickButton(page, 'Focus timer'),
    expectedText: 'Choose a task',
  },
  {
    name: 'focus-running',
    steps: (page) => runFocusPhase(page, '06:15'),
    expectedText: 'Short break at',
    isLong: true,
  },
  {
    name: 'focus-paused-permission-denied',
    async steps(page) {
      await denyPermission(page);
      await runFocusPhase(page, '06:15');
      await clickButton(page, 'Pause');
    },
    expectedText: 'Resume when',
  },
  {
    name: 'focus-finished',
    steps: (page) => runFocusPhase(page, '25:05'),
    expectedText: 'Focus finished',
  },
  {
    name: 'focus-finished-pill',
    async steps(page) {
      await runFocusPhase(page, '25:05');
      await clickButton(page, 'Minimise');
    },
    expectedText: 'Time’s up',
  },
  {
    name: 'focus-break',
    async steps(page) {
      await runFocusPhase(page, '25:05');
      await clickButton(page, 'Start');
      await page.clock.fastForward('01:30');
    },
    expectedText: 'Focus at',
  },
  {
    name: 'focus-stop',
    async steps(page) {
      await runFocusPhase(page, '10:00');
      await clickButton(page, 'Stop');
    },
    expectedText: 'Keep session',
  },
  {
    name: 'focus-stop-too-short',
    steps: (page) => clickButtons(page, 'Start focus on Deep work', 'Stop'),
    expectedText: 'too short to save',
  },
  {
    name: 'focus-switch',
    async steps(page) {
      await runFocusPhase(page, '10:00');
      await clickButton(page, 'Minimise');
      await openTask(page, 'Lunch walk');
      await clickButton(page, 'Start focus');
    },
    expectedText: 'Switch to',
  },
  {
    name: 'focus-task-picker',
    steps: (page) => clickButtons(page, 'Focus timer', 'Choose a task'),
    expectedText: 'Focus on',
  },
  {
    name: 'focus-stress',
    document: STRESS_DOCUMENT,
    steps: (page) => runFocusPhase(page, '02:00', LONG_TITLE),
    expectedText: 'Interval 1 of 8',
  },
];
