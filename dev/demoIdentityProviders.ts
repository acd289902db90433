import type { IdentityProvider, IdentityProviderName } from '@/services/identity/types';

/** The development server accepts `dev:<email>` as an identity token, with any nonce. */
function createDemoProvider(name: IdentityProviderName, fullName: string): IdentityProvider {
  return {
    kind: 'prompt',
    name,
    requestCredential: async () => ({
      identityToken: `dev:${name}@example.com`,
      nonce: 'demo',
      fullName,
    }),
  };
}

export const demoIdentityProviders = [
  createDemoProvider('apple', 'Alex Aalto'),
  createDemoProvider('google', 'Greta Gröning'),
];
