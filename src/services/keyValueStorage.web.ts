import * as idb from 'idb-keyval';

import type { KeyValueStorage } from './syncServices.types';

const store = idb.createStore('pinfolk-data', 'values');

export const keyValueStorage: KeyValueStorage = {
  getKeys: () => idb.keys<string>(store),
  async getMany(keys) {
    const values = await idb.getMany<string | undefined>(keys, store);
    return values.map((value) => value ?? null);
  },
  setMany: (pairs) => idb.setMany(pairs, store),
  removeMany: (keys) => idb.delMany(keys, store),
};
