import { useQuery } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useApi } from '@/store';

export type InvitePreview = Schemas['InvitePreview'];

/** Reads who sent the invite with `code` and whether it can be used. Idle for null. */
export function useInvitePreview(code: string | null): {
  preview: InvitePreview | undefined;
  error: Error | null;
  isLoading: boolean;
  reload: () => void;
} {
  const api = useApi();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['invite', code],
    queryFn: () =>
      unwrapResponse(api.GET('/invites/{code}', { params: { path: { code: code ?? '' } } })),
    enabled: code !== null,
    // A status from an earlier opening may no longer be true.
    gcTime: 0,
  });
  return {
    preview: data,
    error: isFetching ? null : error,
    isLoading: isFetching,
    reload: () => void refetch(),
  };
}
