import type { SyncServices } from '@/services/syncServices.types';
import { createAppStore, type AppStore } from '@/store/createAppStore';

import { createFakeSyncServices, type SignedInData } from './fakes/syncServices';

const runningStores: AppStore[] = [];

afterEach(() => {
  for (const store of runningStores.splice(0)) store.stopSync();
});

/** Starts the data layer without any screen. It stops when the test ends. */
export async function startStore<Services extends SyncServices>(services: Services) {
  const store = createAppStore(services);
  runningStores.push(store);
  await store.startSync();
  return { ...store.actions, services, getState: store.state.getState, stopSync: store.stopSync };
}

/** Starts signed in with `signedIn` cached, once the first pull has finished or failed. */
export async function startSignedIn(signedIn: SignedInData = {}, { isOnline = true } = {}) {
  const app = await startStore(createFakeSyncServices({ signedIn, isOnline }));
  await app.refreshData();
  app.services.network.requests.length = 0;
  return app;
}
