import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../sync/platform';

/** Android writes a value of 2 MB but cannot read it back. A character takes up to three bytes. */
const MAX_VALUE_LENGTH = 650_000;

function checkSize(key: string, value: string): void {
  if (value.length > MAX_VALUE_LENGTH) throw new Error(`The record ${key} is too large to store`);
}

export const records: KeyValueStore = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  async setItem(key, value) {
    checkSize(key, value);
    await AsyncStorage.setItem(key, value);
  },
  async multiSet(entries) {
    for (const [key, value] of entries) checkSize(key, value);
    // AsyncStorage throws on an empty list.
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  removeItem: (key) => AsyncStorage.removeItem(key),
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
};
