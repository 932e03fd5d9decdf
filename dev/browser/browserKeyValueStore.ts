import AsyncStorage from '@react-native-async-storage/async-storage';
import { del, get, set } from 'idb-keyval';

import type { KeyValueStore } from '../../src/storage/keyValueStore';
import { isDependentKey } from '../../src/storage/storageKeys';

const LOCAL_STORAGE_BUDGET_LENGTH = 2_000_000;
const OVERFLOW_MARKER = 'in IndexedDB';

function measureLocalStorage(): number {
  return Object.values<string>(localStorage).reduce((length, value) => length + value.length, 0);
}

/**
 * AsyncStorage, which in a browser is localStorage. Its 5 MB quota holds about two years of data,
 * so further segments go to IndexedDB and leave a marker under their key.
 */
export const browserKeyValueStore: KeyValueStore = {
  async getItem(key) {
    const value = await AsyncStorage.getItem(key);
    return value === OVERFLOW_MARKER ? ((await get<string>(key)) ?? null) : value;
  },
  async setItem(key, value) {
    const overflows = isDependentKey(key) && measureLocalStorage() > LOCAL_STORAGE_BUDGET_LENGTH;
    if (overflows) await set(key, value);
    await AsyncStorage.setItem(key, overflows ? OVERFLOW_MARKER : value);
  },
  async removeItem(key) {
    if ((await AsyncStorage.getItem(key)) === OVERFLOW_MARKER) await del(key);
    await AsyncStorage.removeItem(key);
  },
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
