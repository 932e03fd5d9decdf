import { buildNow, buildRecurrence } from '../../../test/factories/plannerFactories';
import { createNewDraft, createTaskFromDraft, validateTaskDraft } from './taskDraft';

const NO_WEEKDAYS = buildRecurrence({ mode: 'weekdays', weekdays: [] });

function buildDraft(overrides) {
  return createNewDraft({ title: 'Read', ...overrides }, '2027-03-17', 10);
}

test.each([
  ['a blank title', { title: ' \t ' }, { title: 'titleRequired' }],
  ['a title of zero-width characters', { title: '\u200B \u2060' }, { title: 'titleRequired' }],
  ['81 characters of title', { title: 'a'.repeat(81) }, { title: 'titleTooLong' }],
  ['501 characters of notes', { notes: 'a'.repeat(501) }, { notes: 'notesTooLong' }],
  ['no weekday', { recurrence: NO_WEEKDAYS }, { weekdays: 'weekdayRequired' }],
  ['a reminder without a time', { reminderEnabled: true }, { reminder: 'reminderNeedsTime' }],
  [
    'a to-do reminder without a date',
    { kind: 'oneTime', reminderEnabled: true, startTime: '09:00' },
    { reminder: 'reminderNeedsDate' },
  ],
])('validateTaskDraft rejects %s', (_, overrides, expectedErrors) => {
  expect(validateTaskDraft(buildDraft(overrides))).toEqual(expectedErrors);
});

test.each([
  ['80 emoji as a title', { title: '🏃'.repeat(80) }],
  ['an unfinished pattern on a to-do', { kind: 'oneTime', recurrence: NO_WEEKDAYS }],
])('validateTaskDraft accepts %s', (_, overrides) => {
  expect(validateTaskDraft(buildDraft(overrides))).toEqual({});
});

test('createTaskFromDraft trims the title and the notes', () => {
  const draft = buildDraft({ title: ' Read ', notes: 'Chapter 2\n' });

  const task = createTaskFromDraft(draft, 'id', buildNow('2027-03-17 10:06'));

  expect(task).toMatchObject({ title: 'Read', notes: 'Chapter 2' });
});
