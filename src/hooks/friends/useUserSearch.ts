import { unwrapResponse } from '@/api/client';
import type { PublicUser } from '@/api/types';
import { truncateQuery } from '@/domain/search';
import { useRemoteSearch, type RemoteSearch } from '@/hooks/useRemoteSearch';
import { useApi } from '@/store';

/** Searches by username prefix or whole email address. Idle for a blank `text`. */
export function useUserSearch(text: string): RemoteSearch<PublicUser[]> {
  const api = useApi();
  const query = truncateQuery(text);
  return useRemoteSearch({
    queryKey: ['users', query],
    text: query,
    fetchData: query
      ? () => unwrapResponse(api.GET('/users', { params: { query: { query } } }))
      : null,
    // Someone who was not found may sign up, or confirm their address, a moment later.
    staleTimeMs: 0,
  });
}
