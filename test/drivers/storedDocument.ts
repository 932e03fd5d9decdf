import { MAIN_KEY } from '../../src/storage/storageKeys';
import type { FakeDevice } from '../fakes/fakeDevice';

/** Parses the main key, which lacks the months that are in segments. */
export function readStoredDocument(device: FakeDevice) {
  return JSON.parse(device.keyValueStore.values.get(MAIN_KEY));
}

export function listStoredCompletionDates(device: FakeDevice) {
  return readStoredDocument(device).completions.map((completion) => completion.date);
}
