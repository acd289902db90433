/** Stubs the fake network's responses, and reads what the app has sent or queued. */
import type { AuthSession, Me } from '@/api/types';
import { Outbox } from '@/sync/Outbox';

import type { StubResponse } from './fakes/network';
import type { FakeSyncServices } from './fakes/syncServices';

export function acceptRequest(): StubResponse {
  return { body: {} };
}

export function buildRefusal(status: number, code: string): StubResponse {
  return { status, body: { code, detail: code } };
}

/** Makes `route` answer with a session, whose user later pulls also return. */
export function stubSession(
  { network, serverData }: FakeSyncServices,
  route: string,
  overrides: Partial<AuthSession> = {},
) {
  serverData.me = overrides.user ?? serverData.me;
  const body = { token: serverData.token, user: serverData.me, ...overrides };
  network.stubRoute(route, () => ({ body }));
}

/** Makes `route` apply `changes`, by default its request body, to the user and answer with it. */
export function stubMeUpdate(
  { network, serverData }: FakeSyncServices,
  route: string,
  changes?: Partial<Me>,
) {
  network.stubRoute(route, ({ body }) => {
    serverData.me = { ...serverData.me, ...(changes ?? body) };
    return { body: serverData.me };
  });
}

/** Lists the writes that reached the network, as `METHOD /path`. */
export function listWrites({ network }: FakeSyncServices) {
  return network.requests
    .filter(({ method, path }) => method !== 'GET' && path !== '/places/batch-get')
    .map(({ method, path }) => `${method} ${path}`);
}

/** `route` is a method and a path, such as `PATCH /me`. */
export function listRequestBodies({ network }: FakeSyncServices, route: string) {
  return network.requests
    .filter(({ method, path }) => `${method} ${path}` === route)
    .map(({ body }) => body);
}

/** The persisted outbox. Without a server, every write stays in it. */
export async function listQueuedOperations(services) {
  const outbox = new Outbox(services, services.serverData.me.id, () => {});
  await outbox.reloadEntries();
  return outbox.entries.map(({ operation }) => operation);
}
