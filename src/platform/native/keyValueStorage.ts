import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../keyValueStorage';

export const keyValueStorage: KeyValueStorage = {
  listKeys: () => AsyncStorage.getAllKeys(),

  async readValues(keys) {
    const values: Record<string, string> = {};
    for (const [key, value] of await AsyncStorage.multiGet(keys)) {
      if (typeof value === 'string') values[key] = value;
    }
    return values;
  },

  writeValue: (key, value) => AsyncStorage.setItem(key, value),

  deleteValues: (keys) => AsyncStorage.multiRemove(keys),
};
