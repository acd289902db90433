import { createAppleWebProvider } from './appleWeb';
import { createGoogleWebProvider } from './googleWeb';
import type * as Native from './providers';
import type { IdentityProvider } from './types';

export const createIdentityProviders: typeof Native.createIdentityProviders = ({
  googleWebClientId,
  appleServicesId,
  appleRedirectUri,
}) => {
  const providers: IdentityProvider[] = [];
  if (appleServicesId && appleRedirectUri) {
    providers.push(createAppleWebProvider(appleServicesId, appleRedirectUri));
  }
  if (googleWebClientId) providers.push(createGoogleWebProvider(googleWebClientId));
  return providers;
};
