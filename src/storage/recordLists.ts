import * as v from 'valibot';

import { toLocalDate } from '../domain/dates/zonedTime';
import type { HistoryRecords } from '../domain/history/history';
import type { FocusSession } from '../domain/history/records';
import { isCompletedTodo, type Task } from '../domain/tasks/task';
import { DocumentError } from './documentError';
import { completionSchema, focusSessionSchema, skipSchema } from './schema/recordSchemas';
import { taskSchema } from './schema/taskSchema';

/** The unvalidated lists that a document and a segment have in common. */
export interface RecordLists {
  tasks: unknown[];
  completions: unknown[];
  skips: unknown[];
  focusSessions: unknown[];
}

export interface ParsedRecords {
  /** Repeating tasks and open to-dos. */
  tasks: Task[];
  records: HistoryRecords;
  /** Records that failed validation. They are written back unchanged. */
  invalidRecords: RecordLists;
}

const listSchema = v.custom<unknown[]>(Array.isArray);

const recordListsSchema = v.object({
  tasks: listSchema,
  completions: listSchema,
  skips: v.nullish(listSchema, () => []),
  focusSessions: listSchema,
});

export function createEmptyLists(): RecordLists {
  return { tasks: [], completions: [], skips: [], focusSessions: [] };
}

export function concatLists(first: RecordLists, second: RecordLists): RecordLists {
  return {
    tasks: first.tasks.concat(second.tasks),
    completions: first.completions.concat(second.completions),
    skips: first.skips.concat(second.skips),
    focusSessions: first.focusSessions.concat(second.focusSessions),
  };
}

export function countListItems({ tasks, completions, skips, focusSessions }: RecordLists): number {
  return tasks.length + completions.length + skips.length + focusSessions.length;
}

export function toRecordLists(tasks: Task[], records: HistoryRecords): RecordLists {
  const { completedTodos, completions, skips, focusSessions } = records;
  return { tasks: [...tasks, ...completedTodos], completions, skips, focusSessions };
}

/** Throws a `DocumentError` if `json` lacks one of the lists. */
export function extractRecordLists(json: unknown): RecordLists {
  const result = v.safeParse(recordListsSchema, json);
  if (result.success) return result.output;
  const path = v.getDotPath(result.issues[0]) ?? 'the root';
  throw new DocumentError('notDocument', `Expected record lists; validation failed at ${path}.`);
}

/** Returns the valid `items`, and appends the others to `invalidItems`. */
function parseItems<Output>(
  schema: v.GenericSchema<unknown, Output>,
  items: unknown[],
  invalidItems: unknown[],
): Output[] {
  const validItems: Output[] = [];
  for (const item of items) {
    const result = v.safeParse(schema, item);
    if (result.success) validItems.push(result.output);
    else invalidItems.push(item);
  }
  return validItems;
}

/** A task whose id repeats an earlier one is invalid. */
function parseTasks(items: unknown[], invalidItems: unknown[]): Task[] {
  const tasksById = new Map<string, Task>();
  for (const item of items) {
    const { success, output } = v.safeParse(taskSchema, item);
    if (success && !tasksById.has(output.id)) tasksById.set(output.id, output);
    else invalidItems.push(item);
  }
  return [...tasksById.values()];
}

function hasDate(session: v.InferOutput<typeof focusSessionSchema>): session is FocusSession {
  return typeof session.date === 'string';
}

/** Validates record by record. `timeZone` dates a focus session that has no `date`. */
export function parseRecordLists(lists: RecordLists, timeZone: string): ParsedRecords {
  const invalidRecords = createEmptyLists();
  const tasks = parseTasks(lists.tasks, invalidRecords.tasks);
  const sessions = parseItems(
    focusSessionSchema,
    lists.focusSessions,
    invalidRecords.focusSessions,
  );
  return {
    tasks: tasks.filter((task) => !isCompletedTodo(task)),
    records: {
      completedTodos: tasks.filter(isCompletedTodo),
      completions: parseItems(completionSchema, lists.completions, invalidRecords.completions),
      skips: parseItems(skipSchema, lists.skips, invalidRecords.skips),
      focusSessions: sessions.map((session) =>
        hasDate(session) ? session : { ...session, date: toLocalDate(session.startedAt, timeZone) },
      ),
    },
    invalidRecords,
  };
}
