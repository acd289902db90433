import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

// Requests fail at once when offline, so that screens can show "Needs a connection".
const DEFAULT_OPTIONS = {
  queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false },
  mutations: { networkMode: 'always', gcTime: 0 },
} as const;

/** Caches server reads that the sync engine does not hold, until the session with `token` ends. */
export function QueryProvider({
  token,
  children,
}: PropsWithChildren<{ token: string | null }>): ReactElement {
  const [client] = useState(() => new QueryClient({ defaultOptions: DEFAULT_OPTIONS }));
  useEffect(() => () => (token ? client.clear() : undefined), [client, token]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
