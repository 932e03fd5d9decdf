import type { Task } from './task';

/** Sorts after every date and time string. */
const UNSET_SORT_KEY = '~';
/** Sorts before every other character, so a key sorts before the keys that it is a prefix of. */
const KEY_SEPARATOR = '\0';

/**
 * Sorts by `getKey`, null last. Ties follow creation order, so a row keeps its index when its task
 * is completed or edited.
 */
export function sortTasks<Item extends Task>(
  tasks: Item[],
  getKey: (task: Item) => string | null,
): Item[] {
  // Native string order is several times faster than a comparator without a JIT.
  const tasksByKey = new Map<string, Item>();
  for (const task of tasks) {
    const keys = [getKey(task) ?? UNSET_SORT_KEY, task.createdAt, task.id];
    tasksByKey.set(keys.join(KEY_SEPARATOR), task);
  }
  return [...tasksByKey.keys()].sort().flatMap((key) => tasksByKey.get(key) ?? []);
}
