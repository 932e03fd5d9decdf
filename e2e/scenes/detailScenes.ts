import type { Page } from '@playwright/test';

import { clickButton, openTab } from '../previewPage';
import {
  LONG_TITLE,
  RIGHT_TO_LEFT_TITLE,
  SKIPPED_DOCUMENT,
  STRESS_DOCUMENT,
  UNBROKEN_TITLE,
} from './documents';
import { denyPermission, openTask, type Scene } from './scene';

async function openRoutine(page: Page, title: string) {
  await openTab(page, 'Repeating');
  await openTask(page, title);
}

export const DETAIL_SCENES: Scene[] = [
  {
    name: 'detail-routine',
    steps: (page) => openTask(page, 'Deep work'),
    expectedText: '4,250',
    isLong: true,
  },
  {
    name: 'detail-not-due',
    steps: (page) => openRoutine(page, 'Water the plants'),
    expectedText: 'Not due today',
  },
  { name: 'detail-paused', steps: (page) => openRoutine(page, 'Swim'), expectedText: 'Resume' },
  {
    name: 'detail-todo-overdue',
    steps: (page) => openTask(page, 'Return library books'),
    expectedText: 'Move to tomorrow',
  },
  {
    name: 'detail-todo-done-permission-denied',
    async steps(page) {
      await denyPermission(page);
      await openTask(page, 'Send the invoice');
    },
    expectedText: 'Mark as not done',
  },
  {
    name: 'detail-day-correction',
    async steps(page) {
      await openTask(page, 'Deep work');
      await clickButton(page, /^Mon 15 Mar/);
    },
    expectedText: 'Keeps your streak',
  },
  {
    name: 'detail-all-history',
    document: SKIPPED_DOCUMENT,
    async steps(page) {
      await openTask(page, 'Morning run');
      await clickButton(page, 'All history');
    },
    expectedText: 'March 2027',
    isLong: true,
  },
  {
    name: 'detail-stress',
    document: STRESS_DOCUMENT,
    steps: (page) => openTask(page, LONG_TITLE),
    expectedText: '12,150',
    isLong: true,
  },
  {
    name: 'detail-stress-unbroken-title',
    document: STRESS_DOCUMENT,
    steps: (page) => openRoutine(page, UNBROKEN_TITLE),
    expectedText: '135',
  },
  {
    name: 'detail-stress-right-to-left',
    document: STRESS_DOCUMENT,
    steps: (page) => openTask(page, RIGHT_TO_LEFT_TITLE),
    expectedText: '135',
  },
];
