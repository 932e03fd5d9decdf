/** Drops the earliest completed items first, then the latest open ones. */
export function limitItems<Item extends { done: boolean }>(
  items: Item[],
  maxCount: number,
): Item[] {
  const excessCount = Math.max(0, items.length - maxCount);
  const droppedItems = new Set(items.filter((item) => item.done).slice(0, excessCount));
  return items.filter((item) => !droppedItems.has(item)).slice(0, maxCount);
}
