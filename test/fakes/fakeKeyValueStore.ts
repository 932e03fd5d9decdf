import type { KeyValueStore } from '../../src/storage/keyValueStore';

/** Android writes a larger value and then fails to read it. */
const READ_LIMIT_BYTES = 2 * 1024 * 1024;

export interface StorageOperation {
  method: keyof KeyValueStore;
  key?: string;
}

export interface FakeKeyValueStore extends KeyValueStore {
  values: Map<string, string>;
  operations: StorageOperation[];
  /** Rejects, without effect, each later operation that `shouldFail` selects. Null recovers. */
  setFailure(shouldFail: ((operation: StorageOperation) => boolean) | null): void;
}

export function createFakeKeyValueStore(
  initialValues: Iterable<[string, string]> = [],
): FakeKeyValueStore {
  const values = new Map(initialValues);
  const operations: StorageOperation[] = [];
  let shouldFail: ((operation: StorageOperation) => boolean) | null = null;

  function recordOperation(operation: StorageOperation): void {
    operations.push(operation);
    if (shouldFail?.(operation)) throw new Error(`Injected failure of ${operation.method}.`);
  }

  return {
    values,
    operations,
    setFailure(predicate) {
      shouldFail = predicate;
    },
    async getItem(key) {
      recordOperation({ method: 'getItem', key });
      const value = values.get(key) ?? null;
      if (value !== null && Buffer.byteLength(value) > READ_LIMIT_BYTES) {
        throw new Error(`The value of ${key} exceeds the read limit of ${READ_LIMIT_BYTES} bytes.`);
      }
      return value;
    },
    async setItem(key, value) {
      recordOperation({ method: 'setItem', key });
      // Native storage holds UTF-8, which cannot represent half of a surrogate pair.
      values.set(key, Buffer.from(value).toString());
    },
    async removeItem(key) {
      recordOperation({ method: 'removeItem', key });
      values.delete(key);
    },
    async getAllKeys() {
      recordOperation({ method: 'getAllKeys' });
      return [...values.keys()];
    },
  };
}
