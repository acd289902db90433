import { createApiClient } from '@/api/client';
import type { SyncServices } from '@/services/syncServices.types';

function updateSignedOutTokens(
  { tabCoordinator, tokenStorage }: SyncServices,
  transform: (tokens: string[]) => string[],
): Promise<void> {
  return tabCoordinator.runExclusive('signedOutTokens', async () =>
    tokenStorage.writeSignedOutTokens(transform(await tokenStorage.readSignedOutTokens())),
  );
}

async function sendRevocation(services: SyncServices, token: string): Promise<void> {
  const api = createApiClient({ baseUrl: services.apiUrl, fetch: services.fetch, token });
  const { response } = await api.DELETE('/auth/session');
  if (response.ok || response.status === 401) {
    await updateSignedOutTokens(services, (tokens) => tokens.filter((other) => other !== token));
  }
}

/**
 * Ends the session of `token` in the background. The token is stored until the server confirms,
 * because a session that was signed out offline would otherwise keep receiving push notifications.
 */
export async function revokeToken(services: SyncServices, token: string): Promise<void> {
  await Promise.allSettled([updateSignedOutTokens(services, (tokens) => [...tokens, token])]);
  void Promise.allSettled([sendRevocation(services, token)]);
}

/** Never rejects: a revocation that fails stays stored for the next call. */
export async function retryRevocations(services: SyncServices): Promise<void> {
  const tokens = await services.tokenStorage.readSignedOutTokens().catch(() => []);
  await Promise.allSettled(tokens.map((token) => sendRevocation(services, token)));
}
