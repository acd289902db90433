import { loadScript } from './loadScript';
import { createNonce } from './nonce';
import type { EmbeddedIdentityProvider } from './types';

const SCRIPT_URL = 'https://accounts.google.com/gsi/client';
const MAX_BUTTON_WIDTH = 400;

/** The part of Google Identity Services that the app calls. */
declare const google: {
  accounts: {
    id: {
      initialize(config: {
        client_id: string;
        nonce: string;
        callback(response: { credential: string }): void;
      }): void;
      renderButton(
        parent: HTMLElement,
        options: {
          type: 'standard';
          theme: 'outline' | 'filled_black';
          size: 'large';
          shape: 'pill';
          text: 'continue_with';
          logo_alignment: 'center';
          width: number;
        },
      ): void;
    };
  };
};

export function createGoogleWebProvider(clientId: string): EmbeddedIdentityProvider {
  return {
    kind: 'embedded',
    name: 'google',
    async renderButton(container, { width, isDark, onCredential }) {
      const [{ nonce, digest }] = await Promise.all([createNonce(), loadScript(SCRIPT_URL)]);
      // The page has one configuration, so the button rendered last receives the credential.
      google.accounts.id.initialize({
        client_id: clientId,
        nonce: digest,
        callback: ({ credential }) =>
          onCredential({ identityToken: credential, nonce, fullName: null }),
      });
      google.accounts.id.renderButton(container, {
        type: 'standard',
        theme: isDark ? 'filled_black' : 'outline',
        size: 'large',
        shape: 'pill',
        text: 'continue_with',
        logo_alignment: 'center',
        width: Math.min(Math.floor(width), MAX_BUTTON_WIDTH),
      });
    },
  };
}
