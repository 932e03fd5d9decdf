import type { Page } from '@playwright/test';

import { clickButton, openTab } from '../previewPage';
import { LONG_TITLE, STRESS_DOCUMENT } from './documents';
import { clickButtons, clickRadio, denyPermission, openTask, type Scene } from './scene';

async function editTask(page: Page, title: string, ...buttonNames: (string | RegExp)[]) {
  await openTask(page, title);
  await clickButtons(page, 'Edit', ...buttonNames);
}

async function addRoutine(page: Page, patternName: string) {
  await clickButton(page, 'Add task');
  await page.getByLabel('Title').fill('Water the garden');
  await clickRadio(page, patternName);
}

export const EDITOR_SCENES: Scene[] = [
  { name: 'editor-new', steps: (page) => clickButton(page, 'Add task'), expectedText: 'New task' },
  {
    name: 'editor-weekdays',
    steps: (page) => editTask(page, 'Morning run'),
    expectedText: 'Edit task',
    isLong: true,
  },
  {
    name: 'editor-interval',
    steps: (page) => addRoutine(page, 'Every N days'),
    expectedText: 'Every 2 days',
  },
  {
    name: 'editor-monthly',
    steps: (page) => addRoutine(page, 'Monthly'),
    expectedText: 'Monthly on the 17th',
  },
  {
    name: 'editor-saved-to-another-list',
    async steps(page) {
      await addRoutine(page, 'Weekdays');
      await page.getByRole('checkbox', { name: 'Saturday' }).click();
      await clickButton(page, 'Save');
    },
    expectedText: 'Added to Repeating',
  },
  {
    name: 'editor-one-time',
    async steps(page) {
      await denyPermission(page);
      await openTab(page, 'To-Do');
      await editTask(page, 'Dentist');
    },
    expectedText: 'Notifications are off.',
  },
  {
    name: 'editor-errors',
    async steps(page) {
      await clickButton(page, 'Add task');
      await clickRadio(page, 'Weekdays');
      await page.getByRole('checkbox', { name: 'Wednesday' }).uncheck();
      await page.getByRole('switch', { name: 'Reminder' }).click();
      await clickButton(page, 'Save');
    },
    expectedText: 'Enter a title.',
    isLong: true,
  },
  {
    name: 'editor-overlap-stress',
    document: STRESS_DOCUMENT,
    steps: (page) => editTask(page, LONG_TITLE),
    expectedText: 'Overlaps with',
    isLong: true,
  },
  {
    name: 'editor-date-picker',
    steps: (page) => editTask(page, 'Return library books', /^Date/),
    expectedText: 'March 2027',
  },
  {
    name: 'editor-time-picker',
    steps: (page) => editTask(page, 'Morning run', /^Start time/),
    expectedText: 'Clear',
  },
  {
    name: 'editor-time-picker-12-hour',
    document: STRESS_DOCUMENT,
    steps: (page) => editTask(page, LONG_TITLE, /^Start time/),
    expectedText: 'Clear',
  },
  {
    name: 'editor-duration-picker',
    steps: (page) => editTask(page, 'Morning run', /^Duration/),
    expectedText: 'minutes',
  },
  {
    name: 'editor-interval-picker-error',
    async steps(page) {
      await addRoutine(page, 'Every N days');
      await clickButton(page, 'Every 2 days');
      await page.getByRole('textbox', { name: 'Repeat every' }).fill('99');
      await clickButton(page, 'Done');
    },
    expectedText: 'Enter a whole number',
  },
  {
    name: 'editor-reminder-picker',
    steps: (page) => editTask(page, 'Morning run', '10 min before'),
    expectedText: 'Remind me',
  },
  {
    name: 'editor-discard',
    async steps(page) {
      await addRoutine(page, 'Daily');
      await clickButton(page, 'Cancel');
    },
    expectedText: 'Discard changes?',
  },
  {
    name: 'editor-type-change',
    async steps(page) {
      await editTask(page, 'Meditate');
      await clickRadio(page, 'One-time');
      await clickButton(page, 'Save');
    },
    expectedText: 'Change the type?',
  },
  {
    name: 'editor-delete-stress',
    document: STRESS_DOCUMENT,
    steps: (page) => editTask(page, LONG_TITLE, 'Delete'),
    expectedText: 'Delete this task?',
  },
];
