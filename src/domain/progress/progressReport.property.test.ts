import * as fc from 'fast-check';

import {
  buildCompletions,
  buildData,
  buildFocusSession,
  buildRecurrence,
  buildRepeatingTask,
  buildSkips,
  buildTodo,
} from '../../../test/factories/plannerFactories';
import { changeSchedule } from '../tasks/schedule';
import {
  calculateProgress,
  getRangeStartDate,
  PROGRESS_RANGES,
  type ProgressRange,
  sliceHistory,
} from './progressReport';

// The reference numbers days from 1 December 2026 and uses none of the code under test.
const DAY_COUNT = 121;

function toDate(day: number): Date {
  return new Date(Date.UTC(2026, 11, 1 + day));
}

function toDateText(day: number): string {
  return toDate(day).toISOString().slice(0, 10);
}

const dayArbitrary = fc.integer({ min: 0, max: DAY_COUNT - 1 });
const allDays = Array.from({ length: DAY_COUNT }, (_, day) => day);

const routineArbitrary = fc.record({
  mode: fc.constantFrom('daily', 'weekdays', 'interval'),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  everyNDays: fc.integer({ min: 2, max: 9 }),
  startDay: dayArbitrary,
  pauseDay: dayArbitrary,
  pauseDayCount: fc.integer({ min: 0, max: 20 }),
  doneDays: fc.subarray(allDays),
  skippedDays: fc.subarray(allDays, { maxLength: 10 }),
});

const scenarioArbitrary = fc.record({
  routines: fc.array(routineArbitrary, { maxLength: 4 }),
  todos: fc.array(fc.record({ day: fc.option(dayArbitrary), doneDay: fc.option(dayArbitrary) })),
  sessions: fc.array(
    fc.record({
      day: dayArbitrary,
      phase: fc.constantFrom('focus', 'short', 'long'),
      actualSec: fc.integer({ min: 60, max: 5400 }),
    }),
    { maxLength: 40, size: 'max' },
  ),
  range: fc.constantFrom(...PROGRESS_RANGES),
  today: fc.integer({ min: 85, max: DAY_COUNT - 1 }),
  weekStart: fc.integer({ min: 0, max: 6 }),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Routine = Scenario['routines'][number];

function buildRoutineRecords(routine: Routine, index: number) {
  const { mode, weekdays, everyNDays, startDay, pauseDay, pauseDayCount } = routine;
  const recurrence = buildRecurrence({
    mode,
    weekdays: [...weekdays],
    everyNDays,
    startDate: toDateText(startDay),
  });
  const activeTask = buildRepeatingTask({ title: `Routine ${index}`, recurrence });
  const pausedTask = changeSchedule(activeTask, { recurrence, paused: true }, toDateText(pauseDay));
  const resumeDate = toDateText(pauseDay + pauseDayCount);
  const task = changeSchedule(pausedTask, { recurrence, paused: false }, resumeDate);
  return {
    task,
    completions: buildCompletions(task, routine.doneDays.map(toDateText)),
    skips: buildSkips(task, routine.skippedDays.map(toDateText)),
  };
}

function buildScenarioData({ routines, todos, sessions }: Scenario) {
  const routineRecords = routines.map(buildRoutineRecords);
  const todoTasks = todos.map(({ day, doneDay }, index) =>
    buildTodo({
      title: `To-do ${index}`,
      date: day === null ? null : toDateText(day),
      completedAt: doneDay === null ? null : toDate(doneDay).toISOString(),
    }),
  );
  return buildData({
    tasks: [...routineRecords.map(({ task }) => task), ...todoTasks],
    completions: routineRecords.flatMap(({ completions }) => completions),
    skips: routineRecords.flatMap(({ skips }) => skips),
    focusSessions: sessions.map(({ day, ...fields }, index) =>
      buildFocusSession({ id: `Session ${index}`, date: toDateText(day), ...fields }),
    ),
  });
}

function isRoutineDue(routine: Routine, day: number): boolean {
  if (routine.doneDays.includes(day)) return true;
  const isPaused = day >= routine.pauseDay && day < routine.pauseDay + routine.pauseDayCount;
  if (day < routine.startDay || isPaused || routine.skippedDays.includes(day)) return false;
  if (routine.mode === 'weekdays') return routine.weekdays.includes(toDate(day).getUTCDay());
  return routine.mode === 'daily' || (day - routine.startDay) % routine.everyNDays === 0;
}

function listReferencePeriods(range: ProgressRange, today: number, weekStart: number): number[][] {
  const periods: number[][] = [];
  for (let day = 0; day <= today; day += 1) {
    if (range !== 'weeks12' || toDate(day).getUTCDay() === weekStart) periods.push([]);
    periods.at(-1)?.push(day);
  }
  return periods.slice(-{ days7: 7, days30: 30, weeks12: 12 }[range]);
}

function calculateReferencePeriod({ routines, todos, sessions }: Scenario, days: number[]) {
  const period = {
    startDate: toDateText(Math.min(...days)),
    completedCount: 0,
    dueCount: 0,
    focusMin: 0,
  };
  for (const day of days) {
    const dayTodos = todos.filter((todo) => todo.day === day);
    const focusSec = sessions
      .filter((session) => session.day === day && session.phase === 'focus')
      .reduce((sum, session) => sum + session.actualSec, 0);
    period.dueCount += routines.filter((routine) => isRoutineDue(routine, day)).length;
    period.dueCount += dayTodos.length;
    period.completedCount += routines.filter((routine) => routine.doneDays.includes(day)).length;
    period.completedCount += dayTodos.filter((todo) => todo.doneDay !== null).length;
    period.focusMin += Math.round(focusSec / 60);
  }
  return period;
}

test('calculateProgress on the months of its range equals a day-by-day reference', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const { range, weekStart } = scenario;
      const today = toDateText(scenario.today);
      const { tasks, history } = buildScenarioData(scenario);
      const startMonth = getRangeStartDate(range, today, weekStart).slice(0, 7);
      const data = { tasks, history: sliceHistory(history, startMonth) };

      const { periods } = calculateProgress(data, range, today, weekStart);

      expect(periods).toMatchObject(
        listReferencePeriods(range, scenario.today, weekStart).map((days) =>
          calculateReferencePeriod(scenario, days),
        ),
      );
    }),
    { seed: 20270317, numRuns: 200 },
  );
});
