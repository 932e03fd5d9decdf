import type { KeyValueStore } from './keyValueStore';
import { KEY_PREFIX } from './storageKeys';

/** Serializes every stored value as it is, for repair by hand. An unreadable value is null. */
export async function exportRawValues(keyValueStore: KeyValueStore): Promise<string> {
  const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const rawValues: Record<string, string | null> = {};
  for (const key of keys) rawValues[key] = await keyValueStore.getItem(key).catch(() => null);
  return JSON.stringify({ rawValues }, null, 2);
}
