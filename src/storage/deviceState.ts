import * as v from 'valibot';

import { DocumentError } from './documentError';
import type { KeyValueStore } from './keyValueStore';
import { countSchema, dateSchema } from './schema/primitives';
import { readJson } from './splitValue';
import { DEVICE_KEY } from './storageKeys';

const deviceStateSchema = v.object({
  /** Android cannot report whether the app has asked. This flag survives "Delete all data". */
  hasRequestedPermission: v.fallback(v.boolean(), false),
  lastBackupDate: v.fallback(v.nullable(dateSchema), null),
  dailyCopyDate: v.fallback(v.nullable(dateSchema), null),
  /** The number of unreadable records and months at the time the user dismissed their notice. */
  dismissedDamageCount: v.fallback(countSchema, 0),
});

export type DeviceState = v.InferOutput<typeof deviceStateSchema>;

export const DEFAULT_DEVICE_STATE: DeviceState = v.getFallbacks(deviceStateSchema);

/** A missing or damaged value gives the defaults: it holds nothing that the user entered. */
export async function loadDeviceState(keyValueStore: KeyValueStore): Promise<DeviceState> {
  try {
    const json = await readJson(keyValueStore, DEVICE_KEY);
    return v.parse(v.fallback(deviceStateSchema, DEFAULT_DEVICE_STATE), json);
  } catch (error) {
    if (error instanceof DocumentError) return DEFAULT_DEVICE_STATE;
    throw error;
  }
}

export function saveDeviceState(keyValueStore: KeyValueStore, state: DeviceState): Promise<void> {
  return keyValueStore.setItem(DEVICE_KEY, JSON.stringify(state));
}
