import type { Page } from '@playwright/test';

import { clickButton, getRow, openTab, startSwipe } from '../previewPage';
import {
  ALL_DONE_DOCUMENT,
  EMPTY_DOCUMENT,
  FREE_DAY_DOCUMENT,
  SKIPPED_DOCUMENT,
  STRESS_DOCUMENT,
} from './documents';
import { clickButtons, clickRadio, denyPermission, openTask, type Scene } from './scene';

const SWIPE_DISTANCE = 130;

const openRepeating = (page: Page) => openTab(page, 'Repeating');
const openTodos = (page: Page) => openTab(page, 'To-Do');

export const LIST_SCENES: Scene[] = [
  { name: 'today', expectedText: '3 of 7 done', isLong: true },
  {
    name: 'today-first-launch',
    document: EMPTY_DOCUMENT,
    expectedText: 'A fresh day',
    isLong: true,
  },
  { name: 'today-nothing-due', document: FREE_DAY_DOCUMENT, expectedText: 'Nothing due' },
  { name: 'today-all-done', document: ALL_DONE_DOCUMENT, expectedText: 'All done' },
  { name: 'today-skipped', document: SKIPPED_DOCUMENT, expectedText: 'Skipped' },
  {
    name: 'today-past-day',
    steps: (page) => clickRadio(page, /^Tuesday/),
    expectedText: 'Yesterday',
  },
  {
    name: 'today-future-day',
    steps: (page) => clickRadio(page, /^Friday/),
    expectedText: 'A look ahead.',
  },
  { name: 'today-permission-denied', steps: denyPermission, expectedText: 'Notifications are off' },
  {
    name: 'today-undo-toast',
    async steps(page) {
      await openTask(page, 'Meditate');
      await clickButton(page, 'Delete');
      await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    },
    expectedText: 'Task deleted',
  },
  {
    name: 'today-timer-pill',
    steps: (page) => clickButtons(page, 'Start focus on Deep work', 'Minimise'),
    expectedText: 'Focus · Deep work',
  },
  { name: 'today-stress', document: STRESS_DOCUMENT, expectedText: '0 of 32 done', isLong: true },

  { name: 'repeating', steps: openRepeating, expectedText: '6 active', isLong: true },
  {
    name: 'repeating-empty',
    document: EMPTY_DOCUMENT,
    steps: openRepeating,
    expectedText: 'Build a routine',
  },
  {
    name: 'repeating-swipe',
    isSwiping: true,
    async steps(page) {
      await openRepeating(page);
      await startSwipe(getRow(page, 'Meditate'), SWIPE_DISTANCE);
    },
    expectedText: '6 active',
  },
  {
    name: 'repeating-stress',
    document: STRESS_DOCUMENT,
    steps: openRepeating,
    expectedText: '30 active',
    isLong: true,
  },

  {
    name: 'todo',
    async steps(page) {
      await openTodos(page);
      await clickButton(page, /^Completed/);
    },
    expectedText: 'Back up the laptop',
    isLong: true,
  },
  {
    name: 'todo-empty',
    document: EMPTY_DOCUMENT,
    steps: openTodos,
    expectedText: 'Nothing to do yet',
  },
  {
    name: 'todo-all-done',
    document: ALL_DONE_DOCUMENT,
    steps: openTodos,
    expectedText: 'All caught up',
  },
  {
    name: 'todo-swipe',
    isSwiping: true,
    async steps(page) {
      await openTodos(page);
      await startSwipe(getRow(page, 'Return library books'), -SWIPE_DISTANCE);
    },
    expectedText: '6 open',
  },
  { name: 'todo-stress', document: STRESS_DOCUMENT, steps: openTodos, expectedText: '20 open' },
];
