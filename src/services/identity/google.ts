import { GoogleOneTapSignIn, isCancelledResponse } from 'react-native-nitro-google-signin';

import { createNonce } from './nonce';
import type { PromptIdentityProvider } from './types';

export function createGoogleProvider(
  webClientId: string,
  iosClientId?: string,
): PromptIdentityProvider {
  return {
    kind: 'prompt',
    name: 'google',
    async requestCredential() {
      const { nonce, digest } = await createNonce();
      GoogleOneTapSignIn.configure({ webClientId, iosClientId, nonce: digest });
      await GoogleOneTapSignIn.checkPlayServices();
      // `signIn` can restore an earlier token, which carries an earlier nonce.
      const response = await GoogleOneTapSignIn.presentExplicitSignIn();
      if (isCancelledResponse(response)) return null;
      if (!response.data) throw new Error(`Google sign-in ended with type ${response.type}`);
      return { identityToken: response.data.idToken, nonce, fullName: response.data.user.name };
    },
  };
}
