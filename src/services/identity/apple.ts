import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';

import { createNonce } from './nonce';
import type { PromptIdentityProvider } from './types';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

export const appleProvider: PromptIdentityProvider = {
  kind: 'prompt',
  name: 'apple',
  async requestCredential() {
    const { nonce, digest } = await createNonce();
    try {
      const { identityToken, fullName } = await signInAsync({
        nonce: digest,
        requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
      });
      if (!identityToken) throw new Error('The Apple credential has no identityToken');
      // Apple reveals the name only at the first authorization.
      const nameParts = [fullName?.givenName, fullName?.familyName].filter(Boolean);
      return { identityToken, nonce, fullName: nameParts.join(' ') || null };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};
