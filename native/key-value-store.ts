import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/types/storage.type';

import { classifyWriteError } from './write-error';

export const keyValueStore: KeyValueStore = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  removeItem: (key) => AsyncStorage.removeItem(key),
  async setItem(key, value) {
    try {
      await AsyncStorage.setItem(key, value);
    } catch (error) {
      throw classifyWriteError(error, value.length);
    }
  },
};
