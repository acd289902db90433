import { useMutation } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { useSessionRequest } from '@/hooks/auth/useSessionRequest';
import type { IdentityCredential, IdentityProviderName } from '@/services/identity/types';
import { useActions, usePreference } from '@/store';

interface IdentityAttempt {
  provider: IdentityProviderName;
  /** Resolves with null when the user cancels. */
  requestCredential(): Promise<IdentityCredential | null>;
}

interface IdentitySignIn {
  signIn(attempt: IdentityAttempt): void;
  /** The provider of the latest attempt. */
  provider: IdentityProviderName | undefined;
  isPending: boolean;
  /** An `ApiError` from the server, or any other error from the provider. */
  error: Error | null;
}

export function useIdentitySignIn(): IdentitySignIn {
  const [inviteCode] = usePreference('pendingInviteCode');
  const { setPreference } = useActions();

  const sessionRequest = useSessionRequest(
    (api, body: Omit<IdentityCredential, 'fullName'> & { provider: IdentityProviderName }) =>
      unwrapResponse(api.POST('/auth/session', { body: { ...body, inviteCode } })),
  );
  const { mutate, variables, isPending, error } = useMutation({
    async mutationFn({ provider, requestCredential }: IdentityAttempt) {
      const credential = await requestCredential();
      if (!credential) return;
      const { identityToken, nonce, fullName } = credential;
      const { isNewAccount } = await sessionRequest.mutateAsync({ provider, identityToken, nonce });
      if (isNewAccount) setPreference('suggestedDisplayName', fullName);
    },
  });

  return { signIn: mutate, provider: variables?.provider, isPending, error };
}
