/** Stubs the account endpoints of the fake network. */
import type { AuthSession, Me } from '@/api/types';

import type { FakeSyncServices } from './fakes/syncServices';

/** Makes `route` answer with a session, whose user later pulls also return. */
export function stubSession(
  { network, serverData }: FakeSyncServices,
  route: string,
  overrides: Partial<AuthSession> = {},
) {
  serverData.me = overrides.user ?? serverData.me;
  const body = { token: serverData.token, user: serverData.me, ...overrides };
  network.stub(route, () => ({ body }));
}

/** Makes `route` apply `changes`, by default its request body, to the user and answer with it. */
export function stubMeUpdate(
  { network, serverData }: FakeSyncServices,
  route: string,
  changes?: Partial<Me>,
) {
  network.stub(route, ({ body }) => {
    serverData.me = { ...serverData.me, ...(changes ?? body) };
    return { body: serverData.me };
  });
}

/** `route` is a method and a path, such as `PATCH /me`. */
export function listRequestBodies({ network }: FakeSyncServices, route: string) {
  return network.requests
    .filter(({ method, path }) => `${method} ${path}` === route)
    .map(({ body }) => body);
}
