import * as SecureStore from 'expo-secure-store';

import type { Credentials, TokenStorage } from './syncServices.types';

const CREDENTIALS_KEY = 'pinfolk.credentials.v1';
const SIGNED_OUT_TOKENS_KEY = 'pinfolk.signedOutTokens.v1';

export const tokenStorage: TokenStorage = {
  async readCredentials() {
    const json = await SecureStore.getItemAsync(CREDENTIALS_KEY);
    return json ? (JSON.parse(json) as Credentials) : null;
  },
  writeCredentials: (credentials) =>
    SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials)),
  clearCredentials: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY),
  async readSignedOutTokens() {
    const json = await SecureStore.getItemAsync(SIGNED_OUT_TOKENS_KEY);
    return json ? (JSON.parse(json) as string[]) : [];
  },
  writeSignedOutTokens: (tokens) =>
    SecureStore.setItemAsync(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens)),
};
