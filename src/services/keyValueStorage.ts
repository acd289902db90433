import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './syncServices.types';

export const keyValueStorage: KeyValueStorage = {
  getKeys: () => AsyncStorage.getAllKeys(),
  async getMany(keys) {
    const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => valuesByKey.get(key) ?? null);
  },
  setMany: (pairs) => AsyncStorage.multiSet(pairs),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
};
