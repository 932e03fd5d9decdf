import { addDays, type IsoDate, listDates } from '../../src/domain/dates/calendar';
import { toLocalTime } from '../../src/domain/dates/localTime';
import { createRecurrence, type RepeatingTask, TASK_COLORS } from '../../src/domain/tasks/task';
import type { RecordLists } from '../../src/storage/recordLists';
import {
  buildFocusSession,
  buildRepeatingTask,
  buildTodo,
} from '../../test/factories/plannerFactories';

const DAYS_PER_YEAR = 365;
const ROUTINE_COUNT = 30;
const COMPLETIONS_PER_DAY = 10;
const FOCUS_SESSIONS_PER_DAY = 8;
const TODOS_PER_DAY = 3;

function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** Has the length of a real id, so that the document has a realistic size. */
function formatUuid(serialNumber: number): string {
  return `00000000-0000-4000-8000-${String(serialNumber).padStart(12, '0')}`;
}

function createRoutine(index: number, startDate: IsoDate): RepeatingTask {
  const patterns = [
    {},
    { mode: 'weekdays', weekdays: [index % 7, (index + 3) % 7].sort() },
    { mode: 'interval', everyNDays: 2 + (index % 5) },
  ] as const;
  return buildRepeatingTask({
    id: formatUuid(index),
    title: `Routine ${index + 1}`,
    startTime: toLocalTime(360 + 30 * index),
    durationMin: 25,
    reminderEnabled: index % 6 === 0,
    color: TASK_COLORS[index % TASK_COLORS.length],
    recurrence: createRecurrence(startDate, patterns[index % patterns.length]),
  });
}

/** `taskCount` tasks without history, all due on `today`: half daily routines, half to-dos. */
export function generateManyTasks(today: IsoDate, taskCount: number): RecordLists {
  const tasks = listIndexes(taskCount).map((index) => {
    const fields = {
      id: formatUuid(index),
      title: `Task ${index + 1}`,
      startTime: toLocalTime(360 + ((37 * index) % 960)),
      reminderEnabled: index % 5 === 0,
    };
    return index % 2 === 0
      ? buildRepeatingTask({ ...fields, recurrence: createRecurrence(today) })
      : buildTodo({ ...fields, date: today });
  });
  return { tasks, completions: [], skips: [], focusSessions: [] };
}

/** Heavy use for `yearCount` years that end on the day before `today`. */
export function generateDocument(today: IsoDate, yearCount: number): RecordLists {
  const dayCount = Math.round(yearCount * DAYS_PER_YEAR);
  const startDate = addDays(today, -dayCount);
  const dates = listDates(startDate, dayCount);
  let serialNumber = ROUTINE_COUNT;
  const createId = (): string => formatUuid(serialNumber++);

  function createDailyRecords<Item>(
    count: number,
    create: (date: IsoDate, index: number) => Item,
  ): Item[] {
    return dates.flatMap((date) => listIndexes(count).map((index) => create(date, index)));
  }

  const todos = createDailyRecords(TODOS_PER_DAY, (date, index) =>
    buildTodo({
      id: createId(),
      title: `Errand ${index + 1}`,
      date,
      completedAt: `${date}T12:00:00.000Z`,
    }),
  );
  return {
    tasks: [
      ...listIndexes(ROUTINE_COUNT).map((index) => createRoutine(index, startDate)),
      ...todos,
    ],
    // Every third routine is daily.
    completions: createDailyRecords(COMPLETIONS_PER_DAY, (date, index) => ({
      id: createId(),
      taskId: formatUuid(3 * index),
      date,
      completedAt: `${date}T08:00:00.000Z`,
    })),
    skips: [],
    focusSessions: createDailyRecords(FOCUS_SESSIONS_PER_DAY, (date, index) =>
      buildFocusSession({ id: createId(), taskId: formatUuid(index), date }),
    ),
  };
}
