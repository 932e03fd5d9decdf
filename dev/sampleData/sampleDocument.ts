import { addDays, type IsoDate, listDates } from '../../src/domain/dates/calendar';
import type { Completion, FocusSession } from '../../src/domain/history/records';
import { listNextDates } from '../../src/domain/tasks/schedule';
import { createRecurrence, type Recurrence, type RepeatingTask } from '../../src/domain/tasks/task';
import type { AppServices } from '../../src/services/appServices';
import type { RecordLists } from '../../src/storage/recordLists';
import { readNow } from '../../src/store/appContext';
import {
  buildCompletions,
  buildFocusSession,
  buildRepeatingTask,
  buildTodo,
} from '../../test/factories/plannerFactories';

const HISTORY_DAY_COUNT = 72;
const REMINDER = { reminderEnabled: true, reminderOffsetMin: 10 };
const COMPLETED_TODO_TITLES = [
  'Book the train',
  'Call the bank',
  'Order coffee beans',
  'Back up the laptop',
];

function createRoutines(today: IsoDate): RepeatingTask[] {
  const startDate = addDays(today, -HISTORY_DAY_COUNT);
  const createRoutine = (
    fields: Partial<RepeatingTask>,
    pattern?: Partial<Recurrence>,
  ): RepeatingTask =>
    buildRepeatingTask({
      createdAt: `${startDate}T08:00:00.000Z`,
      recurrence: createRecurrence(startDate, pattern),
      ...fields,
    });

  return [
    createRoutine(
      { title: 'Morning run', startTime: '07:00', durationMin: 30, ...REMINDER, alarm: true },
      { mode: 'weekdays', weekdays: [1, 3, 5] },
    ),
    createRoutine({ title: 'Meditate', startTime: '07:45', durationMin: 10, color: 'purple' }),
    createRoutine(
      {
        title: 'Deep work',
        notes: 'Phone in the other room. One topic at a time.',
        startTime: '10:00',
        durationMin: 120,
        color: 'blue',
        ...REMINDER,
      },
      { mode: 'weekdays', weekdays: [1, 2, 3, 4, 5] },
    ),
    createRoutine({ title: 'Lunch walk', startTime: '12:30', durationMin: 20, color: 'lime' }),
    createRoutine({
      title: 'Read 20 pages',
      startTime: '21:30',
      durationMin: 30,
      color: 'pink',
      ...REMINDER,
    }),
    createRoutine(
      { title: 'Water the plants', color: 'yellow' },
      { mode: 'interval', everyNDays: 3, startDate: addDays(startDate, 2) },
    ),
    createRoutine(
      { title: 'Swim', startTime: '18:00', color: 'gray', paused: true },
      { mode: 'weekdays', weekdays: [2, 4] },
    ),
  ];
}

/** Each routine misses at its own fixed interval. Today, only the early routines are done. */
function createCompletions(
  routine: RepeatingTask,
  routineIndex: number,
  today: IsoDate,
): Completion[] {
  const missInterval = 19 - 2 * routineIndex;
  const isDoneToday = routine.startTime !== null && routine.startTime < '09:00';
  const dates = listNextDates(routine, routine.recurrence.startDate, HISTORY_DAY_COUNT + 1)
    .filter((date) => date < today || (date === today && isDoneToday))
    .filter((date, index) => date === today || index % missInterval !== missInterval - 1);
  return buildCompletions(routine, dates);
}

function createFocusSessions(today: IsoDate): FocusSession[] {
  const sessionCounts = [3, 4, 0, 0, 5, 4, 1];
  return listDates(addDays(today, -69), 70).flatMap((date, dayIndex) =>
    Array.from({ length: sessionCounts[dayIndex % sessionCounts.length] ?? 0 }, (_, index) =>
      buildFocusSession({ id: `session ${date} ${index}`, taskId: 'Deep work', date }),
    ),
  );
}

/** A few routines and to-dos with ten weeks of history that ends today. */
export function createSampleDocument(services: AppServices): RecordLists {
  const today = readNow(services).date;
  const routines = createRoutines(today);
  const todos = [
    buildTodo({
      title: 'Send the invoice',
      date: today,
      startTime: '09:00',
      color: 'gray',
      ...REMINDER,
      completedAt: `${today}T09:05:00.000Z`,
    }),
    buildTodo({ title: 'Return library books', date: addDays(today, -2), color: 'orange' }),
    buildTodo({
      title: 'Pay rent',
      date: addDays(today, 1),
      startTime: '09:00',
      color: 'yellow',
      ...REMINDER,
    }),
    buildTodo({
      title: 'Dentist',
      date: addDays(today, 2),
      startTime: '14:00',
      durationMin: 45,
      color: 'blue',
      ...REMINDER,
      alarm: true,
    }),
    buildTodo({ title: 'Renew passport', date: addDays(today, 16), color: 'purple' }),
    buildTodo({ title: 'Fix the bike light', color: 'lime' }),
    buildTodo({ title: 'Sort the photos', color: 'gray' }),
    ...COMPLETED_TODO_TITLES.map((title, index) => {
      const date = addDays(today, -4 - 15 * index);
      return buildTodo({ title, date, completedAt: `${date}T12:00:00.000Z` });
    }),
  ];
  return {
    tasks: [...routines, ...todos],
    completions: routines.flatMap((routine, index) => createCompletions(routine, index, today)),
    skips: [],
    focusSessions: createFocusSessions(today),
  };
}
