import type { IdentityProviderName } from '@/services/identity/types';

export const PROVIDER_LABELS: Record<IdentityProviderName, string> = {
  apple: 'Apple',
  google: 'Google',
};
