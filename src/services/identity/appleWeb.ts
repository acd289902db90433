import { loadScript } from './loadScript';
import { createNonce } from './nonce';
import type { PromptIdentityProvider } from './types';

const SCRIPT_URL =
  'https://appleid.cdn-apple.com/appleauth/static/jsapi/appleid/1/en_US/appleid.auth.js';
const CANCELLATION_ERRORS: unknown[] = ['popup_closed_by_user', 'user_cancelled_authorize'];

/** The part of Sign in with Apple JS that the app calls. */
declare const AppleID: {
  auth: {
    init(config: {
      clientId: string;
      redirectURI: string;
      scope: string;
      nonce: string;
      usePopup: boolean;
    }): void;
    signIn(): Promise<{
      authorization: { id_token: string };
      user?: { name?: { firstName: string; lastName: string } };
    }>;
  };
};

function isCancellation(error: unknown): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'error' in error &&
    CANCELLATION_ERRORS.includes(error.error)
  );
}

export function createAppleWebProvider(
  clientId: string,
  redirectURI: string,
): PromptIdentityProvider {
  // Computed before the click, because Safari blocks a popup that opens after asynchronous work.
  let nextNonce: ReturnType<typeof createNonce> | undefined;

  return {
    kind: 'prompt',
    name: 'apple',
    preloadPrompt() {
      nextNonce = createNonce();
      // `requestCredential` reports a failure.
      void Promise.allSettled([nextNonce, loadScript(SCRIPT_URL)]);
    },
    async requestCredential() {
      await loadScript(SCRIPT_URL);
      const { nonce, digest } = await (nextNonce ?? createNonce());
      nextNonce = createNonce();
      AppleID.auth.init({
        clientId,
        redirectURI,
        scope: 'name email',
        nonce: digest,
        usePopup: true,
      });
      try {
        const { authorization, user } = await AppleID.auth.signIn();
        const fullName = user?.name ? `${user.name.firstName} ${user.name.lastName}` : null;
        return { identityToken: authorization.id_token, nonce, fullName };
      } catch (error) {
        if (isCancellation(error)) return null;
        throw error;
      }
    },
  };
}
