import * as idb from 'idb-keyval';

import type { Credentials, TokenStorage } from './syncServices.types';

const CREDENTIALS_KEY = 'credentials.v1';
const SIGNED_OUT_TOKENS_KEY = 'signedOutTokens.v1';

// IndexedDB, because a localStorage write can reach another tab later than a broadcast about it.
const store = idb.createStore('pinfolk-session', 'values');

export const tokenStorage: TokenStorage = {
  readCredentials: async () => (await idb.get<Credentials>(CREDENTIALS_KEY, store)) ?? null,
  writeCredentials: (credentials) => idb.set(CREDENTIALS_KEY, credentials, store),
  clearCredentials: () => idb.del(CREDENTIALS_KEY, store),
  readSignedOutTokens: async () => (await idb.get<string[]>(SIGNED_OUT_TOKENS_KEY, store)) ?? [],
  writeSignedOutTokens: (tokens) => idb.set(SIGNED_OUT_TOKENS_KEY, tokens, store),
};
