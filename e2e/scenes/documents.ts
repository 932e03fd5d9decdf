import { listDates } from '../../src/domain/dates/calendar';
import { TASK_COLORS } from '../../src/domain/tasks/task';
import {
  buildCompletions,
  buildFocusSession,
  buildRecurrence,
  buildRepeatingTask,
  buildSkips,
  buildTodo,
} from '../../test/factories/plannerFactories';

const TODAY = '2027-03-17';

export const LONG_TITLE =
  'Review the quarterly budget with the whole team and write down all the decisions';
export const UNBROKEN_TITLE = 'Wm'.repeat(40);
export const RIGHT_TO_LEFT_TITLE = 'قراءة عشرين صفحة قبل النوم';

const RUN = buildRepeatingTask({ startTime: '07:00', durationMin: 30 });
const READ = buildRepeatingTask({ title: 'Read', startTime: '21:30', color: 'pink' });
const NEW_ROUTINE = buildRepeatingTask({ recurrence: buildRecurrence({ startDate: TODAY }) });

function buildDocument(fields: object) {
  const settings = { schemaVersion: 1 };
  return { tasks: [], completions: [], focusSessions: [], settings, ...fields };
}

export const EMPTY_DOCUMENT = buildDocument({});

export const ALL_DONE_DOCUMENT = buildDocument({
  tasks: [RUN, READ, buildTodo({ date: TODAY, completedAt: `${TODAY}T09:00:00.000Z` })],
  completions: [RUN, READ].flatMap((task) => buildCompletions(task, listDates('2027-03-08', 10))),
});

export const SKIPPED_DOCUMENT = buildDocument({
  tasks: [RUN, READ],
  completions: buildCompletions(RUN, listDates('2027-03-05', 8)),
  skips: buildSkips(RUN, ['2027-03-14', TODAY]),
});

export const FIRST_DAY_DOCUMENT = buildDocument({
  tasks: [NEW_ROUTINE],
  completions: buildCompletions(NEW_ROUTINE, [TODAY]),
});

export const FREE_DAY_DOCUMENT = buildDocument({ tasks: [buildTodo()] });

/** One completion names a missing task. */
export const DAMAGED_DOCUMENT = buildDocument({
  tasks: [RUN],
  completions: buildCompletions(READ, [TODAY]),
});

const STRESS_TITLES = [
  LONG_TITLE,
  UNBROKEN_TITLE,
  '🧘🏽‍♀️ Yoga with 👨‍👩‍👧‍👦 🎉',
  '毎朝のストレッチと日本語の勉強',
  RIGHT_TO_LEFT_TITLE,
  'Прогулка с собакой',
];

const STRESS_ROUTINES = Array.from({ length: 30 }, (_, index) =>
  buildRepeatingTask({
    title: STRESS_TITLES[index] ?? `Routine ${index + 1}`,
    notes: `${LONG_TITLE}.\n${UNBROKEN_TITLE}`,
    startTime: `10:${String(2 * index).padStart(2, '0')}`,
    durationMin: index < 2 ? 720 : 45,
    reminderEnabled: true,
    reminderOffsetMin: 60,
    alarm: index % 2 === 0,
    color: TASK_COLORS[index % TASK_COLORS.length],
    recurrence: buildRecurrence({
      startDate: '2026-11-02',
      ...(index % 2 === 0 && { mode: 'weekdays', weekdays: [0, 1, 3, 4, 6] }),
    }),
  }),
);

const STRESS_TODOS = Array.from({ length: 20 }, (_, index) =>
  buildTodo({
    id: `todo ${index}`,
    title: STRESS_TITLES[index] ?? `To-do ${index + 1}`,
    date: index < 2 ? '2026-11-25' : '2028-09-20',
    startTime: '23:30',
    durationMin: 90,
    color: TASK_COLORS[index % TASK_COLORS.length],
  }),
);

/** 50 tasks, with 80-character, emoji and non-Latin titles, on a 12-hour clock. */
export const STRESS_DOCUMENT = buildDocument({
  tasks: [...STRESS_ROUTINES, ...STRESS_TODOS],
  completions: STRESS_ROUTINES.slice(0, 6).flatMap((task) =>
    buildCompletions(task, listDates('2026-11-02', 135)),
  ),
  focusSessions: listDates('2026-11-02', 135).map((date) =>
    buildFocusSession({ date, taskId: LONG_TITLE, plannedMin: 90, actualSec: 5400 }),
  ),
  settings: { schemaVersion: 1, use24h: false, weekStart: 0, intervalsBeforeLong: 8 },
});
