import * as fc from 'fast-check';

import {
  buildCompletions,
  buildData,
  buildFocusSession,
  buildRecurrence,
  buildRepeatingTask,
  buildSkips,
  buildTodo,
  REGIONAL_SETTINGS,
} from '../../test/factories/plannerFactories';
import { buildRunningTimer } from '../../test/factories/timerFactories';
import { parseDocument, toDocument } from './document';
import { countListItems } from './recordLists';

const TASK = buildRepeatingTask();
const COMPLETION = buildCompletions(TASK, ['2027-03-01'])[0];
const SESSION = buildFocusSession();
const SNOOZE = { taskId: TASK.id, date: '2027-03-17', fireAt: '2027-03-17T10:16:00.000Z' };

function parseFields(fields: object, timeZone = REGIONAL_SETTINGS.timeZone) {
  const json = { tasks: [], completions: [], focusSessions: [], ...fields };
  return parseDocument(JSON.parse(JSON.stringify(json)), { ...REGIONAL_SETTINGS, timeZone });
}

test('a serialized document parses to equal data', () => {
  const data = buildData({
    tasks: [
      TASK,
      buildTodo(),
      buildTodo({ title: 'Done', completedAt: '2027-03-02T08:00:00.000Z' }),
    ],
    completions: [COMPLETION],
    skips: buildSkips(TASK, ['2027-03-02']),
    focusSessions: [SESSION],
    snoozes: [SNOOZE],
    timerState: buildRunningTimer(),
  });

  expect(parseFields(toDocument(data)).data).toEqual(data);
});

describe('fields with a default', () => {
  test('a routine needs no scheduleHistory and no dayOfMonth', () => {
    const recurrence = { mode: 'daily', weekdays: [], everyNDays: 2, startDate: '2027-03-01' };

    const { data } = parseFields({ tasks: [{ ...TASK, recurrence, scheduleHistory: undefined }] });

    expect(data.tasks).toEqual([TASK]);
  });

  test('a focus session without a date takes the local date of its start', () => {
    const session = { ...SESSION, date: undefined, startedAt: '2027-03-01T02:00:00.000Z' };

    const { data } = parseFields({ focusSessions: [session] }, 'America/New_York');

    expect(data.history['2027-02'].focusSessions[0].date).toBe('2027-02-28');
  });

  test('a timer without plannedMin takes the length of its phase from the settings', () => {
    const timerState = {
      phase: 'short',
      intervalIndex: 1,
      endsAt: '2027-03-17T10:10:00Z',
      remainingSec: 240,
      status: 'running',
      scheduledNotificationId: null,
    };

    const { data } = parseFields({ timerState, settings: { shortBreakMin: 8 } });

    expect(data.timerState).toEqual({
      ...timerState,
      plannedMin: 8,
      taskId: null,
      startedAt: null,
    });
  });

  test('an idle timer at the start of a cycle, without plannedMin, is no timer', () => {
    const timerState = { status: 'idle', phase: 'focus', intervalIndex: 0, remainingSec: 1500 };

    expect(parseFields({ timerState }).data.timerState).toBeNull();
  });

  test('an absent or invalid setting takes its default, and the others stay', () => {
    const { data } = parseFields({ settings: { focusMin: 500, theme: 'dark' } });

    expect(data.settings).toMatchObject({ focusMin: 25, theme: 'dark', weekStart: 1 });
  });
});

test.each([
  ['a fractional actualSec', { focusSessions: [{ ...SESSION, actualSec: 1499.6 }] }],
  [
    'an instant with an offset',
    { completions: [{ ...COMPLETION, completedAt: '2027-03-01T09:00+01:00' }] },
  ],
  [
    'an instant without a zone',
    { completions: [{ ...COMPLETION, completedAt: '2027-03-01T09:00:00' }] },
  ],
  ['a title of 81 characters', { tasks: [{ ...TASK, title: 'a'.repeat(81) }] }],
  ['null flags and notes', { tasks: [{ ...TASK, alarm: null, paused: null, notes: null }] }],
  ['an unknown color', { tasks: [{ ...TASK, color: '#ff0000' }] }],
  [
    'an unused everyNDays of 0',
    { tasks: [{ ...TASK, recurrence: buildRecurrence({ everyNDays: 0 }) }] },
  ],
])('a record with %s is valid', (_value, fields) => {
  expect(countListItems(parseFields(fields).invalidRecords)).toBe(0);
});

test('a fractional remainingSec is rounded up', () => {
  const { data } = parseFields({ timerState: buildRunningTimer({ remainingSec: 899.2 }) });

  expect(data.timerState?.remainingSec).toBe(900);
});

test.each([
  ['a blank title', 'tasks', { ...TASK, title: ' ' }],
  [
    'an interval of 0 days',
    'tasks',
    { ...TASK, recurrence: buildRecurrence({ mode: 'interval', everyNDays: 0 }) },
  ],
  ['a start time of 24:00', 'tasks', { ...TASK, startTime: '24:00' }],
  ['a date that does not exist', 'completions', { ...COMPLETION, date: '2027-02-30' }],
  ['an empty id', 'completions', { ...COMPLETION, id: '' }],
  ['a negative actualSec', 'focusSessions', { ...SESSION, actualSec: -1 }],
  ['no fields', 'skips', null],
] as const)('a record with %s is written back unchanged', (_fault, listName, record) => {
  const { data, invalidRecords } = parseFields({ [listName]: [record] });

  expect(data).toEqual(buildData());
  expect(toDocument(data, invalidRecords)[listName]).toEqual([record]);
});

test('a task with a repeated id is retained unchanged as invalid', () => {
  const duplicate = { ...TASK, title: 'Evening run', icon: 'star' };

  const { data, invalidRecords } = parseFields({ tasks: [TASK, duplicate] });

  expect([data.tasks, invalidRecords.tasks]).toEqual([[TASK], [duplicate]]);
});

test('an invalid snooze does not drop the valid one', () => {
  expect(parseFields({ snoozes: [{ taskId: 7 }, SNOOZE] }).data.snoozes).toEqual([SNOOZE]);
});

test('a running timer without endsAt is dropped', () => {
  const timerState = { ...buildRunningTimer(), endsAt: null };

  expect(parseFields({ timerState }).data.timerState).toBeNull();
});

test.each([[null], [[]], [{}], [{ tasks: {}, completions: [], focusSessions: [] }]])(
  '%j is not a document',
  (json) => {
    expect(() => parseDocument(json, REGIONAL_SETTINGS)).toThrow(
      expect.objectContaining({ code: 'notDocument' }),
    );
  },
);

test('a newer version is recognized whatever its other fields are', () => {
  expect(() => parseDocument({ settings: { schemaVersion: 2 } }, REGIONAL_SETTINGS)).toThrow(
    expect.objectContaining({ code: 'newerVersion' }),
  );
});

test('no record is dropped, whatever one of its fields holds', () => {
  const records = { tasks: TASK, completions: COMPLETION, focusSessions: SESSION };
  const fields = Object.entries(records).flatMap(([listName, record]) =>
    Object.keys(record).map((fieldName) => ({ listName, record, fieldName })),
  );

  fc.assert(
    fc.property(
      fc.constantFrom(...fields),
      fc.jsonValue(),
      ({ listName, record, fieldName }, value) => {
        const { data, invalidRecords } = parseFields({
          [listName]: [{ ...record, [fieldName]: value }],
        });
        expect(countListItems(toDocument(data, invalidRecords))).toBe(1);
      },
    ),
    { seed: 20270317, numRuns: 500 },
  );
});
