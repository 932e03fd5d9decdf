import { DocumentError } from './documentError';
import type { KeyValueStore } from './keyValueStore';
import { type Manifest, parseReferences, type References } from './manifest';
import { getOwnerKey, readValue } from './splitValue';
import type { StorageContext } from './storageContext';
import { DAILY_COPY_KEY, isDependentKey, MAIN_KEY } from './storageKeys';

/** Only these keys are overwritten, so only they can have obsolete parts. */
const OVERWRITTEN_KEYS = [MAIN_KEY, DAILY_COPY_KEY];

type Root = References & { partKeys: string[] };

/**
 * Sorted, which puts recovery copies before segments. An interrupted removal in this order never
 * leaves a copy without its segments.
 */
async function listDataKeys(keyValueStore: KeyValueStore): Promise<string[]> {
  const keys = await keyValueStore.getAllKeys();
  return keys.filter((key) => isDependentKey(key) || getOwnerKey(key) === MAIN_KEY).sort();
}

/** Reads which other keys the main key or a recovery copy uses. */
async function readRoot(keyValueStore: KeyValueStore, key: string): Promise<Root | null> {
  const value = await readValue(keyValueStore, key);
  return value && { ...parseReferences(value.json), partKeys: value.partKeys };
}

/** A damaged copy lists no key. A failed read rejects, since it may be transient. */
async function readCopyRoot(keyValueStore: KeyValueStore, key: string): Promise<Root | null> {
  try {
    return await readRoot(keyValueStore, key);
  } catch (error) {
    if (error instanceof DocumentError) return null;
    throw error;
  }
}

/**
 * Removes the segments, copies and parts that nothing lists. The stored main key counts as well as
 * `manifest`: the two differ after a write that took effect and then rejected.
 */
export async function removeUnlistedKeys(
  { keyValueStore }: StorageContext,
  manifest: Manifest,
): Promise<void> {
  const roots = [manifest, await readRoot(keyValueStore, MAIN_KEY)];
  const copyKeys = new Set([
    DAILY_COPY_KEY,
    ...roots.flatMap((root) => root?.replacedCopy?.key ?? []),
  ]);
  for (const copyKey of copyKeys) roots.push(await readCopyRoot(keyValueStore, copyKey));

  const listedKeys = new Set([
    MAIN_KEY,
    ...copyKeys,
    ...roots.flatMap((root) => root?.partKeys ?? []),
    ...roots.flatMap((root) => root?.segments.map((segment) => segment.key) ?? []),
  ]);
  for (const key of await listDataKeys(keyValueStore)) {
    const ownerKey = getOwnerKey(key);
    const isListed = listedKeys.has(OVERWRITTEN_KEYS.includes(ownerKey) ? key : ownerKey);
    if (!isListed) await keyValueStore.removeItem(key);
  }
}

/**
 * Removes the data that remains after `writeEmptyDocument`. The main key goes last: a missing main
 * key beside other keys is a failed read.
 */
export async function removeAllKeys({ keyValueStore }: StorageContext): Promise<void> {
  for (const key of await listDataKeys(keyValueStore)) {
    if (key !== MAIN_KEY) await keyValueStore.removeItem(key);
  }
  await keyValueStore.removeItem(MAIN_KEY);
}
