import { buildRecurrence, buildRepeatingTask } from '../../../test/factories/plannerFactories';
import { toEpochDay, toIsoDate } from '../dates/calendar';
import { changeSchedule, listNextDates, listScheduledDays } from './schedule';

const MON_WED_FRI = buildRecurrence({ mode: 'weekdays', weekdays: [1, 3, 5] });

function listMarchDays(task, lastDate = '2027-03-10') {
  const epochDays = listScheduledDays(task, toEpochDay('2027-02-20'), toEpochDay(lastDate));
  return epochDays.map((epochDay) => Number(toIsoDate(epochDay).slice(8)));
}

function setPaused(task, paused, today) {
  return changeSchedule(task, { recurrence: task.recurrence, paused }, today);
}

describe('listScheduledDays', () => {
  test('starts a daily task on its start date', () => {
    expect(listMarchDays(buildRepeatingTask(), '2027-03-03')).toEqual([1, 2, 3]);
  });

  test('lists the selected weekdays', () => {
    expect(listMarchDays(buildRepeatingTask({ recurrence: MON_WED_FRI }))).toEqual([
      1, 3, 5, 8, 10,
    ]);
  });

  test('keeps an interval across the clock change of 14 March', () => {
    const recurrence = buildRecurrence({
      mode: 'interval',
      everyNDays: 2,
      startDate: '2027-03-13',
    });

    expect(listMarchDays(buildRepeatingTask({ recurrence }), '2027-03-17')).toEqual([13, 15, 17]);
  });

  test('lists nothing for a paused task', () => {
    expect(listMarchDays(buildRepeatingTask({ paused: true }))).toEqual([]);
  });
});

describe('listNextDates', () => {
  test('moves the 31st to the last day of a shorter month', () => {
    const recurrence = buildRecurrence({ mode: 'monthly', dayOfMonth: 31 });

    expect(listNextDates(buildRepeatingTask({ recurrence }), '2028-01-01', 4)).toEqual([
      '2028-01-31',
      '2028-02-29',
      '2028-03-31',
      '2028-04-30',
    ]);
  });

  test('returns nothing while no weekday is selected', () => {
    const recurrence = buildRecurrence({ mode: 'weekdays', weekdays: [] });

    expect(listNextDates(buildRepeatingTask({ recurrence }), '2027-03-01', 1)).toEqual([]);
  });
});

describe('changeSchedule', () => {
  test('keeps the previous pattern on earlier dates', () => {
    const task = buildRepeatingTask({ recurrence: MON_WED_FRI });

    const changedTask = changeSchedule(
      task,
      { recurrence: buildRecurrence(), paused: false },
      '2027-03-08',
    );

    expect(listMarchDays(changedTask)).toEqual([1, 3, 5, 8, 9, 10]);
  });

  test('leaves a paused interval unscheduled after a resume', () => {
    const task = setPaused(
      setPaused(buildRepeatingTask(), true, '2027-03-03'),
      false,
      '2027-03-09',
    );

    expect(listMarchDays(task)).toEqual([1, 2, 9, 10]);
  });

  test('records nothing for a pause and a resume on the same day', () => {
    const task = setPaused(
      setPaused(buildRepeatingTask(), true, '2027-03-03'),
      false,
      '2027-03-03',
    );

    expect(task.scheduleHistory).toEqual([]);
  });

  test('records nothing for a task with no due date before today', () => {
    const task = changeSchedule(
      buildRepeatingTask(),
      { recurrence: MON_WED_FRI, paused: false },
      '2027-03-01',
    );

    expect(task.scheduleHistory).toEqual([]);
  });

  test('does not make a past date due when the first occurrence is in the future', () => {
    const task = buildRepeatingTask({
      recurrence: buildRecurrence({ mode: 'weekdays', weekdays: [5] }),
    });

    const changedTask = changeSchedule(
      task,
      { recurrence: buildRecurrence(), paused: false },
      '2027-03-03',
    );

    expect(listMarchDays(changedTask, '2027-03-04')).toEqual([3, 4]);
  });

  test('applies an earlier start date to a task that has no past', () => {
    const task = buildRepeatingTask({ recurrence: buildRecurrence({ startDate: '2027-03-03' }) });

    const changedTask = changeSchedule(
      task,
      { recurrence: buildRecurrence(), paused: false },
      '2027-03-03',
    );

    expect(listMarchDays(changedTask, '2027-03-03')).toEqual([1, 2, 3]);
  });

  test('applies from today after the date has moved back', () => {
    const task = setPaused(setPaused(buildRepeatingTask(), true, '2027-03-06'), true, '2027-03-04');

    expect(listMarchDays(task)).toEqual([1, 2, 3]);
  });
});
