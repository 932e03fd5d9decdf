import type { RegionalSettings } from '../domain/settings/settings';
import type { KeyValueStore } from './keyValueStore';

/** What storage functions need from the device. Callers run one storage function at a time. */
export interface StorageContext {
  keyValueStore: KeyValueStore;
  createId: () => string;
  regionalSettings: RegionalSettings;
}
