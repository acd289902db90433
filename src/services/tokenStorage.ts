import * as SecureStore from 'expo-secure-store';

import type { Credentials, TokenStorage } from './syncServices.types';

const KEY = 'pinfolk.credentials.v1';

export const tokenStorage: TokenStorage = {
  async read() {
    const json = await SecureStore.getItemAsync(KEY);
    return json ? (JSON.parse(json) as Credentials) : null;
  },
  write: (credentials) => SecureStore.setItemAsync(KEY, JSON.stringify(credentials)),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
