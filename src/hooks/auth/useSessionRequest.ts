import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import type { AuthSession } from '@/api/types';
import { useActions, useApi } from '@/store';

/** A mutation that sends `requestSession` and signs in with its response. */
export function useSessionRequest<Variables>(
  requestSession: (api: ApiClient, variables: Variables) => Promise<AuthSession>,
): UseMutationResult<AuthSession, Error, Variables> {
  const api = useApi();
  const { startSession, setPreference } = useActions();

  return useMutation({
    async mutationFn(variables) {
      const session = await requestSession(api, variables);
      await startSession(session);
      if (session.shouldReviewFriends) setPreference('shouldReviewFriends', true);
      return session;
    },
  });
}
