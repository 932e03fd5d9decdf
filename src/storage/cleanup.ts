import { DocumentError } from './documentError';
import type { KeyValueStore } from './keyValueStore';
import { type Manifest, parseReferences } from './manifest';
import { getOwnerKey, parsePartKeys, readJson } from './splitValue';
import type { StorageContext } from './storageContext';
import { DAILY_COPY_KEY, isDependentKey, MAIN_KEY } from './storageKeys';

function isDataKey(key: string): boolean {
  return isDependentKey(key) || getOwnerKey(key) === MAIN_KEY;
}

/** A missing or damaged copy lists no segment. A failed read rejects, since it may be transient. */
async function listCopySegmentKeys(keyValueStore: KeyValueStore, key: string): Promise<string[]> {
  try {
    const { segments } = parseReferences(await readJson(keyValueStore, key));
    return segments.map((segment) => segment.key);
  } catch (error) {
    if (error instanceof DocumentError) return [];
    throw error;
  }
}

/** Removes the segments, copies and parts that neither `manifest` nor a recovery copy lists. */
export async function removeUnlistedKeys(
  { keyValueStore }: StorageContext,
  { segments, replacedCopy }: Manifest,
): Promise<void> {
  const copyKeys = replacedCopy ? [DAILY_COPY_KEY, replacedCopy.key] : [DAILY_COPY_KEY];
  const listedKeys = new Set([MAIN_KEY, ...copyKeys, ...segments.map((segment) => segment.key)]);
  for (const copyKey of copyKeys) {
    for (const key of await listCopySegmentKeys(keyValueStore, copyKey)) listedKeys.add(key);
  }

  // Only these two keys are overwritten, so only they can have obsolete parts.
  const overwrittenKeys = [MAIN_KEY, DAILY_COPY_KEY];
  const keys = (await keyValueStore.getAllKeys()).filter(isDataKey);
  for (const ownerKey of overwrittenKeys) {
    const hasParts = keys.some((key) => key !== ownerKey && getOwnerKey(key) === ownerKey);
    const value = hasParts ? await keyValueStore.getItem(ownerKey) : null;
    for (const partKey of parsePartKeys(value ?? '')) listedKeys.add(partKey);
  }

  for (const key of keys) {
    const ownerKey = getOwnerKey(key);
    const isListed = listedKeys.has(overwrittenKeys.includes(ownerKey) ? key : ownerKey);
    if (!isListed) await keyValueStore.removeItem(key);
  }
}

/**
 * Removes the data that remains after `writeEmptyDocument`. The main key goes last: a missing main
 * key beside other keys is a failed read.
 */
export async function removeAllKeys({ keyValueStore }: StorageContext): Promise<void> {
  const keys = await keyValueStore.getAllKeys();
  for (const key of keys.filter(isDataKey)) {
    if (key !== MAIN_KEY) await keyValueStore.removeItem(key);
  }
  await keyValueStore.removeItem(MAIN_KEY);
}
