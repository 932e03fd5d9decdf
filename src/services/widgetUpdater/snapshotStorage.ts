import * as v from 'valibot';

import { TASK_COLORS } from '../../domain/tasks/task';
import type { WidgetSnapshot } from '../../domain/widget/widgetSnapshot';
import type { KeyValueStore } from '../../storage/keyValueStore';
import { countSchema } from '../../storage/schema/primitives';

const SNAPSHOTS_KEY = 'dayrung:widget';

const itemSchema = v.object({
  title: v.string(),
  time: v.nullable(v.string()),
  done: v.boolean(),
  color: v.picklist(TASK_COLORS),
  kind: v.picklist(['repeating', 'oneTime']),
});

const snapshotsSchema = v.array(
  v.object({
    date: v.string(),
    items: v.array(itemSchema),
    moreCount: countSchema,
    completedCount: countSchema,
  }),
);

/** Rejects if the stored value is unreadable or invalid. */
export async function loadSnapshots(keyValueStore: KeyValueStore): Promise<WidgetSnapshot[]> {
  const json = await keyValueStore.getItem(SNAPSHOTS_KEY);
  return json === null ? [] : v.parse(snapshotsSchema, JSON.parse(json));
}

export function saveSnapshots(
  keyValueStore: KeyValueStore,
  snapshots: WidgetSnapshot[],
): Promise<void> {
  return keyValueStore.setItem(SNAPSHOTS_KEY, JSON.stringify(snapshots));
}
