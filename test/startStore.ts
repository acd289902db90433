import type { SyncServices } from '@/services/syncServices.types';
import { createAppStore, type AppStore } from '@/store/createAppStore';

import type { StubResponse } from './fakes/network';
import {
  createFakeSyncServices,
  type FakeSyncServices,
  type SignedInData,
} from './fakes/syncServices';

const runningStores: AppStore[] = [];

afterEach(() => {
  for (const store of runningStores.splice(0)) store.stop();
});

/** Starts the data layer without any screen. It stops when the test ends. */
export async function startStore<Services extends SyncServices>(services: Services) {
  const store = createAppStore(services);
  runningStores.push(store);
  await store.start();
  return { ...store.actions, services, getState: store.state.getState, stop: store.stop };
}

/** Starts signed in with `signedIn` cached, once the first pull has finished or failed. */
export async function startSignedIn(signedIn: SignedInData = {}, { isOnline = true } = {}) {
  const app = await startStore(createFakeSyncServices({ signedIn, isOnline }));
  await app.refresh();
  app.services.network.requests.length = 0;
  return app;
}

/** Lists the writes that reached the network, as `METHOD /path`. */
export function listWrites({ network }: FakeSyncServices) {
  return network.requests
    .filter(({ method, path }) => method !== 'GET' && path !== '/places/batch-get')
    .map(({ method, path }) => `${method} ${path}`);
}

export function buildRefusal(status: number, code: string): StubResponse {
  return { status, body: { code, detail: code } };
}

/** Fakes the timers only, because Node's `Response` reads its body through microtasks. */
export function installFakeTimers() {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

/** Advances the fake timers by `durationMs`, and lets the requests that this starts finish. */
export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}
