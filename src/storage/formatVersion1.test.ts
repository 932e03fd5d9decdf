import { launchWithHistory } from '../../test/drivers/storageDriver';
import { createFakeDevice } from '../../test/fakes/fakeDevice';
import device from '../../test/fixtures/formatVersion1/device.json';
import document from '../../test/fixtures/formatVersion1/document.json';
import decemberSegment from '../../test/fixtures/formatVersion1/segment-2026-12.json';
import januarySegment from '../../test/fixtures/formatVersion1/segment-2027-01.json';
import { selectDamageCount } from '../store/selectors';

// Users have data in this format. Never edit the fixture; add a directory for a new version.
const STORED_VALUES = {
  'dayrung:document': document,
  'dayrung:segment:2026-12:a': decemberSegment,
  'dayrung:segment:2027-01:b': januarySegment,
  'dayrung:device': device,
};

async function loadFixture() {
  const fakeDevice = createFakeDevice();
  for (const [key, json] of Object.entries(STORED_VALUES)) {
    fakeDevice.keyValueStore.values.set(key, JSON.stringify(json));
  }
  return (await launchWithHistory(fakeDevice)).store.getState();
}

test('format version 1 loads without damage', async () => {
  const state = await loadFixture();

  expect([state.loadStatus, selectDamageCount(state)]).toEqual(['ready', 0]);
});

test('format version 1 keeps its tasks', async () => {
  expect((await loadFixture()).data.tasks).toMatchObject([
    {
      id: 'run',
      title: 'Morning run 🏃',
      notes: 'Around the park',
      kind: 'repeating',
      recurrence: { mode: 'weekdays', weekdays: [1, 3, 5], startDate: '2026-12-01' },
      scheduleHistory: [{ recurrence: { mode: 'daily' }, paused: false, endDate: '2027-01-31' }],
      importedThroughDate: '2026-12-10',
      startTime: '07:00',
      durationMin: 30,
      reminderEnabled: true,
      reminderOffsetMin: 10,
      alarm: true,
      color: 'blue',
      createdAt: '2026-12-01T06:00:00.000Z',
      updatedAt: '2027-02-01T06:00:00.000Z',
    },
    { id: 'plants', recurrence: { mode: 'interval', everyNDays: 3 }, paused: true },
    { id: 'budget', recurrence: { mode: 'monthly', dayOfMonth: 31 } },
    { id: 'rent', kind: 'oneTime', date: '2027-03-18', startTime: '12:00', completedAt: null },
  ]);
});

test('format version 1 keeps its history', async () => {
  expect((await loadFixture()).data.history).toMatchObject({
    '2026-12': {
      completions: [{ taskId: 'run', date: '2026-12-10', completedAt: '2026-12-10T07:30:00.000Z' }],
      skips: [{ taskId: 'run', date: '2026-12-25' }],
    },
    '2027-01': {
      completedTodos: [{ title: 'File the tax return', completedAt: '2027-01-20T18:00:00.000Z' }],
      focusSessions: [
        {
          taskId: 'tax',
          phase: 'focus',
          plannedMin: 25,
          actualSec: 600,
          date: '2027-01-20',
          completed: false,
        },
      ],
    },
    '2027-03': { completions: [{ taskId: 'run', date: '2027-03-15' }] },
  });
});

test('format version 1 keeps its timer and snoozes', async () => {
  expect((await loadFixture()).data).toMatchObject({
    timerState: {
      status: 'running',
      phase: 'focus',
      intervalIndex: 1,
      taskId: 'rent',
      plannedMin: 50,
      startedAt: '2027-03-17T10:00:00.000Z',
      endsAt: '2027-03-17T10:50:00.000Z',
    },
    snoozes: [{ taskId: 'run', date: '2027-03-17', fireAt: '2027-03-17T10:10:00.000Z' }],
  });
});

test('format version 1 keeps its settings', async () => {
  expect((await loadFixture()).data.settings).toMatchObject({
    focusMin: 50,
    shortBreakMin: 10,
    longBreakMin: 20,
    intervalsBeforeLong: 3,
    keepAwake: true,
    defaultReminderOffsetMin: 15,
    alarmSound: false,
    vibrate: false,
    weekStart: 0,
    use24h: false,
    theme: 'dark',
  });
});

test('format version 1 keeps its device state', async () => {
  expect((await loadFixture()).deviceState).toMatchObject({
    hasRequestedPermission: true,
    lastBackupDate: '2027-03-01',
    dailyCopyDate: '2027-03-16',
    dismissedDamageCount: 2,
  });
});
