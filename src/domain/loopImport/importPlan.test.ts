import { buildLoopZip, buildRows, type HabitFixture } from '../../../test/factories/loopFactories';
import { buildData, buildNow } from '../../../test/factories/plannerFactories';
import { ignoreProgress } from '../../../test/support/ignoreProgress';
import { listDates, toEpochDay } from '../dates/calendar';
import { addSkip, clearMark, getMark } from '../history/marks';
import type { PlannerData } from '../plannerData';
import { isScheduledOn } from '../tasks/schedule';
import { calculateStreak } from '../tasks/streak';
import { countCharacters, type RepeatingTask } from '../tasks/task';
import { editTask } from '../tasks/taskChanges';
import { toTaskDraft } from '../tasks/taskDraft';
import { applyImportChanges, createImportChanges } from './importChanges';
import { planImport } from './importPlan';
import { parseLoopExport } from './loopExport';

const NOW = buildNow('2027-03-17 10:06');

function buildHabit(name: string, dates: string[], overrides: Partial<HabitFixture> = {}) {
  return { name, rows: buildRows('YES_MANUAL', dates), ...overrides };
}

async function planHabits(fixtures: HabitFixture[], data = buildData()) {
  const { habits } = await parseLoopExport(buildLoopZip(fixtures), NOW.date, ignoreProgress);
  return planImport(habits, data, NOW.date, ignoreProgress);
}

async function importFixtures(fixtures: HabitFixture[], data = buildData()) {
  const plans = await planHabits(fixtures, data);
  return applyImportChanges(data, await createImportChanges(plans, NOW, ignoreProgress));
}

function getFirstTask(data: PlannerData) {
  return data.tasks[0] as RepeatingTask;
}

function listDatesByTask({ tasks, history }: PlannerData) {
  const dates = listDates('2027-03-01', 17);
  return tasks.map((task) => dates.filter((date) => getMark(history, task.id, date) === 'done'));
}

describe('schedule', () => {
  const dates = ['2027-03-02', '2027-03-04', '2027-03-09', '2027-03-11', '2027-03-12'];

  test.each([
    ['1/1', { mode: 'daily', startDate: '2027-03-02' }],
    ['7/7', { mode: 'daily', startDate: '2027-03-02' }],
    ['1/3', { mode: 'interval', everyNDays: 3, startDate: '2027-03-12' }],
    ['1/30', { mode: 'interval', everyNDays: 30 }],
    ['2/7', { mode: 'weekdays', weekdays: [2, 4] }],
    ['13/30', { mode: 'weekdays', weekdays: [2, 4, 5] }],
    ['1/60', { mode: 'weekdays', weekdays: [2] }],
  ])('frequency %s becomes %j', async (frequency, expectedRecurrence) => {
    const data = await importFixtures([buildHabit('Swim', dates, { frequency })]);

    expect(getFirstTask(data).recurrence).toMatchObject(expectedRecurrence);
  });

  test('three times a week without history becomes Monday, Wednesday and Friday', async () => {
    const data = await importFixtures([{ name: 'Swim', frequency: '3/7' }]);

    expect(getFirstTask(data)).toMatchObject({
      recurrence: { weekdays: [1, 3, 5], startDate: '2027-03-17' },
      scheduleHistory: [],
    });
  });

  test('the past is daily from the first entry through yesterday', async () => {
    const task = getFirstTask(
      await importFixtures([buildHabit('Swim', dates, { frequency: '2/7' })]),
    );

    const dueDates = listDates('2027-03-01', 17).filter((date) =>
      isScheduledOn(task, toEpochDay(date)),
    );

    expect(dueDates).toEqual(listDates('2027-03-02', 15));
  });

  test('an archived habit is paused from the day after its last entry', async () => {
    const task = getFirstTask(
      await importFixtures([buildHabit('Swim', dates, { isArchived: true })]),
    );

    expect(task).toMatchObject({ paused: true, scheduleHistory: [{ endDate: '2027-03-12' }] });
  });

  test('a streak ignores dates that Loop did not require, and ends at a miss', async () => {
    const rows = [
      ...buildRows('YES_MANUAL', listDates('2027-03-06', 4)),
      ...buildRows('NO', ['2027-03-10']),
      ...buildRows('YES_MANUAL', ['2027-03-11', '2027-03-13', '2027-03-16']),
      ...buildRows('YES_AUTO', ['2027-03-12', '2027-03-14', '2027-03-15']),
    ];

    const data = await importFixtures([{ name: 'Swim', frequency: '3/7', rows }]);

    expect(calculateStreak(getFirstTask(data), data.history, NOW.date)).toEqual({
      currentStreak: 3,
      bestStreak: 4,
    });
  });
});

describe('text', () => {
  test('a long name is shortened between code points', async () => {
    const [plan] = await planHabits([{ name: '🏊'.repeat(81) }]);

    expect(plan).toMatchObject({ title: `${'🏊'.repeat(79)}…`, isTitleShortened: true });
  });

  test('long notes are shortened to 500 characters', async () => {
    const [plan] = await planHabits([{ name: 'Swim', question: 'a'.repeat(501) }]);

    expect(plan?.areNotesShortened).toBe(true);
    expect(countCharacters(plan?.notes ?? '')).toBe(500);
  });

  test('a habit without a name is titled with its position', async () => {
    expect((await planHabits([{ name: ' ' }]))[0]?.title).toBe('#1');
  });
});

describe('a second import', () => {
  const swim = buildHabit('Swim', ['2027-03-01', '2027-03-02']);
  const laterSwim = buildHabit('Swim', ['2027-03-01', '2027-03-02', '2027-03-03']);
  const read = buildHabit('Read', ['2027-03-05']);

  test('of the same export changes nothing', async () => {
    const data = await importFixtures([swim, read]);

    expect(await importFixtures([swim, read], data)).toEqual(data);
  });

  test('of a later, reordered export adds only the new dates', async () => {
    const data = await importFixtures([read, laterSwim], await importFixtures([swim, read]));

    expect(listDatesByTask(data)).toEqual([listDates('2027-03-01', 3), ['2027-03-05']]);
  });

  test('finds a habit whose details were edited in Loop', async () => {
    const editedSwim = { ...laterSwim, color: '#D81B60', question: 'Did you swim?' };

    const data = await importFixtures([editedSwim], await importFixtures([swim]));

    expect(listDatesByTask(data)).toEqual([listDates('2027-03-01', 3)]);
  });

  test('keeps the edits that the user made to the task', async () => {
    const importedData = await importFixtures([swim]);
    const task = getFirstTask(importedData);
    const editedData = editTask(
      importedData,
      task,
      { ...toTaskDraft(task, NOW.date), title: 'Pool' },
      NOW,
    );

    const data = await importFixtures([laterSwim], editedData);

    expect(data.tasks).toMatchObject([{ title: 'Pool' }]);
  });

  test('does not restore a completion that the user cleared, also after an edit', async () => {
    const importedData = await importFixtures([swim]);
    const task = getFirstTask(importedData);
    const editedData = editTask(importedData, task, toTaskDraft(task, NOW.date), NOW);
    const history = clearMark(editedData.history, { taskId: task.id, date: '2027-03-02' });

    const [plan] = await planHabits([laterSwim], { ...editedData, history });

    expect(plan).toMatchObject({ newMarks: new Map([['2027-03-03', 'done']]), conflictCount: 1 });
  });

  test('keeps a mark that the user set on a new date', async () => {
    const importedData = await importFixtures([swim]);
    const taskId = getFirstTask(importedData).id;
    const history = addSkip(importedData.history, { taskId, date: '2027-03-03' });

    const data = await importFixtures([laterSwim], { ...importedData, history });

    expect(getMark(data.history, taskId, '2027-03-03')).toBe('skipped');
  });
});

describe('habits with one name', () => {
  const first = buildHabit('Walk', ['2027-03-01', '2027-03-02']);
  const second = buildHabit('Walk', ['2027-03-01', '2027-03-04']);
  const laterSecond = buildHabit('Walk', ['2027-03-01', '2027-03-04', '2027-03-09']);
  const expectedDates = [
    ['2027-03-01', '2027-03-02'],
    ['2027-03-01', '2027-03-04', '2027-03-09'],
  ];

  test('stay two tasks, also without any difference', async () => {
    const { tasks } = await importFixtures([first, first]);

    expect(new Set(tasks.map((task) => task.id)).size).toBe(2);
  });

  test('keep their own histories in a reordered export', async () => {
    const data = await importFixtures([laterSecond, first], await importFixtures([first, second]));

    expect(listDatesByTask(data)).toEqual(expectedDates);
  });

  test('keep their own histories after both were edited in Loop', async () => {
    const editedHabits = [laterSecond, first].map((habit) => ({ ...habit, color: '#D81B60' }));

    const data = await importFixtures(editedHabits, await importFixtures([first, second]));

    expect(listDatesByTask(data)).toEqual(expectedDates);
  });

  test('a habit that is new in a later export becomes its own task', async () => {
    const data = await importFixtures([first, laterSecond], await importFixtures([second]));

    expect(listDatesByTask(data)).toEqual([...expectedDates].reverse());
  });
});
