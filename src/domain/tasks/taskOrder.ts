import type { Task } from './task';

/** Sorts after every date and time string. */
const UNSET_SORT_KEY = '~';

function compareKeys(first: string | null, second: string | null): number {
  const firstKey = first ?? UNSET_SORT_KEY;
  const secondKey = second ?? UNSET_SORT_KEY;
  if (firstKey === secondKey) return 0;
  return firstKey < secondKey ? -1 : 1;
}

/**
 * Sorts by `getKey`, null last. Ties follow creation order, so a row keeps its index when its task
 * is completed or edited.
 */
export function sortTasks<Item extends Task>(
  tasks: Item[],
  getKey: (task: Item) => string | null,
): Item[] {
  return [...tasks].sort(
    (first, second) =>
      compareKeys(getKey(first), getKey(second)) ||
      compareKeys(first.createdAt, second.createdAt) ||
      compareKeys(first.id, second.id),
  );
}
