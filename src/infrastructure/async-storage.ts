import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/database/key-value-storage';

// On Android, AsyncStorage fails a batch call that has no keys.
export const asyncStorage: KeyValueStorage = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),

  async multiGet(keys) {
    if (keys.length === 0) return [];
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, value]) => value ?? null);
  },

  async multiSet(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },

  async multiRemove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
