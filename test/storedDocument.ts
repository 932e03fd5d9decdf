import { MAIN_KEY } from '../src/storage/storageKeys';
import type { FakeDevice } from './fakes/fakeDevice';

export function readStoredDocument(device: FakeDevice) {
  return JSON.parse(device.keyValueStore.values.get(MAIN_KEY));
}

export function listStoredCompletionDates(device: FakeDevice) {
  return readStoredDocument(device).completions.map((completion) => completion.date);
}
