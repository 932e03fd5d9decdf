import type { KeyValueStore } from '../../src/storage/keyValueStore';

/** Android writes a larger value and then fails to read it. */
const READ_LIMIT_BYTES = 2 * 1024 * 1024;

export interface StorageOperation {
  method: keyof KeyValueStore;
  key?: string;
}

type FailurePredicate = (operation: StorageOperation) => boolean;

export type FailureTiming = 'beforeEffect' | 'afterEffect';

export interface FakeKeyValueStore extends KeyValueStore {
  values: Map<string, string>;
  operations: StorageOperation[];
  /** Rejects each later operation that `shouldFail` selects, by default without effect. Null recovers. */
  setFailure(shouldFail: FailurePredicate | null, timing?: FailureTiming): void;
}

export function createFakeKeyValueStore(
  initialValues: Iterable<[string, string]> = [],
): FakeKeyValueStore {
  const values = new Map(initialValues);
  const operations: StorageOperation[] = [];
  let shouldFail: FailurePredicate | null = null;
  let failureTiming: FailureTiming = 'beforeEffect';

  async function runOperation<Result>(
    operation: StorageOperation,
    run: () => Result,
  ): Promise<Result> {
    operations.push(operation);
    if (!shouldFail?.(operation)) return run();
    if (failureTiming === 'afterEffect') run();
    throw new Error(`Injected failure of ${operation.method}.`);
  }

  function getValue(key: string): string | null {
    const value = values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > READ_LIMIT_BYTES) {
      throw new Error(`The value of ${key} exceeds the read limit of ${READ_LIMIT_BYTES} bytes.`);
    }
    return value;
  }

  return {
    values,
    operations,
    setFailure(predicate, timing = 'beforeEffect') {
      shouldFail = predicate;
      failureTiming = timing;
    },
    getItem: (key) => runOperation({ method: 'getItem', key }, () => getValue(key)),
    setItem: (key, value) =>
      runOperation({ method: 'setItem', key }, () => {
        // Native storage holds UTF-8, which cannot represent half of a surrogate pair.
        values.set(key, Buffer.from(value).toString());
      }),
    removeItem: (key) =>
      runOperation({ method: 'removeItem', key }, () => {
        values.delete(key);
      }),
    getAllKeys: () => runOperation({ method: 'getAllKeys' }, () => [...values.keys()]),
  };
}
