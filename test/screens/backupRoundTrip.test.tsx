import { screen } from '@testing-library/react-native';

import { listDates } from '../../src/domain/dates/calendar';
import { openTab, press, pressButton, renderApp, typeText } from '../drivers/renderApp';
import { restoreBackup } from '../drivers/settingsScreen';
import {
  buildCompletions,
  buildFocusSession,
  buildRecurrence,
  buildRepeatingTask,
  buildSkips,
} from '../factories/plannerFactories';
import type { FakeDevice } from '../fakes/fakeDevice';

const RUN = buildRepeatingTask({
  recurrence: buildRecurrence({ startDate: '2026-12-20' }),
  startTime: '18:00',
  reminderEnabled: true,
});
const READ = buildRepeatingTask({ title: 'Read' });
const SWIM = buildRepeatingTask({
  title: 'Swim',
  paused: true,
  scheduleHistory: [{ recurrence: buildRecurrence(), paused: false, endDate: '2027-03-04' }],
});
const DATA = {
  tasks: [RUN, READ, SWIM],
  completions: [
    ...buildCompletions(RUN, listDates('2026-12-20', 87)),
    ...buildCompletions(READ, ['2027-03-15', '2027-03-17']),
    ...buildCompletions(SWIM, listDates('2027-03-01', 4)),
  ],
  skips: buildSkips(READ, ['2027-03-16']),
  focusSessions: [buildFocusSession()],
};

function listLabels(pattern: RegExp) {
  return screen
    .getAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

async function captureAppState(device: FakeDevice) {
  await openTab('Repeating');
  const sections = screen.getAllByText(/^(Active|Paused) · \d$/).map(({ props }) => props.children);
  await openTab('Progress');
  await press('radio', '30 days');
  const streaks = listLabels(/current streak/);
  const chartValues = listLabels(/ Mar: /);
  await openTab('Today');
  const reminders = await device.notifier.listPending();
  return {
    sections,
    streaks,
    chartValues,
    reminders,
    widget: device.widgetUpdater.getSnapshot('2027-03-17'),
  };
}

async function backUpAndDeleteAll() {
  await pressButton('Settings');
  await pressButton(/^Back up to a file/);
  await pressButton('Delete all data');
  typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
}

test('export, delete all and restore gives the same states, streaks, charts and reminders', async () => {
  const device = await renderApp({ data: DATA });
  const expectedState = await captureAppState(device);
  await backUpAndDeleteAll();
  expect(await device.notifier.listPending()).toEqual([]);

  await pressButton('Settings');
  await restoreBackup(device, device.fileExchange.savedFiles[0].text);
  await pressButton('Back');

  const restoredState = await captureAppState(device);
  expect(restoredState).toEqual(expectedState);
  expect(restoredState.sections).toEqual(['Active · 2', 'Paused · 1']);
  expect(restoredState.streaks).toContain('Morning run, current streak 87, best 87');
  expect(restoredState.reminders).not.toEqual([]);
  expect(restoredState.widget?.items).toHaveLength(2);
});

test('deleting all data deletes the shared copy of a backup', async () => {
  const device = await renderApp({ data: DATA });

  await backUpAndDeleteAll();

  expect(device.fileExchange.hasSharedCopy).toBe(false);
});
