import * as v from 'valibot';

import type { IsoInstant } from '../domain/dates/zonedTime';
import { parseDocument } from './document';
import type { RecoveryCopy } from './manifest';
import { instantSchema } from './schema/primitives';
import { getOwnerKey, readJson, writeJson } from './splitValue';
import type { StorageContext } from './storageContext';
import { DAILY_COPY_KEY, MAIN_KEY, REPLACED_COPY_KEY_PREFIX } from './storageKeys';

const mainValueSchema = v.record(v.string(), v.unknown());
const copySchema = v.object({ copiedAt: instantSchema });

/** A copy is the main value plus `copiedAt`. It shares the main key's segments. */
async function copyMainValue(
  context: StorageContext,
  key: string,
  copiedAt: IsoInstant,
): Promise<RecoveryCopy> {
  const mainValue = v.parse(mainValueSchema, await readJson(context.keyValueStore, MAIN_KEY));
  await writeJson(context, key, { ...mainValue, replacedCopy: null, copiedAt });
  return { key, copiedAt };
}

export function writeDailyCopy(
  context: StorageContext,
  copiedAt: IsoInstant,
): Promise<RecoveryCopy> {
  return copyMainValue(context, DAILY_COPY_KEY, copiedAt);
}

/** Uses a new key, so the previous copy stays valid until the main key lists this one. */
export function writeReplacedCopy(
  context: StorageContext,
  copiedAt: IsoInstant,
): Promise<RecoveryCopy> {
  return copyMainValue(context, `${REPLACED_COPY_KEY_PREFIX}${context.createId()}`, copiedAt);
}

function isCopyKey(key: string): boolean {
  return (
    key === DAILY_COPY_KEY || (key.startsWith(REPLACED_COPY_KEY_PREFIX) && getOwnerKey(key) === key)
  );
}

async function verifyCopy(context: StorageContext, key: string): Promise<RecoveryCopy> {
  const json = await readJson(context.keyValueStore, key);
  parseDocument(json, context.regionalSettings);
  return { key, copiedAt: v.parse(copySchema, json).copiedAt };
}

/** Finds the newest recovery copy that loads. */
export async function findLastGoodCopy(context: StorageContext): Promise<RecoveryCopy | null> {
  const copyKeys = (await context.keyValueStore.getAllKeys()).filter(isCopyKey);
  const results = await Promise.allSettled(copyKeys.map((key) => verifyCopy(context, key)));
  const copies = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  return (
    copies.sort((first, second) => Date.parse(second.copiedAt) - Date.parse(first.copiedAt))[0] ??
    null
  );
}
