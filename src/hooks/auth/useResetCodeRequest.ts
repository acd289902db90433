import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { useApi } from '@/store';

/** A mutation that mails a password reset code. It also succeeds for an unregistered address. */
export function useResetCodeRequest(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) =>
      unwrapResponse(api.POST('/auth/password-reset/code', { body: { email } })),
  });
}
