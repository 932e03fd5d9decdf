import * as fc from 'fast-check';
import { RRule } from 'rrule';

import {
  buildCompletions,
  buildData,
  buildRepeatingTask,
  buildSkips,
} from '../../../test/factories/plannerFactories';
import { addDays, listDates, toEpochDay, toIsoDate } from '../dates/calendar';
import { changeSchedule, isScheduledOn, listScheduledDays } from './schedule';
import { calculateStreak } from './streak';
import { RECURRENCE_MODES } from './task';

const FIRST_DATE = '2027-01-01';
const RRULE_WEEKDAYS = [RRule.SU, RRule.MO, RRule.TU, RRule.WE, RRule.TH, RRule.FR, RRule.SA];

function createRecurrenceArbitrary(maxStartOffset) {
  return fc.record({
    mode: fc.constantFrom(...RECURRENCE_MODES),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    everyNDays: fc.integer({ min: 2, max: 30 }),
    dayOfMonth: fc.integer({ min: 1, max: 31 }),
    startDate: fc.nat(maxStartOffset).map((offset) => addDays(FIRST_DATE, offset)),
  });
}

function listRruleDates({ mode, weekdays, everyNDays, dayOfMonth, startDate }, endDate) {
  const options = {
    daily: { freq: RRule.DAILY },
    weekdays: { freq: RRule.WEEKLY, byweekday: weekdays.map((weekday) => RRULE_WEEKDAYS[weekday]) },
    interval: { freq: RRule.DAILY, interval: everyNDays },
    // The earlier of the selected day and the month's last day.
    monthly: { freq: RRule.MONTHLY, bymonthday: [dayOfMonth, -1], bysetpos: 1 },
  }[mode];
  const rule = new RRule({ ...options, dtstart: new Date(startDate), until: new Date(endDate) });
  return rule.all().map((date) => date.toISOString().slice(0, 10));
}

test('listScheduledDays equals the expansion by rrule', () => {
  const property = fc.property(createRecurrenceArbitrary(400), (recurrence) => {
    const task = buildRepeatingTask({ recurrence });

    const days = listScheduledDays(task, toEpochDay('2026-12-01'), toEpochDay('2029-03-31'));

    expect(days.map(toIsoDate)).toEqual(listRruleDates(recurrence, '2029-03-31'));
  });
  fc.assert(property, { seed: 3, numRuns: 200 });
});

const DATES = listDates(FIRST_DATE, 70);
const TODAY = DATES.at(-1);

/** Each day has an optional schedule change and an optional mark. */
const timelineArbitrary = fc.record({
  recurrence: createRecurrenceArbitrary(0),
  days: fc.array(
    fc.record({
      change: fc.oneof(
        { weight: 12, arbitrary: fc.constant(null) },
        fc.record({ recurrence: createRecurrenceArbitrary(0), paused: fc.boolean() }),
      ),
      mark: fc.constantFrom('done', 'done', 'done', 'skipped', null),
    }),
    { minLength: DATES.length, maxLength: DATES.length },
  ),
});

/** Replays the timeline, and notes day by day whether the schedule of that day included it. */
function replayTimeline({ recurrence, days }) {
  let task = buildRepeatingTask({ recurrence });
  const entries = days.map(({ change, mark }, index) => {
    const date = DATES[index];
    if (change) task = changeSchedule(task, change, date);
    const wasScheduled = !task.paused && listRruleDates(task.recurrence, date).includes(date);
    return { date, mark, wasScheduled };
  });
  return { task, entries };
}

test('later schedule changes never alter whether a past date was scheduled', () => {
  const property = fc.property(timelineArbitrary, (timeline) => {
    const { task, entries } = replayTimeline(timeline);

    expect(DATES.map((date) => isScheduledOn(task, toEpochDay(date)))).toEqual(
      entries.map((entry) => entry.wasScheduled),
    );
  });
  fc.assert(property, { seed: 4, numRuns: 60 });
});

test('calculateStreak equals a day-by-day reference', () => {
  const property = fc.property(timelineArbitrary, (timeline) => {
    const { task, entries } = replayTimeline(timeline);
    const listMarkedDates = (mark) =>
      entries.filter((entry) => entry.mark === mark).map(({ date }) => date);
    const { history } = buildData({
      completions: buildCompletions(task, listMarkedDates('done')),
      skips: buildSkips(task, listMarkedDates('skipped')),
    });
    const runLengths = entries
      .map(({ date, mark, wasScheduled }) => {
        if (mark === 'done') return 'x';
        return mark === null && wasScheduled && date !== TODAY ? ' ' : '';
      })
      .join('')
      .split(' ')
      .map((run) => run.length);

    expect(calculateStreak(task, history, TODAY)).toEqual({
      currentStreak: runLengths.at(-1),
      bestStreak: Math.max(...runLengths),
    });
  });
  fc.assert(property, { seed: 5, numRuns: 60 });
});
