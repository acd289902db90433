import type { Schemas } from '@/api/types';

export type IdentityProviderName = Schemas['IdentitySignInRequest']['provider'];

export interface IdentityCredential {
  identityToken: string;
  /** The raw nonce, whose digest is in `identityToken`. */
  nonce: string;
  /** The user's name, when the provider reveals it. */
  fullName: string | null;
}

/** A provider whose prompt opens from the app's own button. */
export interface PromptIdentityProvider {
  kind: 'prompt';
  name: IdentityProviderName;
  /** Loads what `requestCredential` needs to open its prompt without delay. */
  preloadPrompt?(): void;
  /** Resolves with null when the user cancels. */
  requestCredential(): Promise<IdentityCredential | null>;
}

export interface EmbeddedButtonOptions {
  width: number;
  isDark: boolean;
  onCredential(credential: IdentityCredential): void;
}

/** A web provider that issues identity tokens only through a button that it renders itself. */
export interface EmbeddedIdentityProvider {
  kind: 'embedded';
  name: IdentityProviderName;
  renderButton(container: HTMLElement, options: EmbeddedButtonOptions): Promise<void>;
}

export type IdentityProvider = PromptIdentityProvider | EmbeddedIdentityProvider;

export interface IdentitySettings {
  googleWebClientId?: string;
  googleIosClientId?: string;
  appleServicesId?: string;
  appleRedirectUri?: string;
}
