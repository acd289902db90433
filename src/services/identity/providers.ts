import { Platform } from 'react-native';

import { appleProvider } from './apple';
import { createGoogleProvider } from './google';
import type { IdentityProvider, IdentitySettings } from './types';

/** Returns the providers that this platform supports and that the settings configure. */
export function createIdentityProviders({
  googleWebClientId,
  googleIosClientId,
}: IdentitySettings): IdentityProvider[] {
  const isIos = Platform.OS === 'ios';
  // On iOS, Apple identifies the app by its bundle identifier and needs no setting.
  const providers: IdentityProvider[] = isIos ? [appleProvider] : [];
  if (googleWebClientId && (googleIosClientId || !isIos)) {
    providers.push(createGoogleProvider(googleWebClientId, googleIosClientId));
  }
  return providers;
}
