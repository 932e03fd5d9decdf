import * as v from 'valibot';

import { DocumentError, parseJson } from './documentError';
import type { KeyValueStore } from './keyValueStore';
import type { StorageContext } from './storageContext';
import { fitsInBytes, MAX_BYTES_PER_CODE_UNIT } from './utf8Size';

/** Android writes a larger value, but on some devices cannot read it back. */
const MAX_VALUE_BYTES = 1_000_000;
const MAX_PART_LENGTH = Math.floor(MAX_VALUE_BYTES / MAX_BYTES_PER_CODE_UNIT);
/**
 * On iOS, AsyncStorage keeps a shorter value in its index file, and deletes the previous value's
 * own file before it writes the index. Padding with spaces keeps every overwrite atomic.
 */
const MIN_VALUE_LENGTH = 1025;
const PART_KEY_SEPARATOR = ':part:';
const PART_LIST_PREFIX = '{"partKeys":';
const HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]/;

const partListSchema = v.object({ partKeys: v.array(v.string()) });

export interface StoredValue {
  json: unknown;
  /** Empty unless the value is split. */
  partKeys: string[];
}

function splitText(text: string): string[] {
  const parts: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + MAX_PART_LENGTH;
    // Native storage would replace each half of a split surrogate pair.
    if (HIGH_SURROGATE_PATTERN.test(text.charAt(endIndex - 1))) endIndex -= 1;
    parts.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return parts;
}

/** Returns the keys that `value` is split across; none if it holds its text itself. */
function parsePartKeys(value: string): string[] {
  if (!value.startsWith(PART_LIST_PREFIX)) return [];
  const partList = parseJson(value);
  return v.is(partListSchema, partList) ? partList.partKeys : [];
}

/** Returns the key that a part belongs to, or `key` itself if it is not a part. */
export function getOwnerKey(key: string): string {
  return key.split(PART_KEY_SEPARATOR)[0] ?? key;
}

/**
 * Stores `json` under `key`. Text over the size limit goes to new part keys first, so writing `key`
 * switches from the old value to the new one atomically. Resolves to the part keys.
 */
export async function writeJson(
  { keyValueStore, createId }: StorageContext,
  key: string,
  json: object,
): Promise<string[]> {
  const text = JSON.stringify(json);
  if (fitsInBytes(text, MAX_VALUE_BYTES)) {
    await keyValueStore.setItem(key, text.padEnd(MIN_VALUE_LENGTH));
    return [];
  }

  const partKeys: string[] = [];
  for (const part of splitText(text)) {
    const partKey = `${key}${PART_KEY_SEPARATOR}${createId()}`;
    await keyValueStore.setItem(partKey, part);
    partKeys.push(partKey);
  }
  await keyValueStore.setItem(key, JSON.stringify({ partKeys }).padEnd(MIN_VALUE_LENGTH));
  return partKeys;
}

/** Reads what `writeJson` stored. Resolves to null if `key` does not exist. */
export async function readValue(
  keyValueStore: KeyValueStore,
  key: string,
): Promise<StoredValue | null> {
  const value = await keyValueStore.getItem(key);
  if (value === null) return null;
  const partKeys = parsePartKeys(value);
  if (partKeys.length === 0) return { json: parseJson(value), partKeys };

  const parts: string[] = [];
  for (const partKey of partKeys) {
    const part = await keyValueStore.getItem(partKey);
    if (part === null) throw new DocumentError('missingValue', `Part ${partKey} does not exist.`);
    parts.push(part);
  }
  return { json: parseJson(parts.join('')), partKeys };
}

/** Rejects with a `DocumentError` if `key` does not exist. */
export async function readJson(keyValueStore: KeyValueStore, key: string): Promise<unknown> {
  const value = await readValue(keyValueStore, key);
  if (value === null) throw new DocumentError('missingValue', `Key ${key} does not exist.`);
  return value.json;
}
