import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import type { Me, Schemas } from '@/api/types';
import { useActions, useApi } from '@/store';

export function useUpdateProfile(): UseMutationResult<Me, Error, Schemas['ProfileUpdate']> {
  const api = useApi();
  const { updateMe } = useActions();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.PATCH('/me', { body })),
    onSuccess: updateMe,
  });
}
