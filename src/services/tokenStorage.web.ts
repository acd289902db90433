import * as idb from 'idb-keyval';

import type { Credentials, TokenStorage } from './syncServices.types';

const KEY = 'credentials.v1';

// IndexedDB, because a localStorage write can reach another tab later than a broadcast about it.
const store = idb.createStore('pinfolk-session', 'values');

export const tokenStorage: TokenStorage = {
  read: async () => (await idb.get<Credentials>(KEY, store)) ?? null,
  write: (credentials) => idb.set(KEY, credentials, store),
  clear: () => idb.del(KEY, store),
};
