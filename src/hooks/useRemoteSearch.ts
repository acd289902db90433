import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { ApiError } from '@/api/errors';
import { useActions, useIsOnline } from '@/store';

const DEBOUNCE_MS = 250;
const DEFAULT_STALE_TIME_MS = 5 * 60_000;

type RemoteSearchStatus = 'idle' | 'offline' | 'loading' | 'error' | 'success';

export interface RemoteSearch<Data> {
  status: RemoteSearchStatus;
  /** Defined only when `status` is `success`. */
  data: Data | undefined;
  error: Error | null;
  retry: () => void;
}

interface RemoteSearchOptions<Data> {
  /** Identifies the search and every parameter of `fetchData`. */
  queryKey: QueryKey;
  /** The typed text. The request waits until it stops changing. */
  text: string;
  /** Null leaves the search idle. */
  fetchData: (() => Promise<Data>) | null;
  /** How long a result is reused without a new request. */
  staleTimeMs?: number;
}

/** A search-as-you-type request to the server, reduced to the one status that a screen shows. */
export function useRemoteSearch<Data>({
  queryKey,
  text,
  fetchData,
  staleTimeMs = DEFAULT_STALE_TIME_MS,
}: RemoteSearchOptions<Data>): RemoteSearch<Data> {
  const isOnline = useIsOnline();
  const { refreshData } = useActions();
  const [debouncedText] = useDebounce(text, DEBOUNCE_MS);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: () => fetchData?.(),
    enabled: fetchData !== null && isOnline && text === debouncedText,
    staleTime: staleTimeMs,
  });

  function getStatus(): RemoteSearchStatus {
    if (!fetchData) return 'idle';
    if (!isOnline) return 'offline';
    if (data !== undefined) return 'success';
    if (!error || isFetching) return 'loading';
    return error instanceof ApiError && error.isNetworkError ? 'offline' : 'error';
  }

  function retrySearch(): void {
    // A successful pull brings the app back online, which enables the query again.
    if (!isOnline) void refreshData();
    else if (fetchData) void refetch();
  }

  const status = getStatus();
  return {
    status,
    data: status === 'success' ? data : undefined,
    error,
    retry: retrySearch,
  };
}
