import { randomUUID } from 'node:crypto';

import type { Category, Friendship, Me, Place, Recommendation } from '@/api/types';
import { BUILT_IN_CATEGORIES } from '@/domain/categories';
import { createNamedLocks } from '@/services/namedLocks';
import type { SyncServices, TabCoordinator, TabMessage } from '@/services/syncServices.types';
import { writeMe } from '@/store/userData';
import { ServerCache } from '@/sync/ServerCache';

import { buildMe } from '../factories';
import { FakeNetwork } from './network';
import { FakeKeyValueStorage, FakePhotoStorage, FakeTokenStorage } from './storage';

export interface SignedInData {
  me?: Me;
  token?: string;
  places?: Place[];
  friendships?: Friendship[];
  /** Custom categories; the built-in ones are always present. */
  categories?: Category[];
  recommendations?: Recommendation[];
}

interface FakeSyncOptions {
  /** Starts signed in, with this data in the cache. */
  signedIn?: SignedInData;
  isOnline?: boolean;
  /** The address of a real server. Without it, pulls answer with `serverData`. */
  apiUrl?: string;
}

export interface FakeSyncServices extends SyncServices {
  keyValueStorage: FakeKeyValueStorage;
  tokenStorage: FakeTokenStorage;
  photoStorage: FakePhotoStorage;
  network: FakeNetwork;
  /** What a pull returns without a real server. A changed place needs a new `version`. */
  serverData: Required<SignedInData>;
  imageCacheClearCount: number;
  /** Tells the app that it has returned to the foreground. */
  enterForeground(): void;
  /** Returns the services of a second browser tab, with the same storage and network. */
  openTab(): FakeSyncServices;
}

function stubPullRequests(network: FakeNetwork, data: Required<SignedInData>) {
  network.stubRoute('GET /me', () => ({ body: data.me }));
  network.stubRoute('GET /friendships', () => ({ body: data.friendships }));
  network.stubRoute('GET /categories', () => ({
    body: [...BUILT_IN_CATEGORIES, ...data.categories],
  }));
  network.stubRoute('GET /recommendations', () => ({ body: data.recommendations }));
  network.stubRoute('GET /recommendations/{id}', ({ path }) => ({
    body: data.recommendations.find(({ id }) => path.endsWith(id)),
  }));
  network.stubRoute('GET /places/versions', () => ({
    body: data.places.map(({ id, version }) => ({ id, version })),
  }));
  network.stubRoute('POST /places/batch-get', ({ body }) => ({
    body: data.places.filter(({ id }) => body.ids.includes(id)),
  }));
}

/** The fake storage writes synchronously, so the data is stored when this returns. */
function fillCache(storage: FakeKeyValueStorage, data: Required<SignedInData>, isPulled: boolean) {
  const cache = new ServerCache(storage, data.me.id);
  cache.updatePlaces(data.places);
  cache.updateValue('friendships', data.friendships);
  cache.updateValue('categories', [...BUILT_IN_CATEGORIES, ...data.categories]);
  cache.updateValue('recommendations', data.recommendations);
  cache.updateValue('hasCompletedPull', isPulled);
  void cache.flushChanges();
  void writeMe(storage, data.me);
}

/** Returns a function that opens tabs which share locks and receive each other's messages. */
function createBrowser(): () => TabCoordinator {
  const runExclusive = createNamedLocks();
  const subscriptions = new Set<{ tab: TabCoordinator; listener(message: TabMessage): void }>();
  return () => {
    const tab: TabCoordinator = {
      runExclusive,
      broadcastMessage(message) {
        for (const other of subscriptions) if (other.tab !== tab) other.listener(message);
      },
      subscribeToMessages(listener) {
        const subscription = { tab, listener };
        subscriptions.add(subscription);
        return () => void subscriptions.delete(subscription);
      },
    };
    return tab;
  };
}

/** One device. Starting the app again with the same services is a restart. */
export function createFakeSyncServices({
  signedIn,
  isOnline = true,
  apiUrl,
}: FakeSyncOptions = {}): FakeSyncServices {
  const serverData = {
    me: signedIn?.me ?? buildMe(),
    token: signedIn?.token ?? 'test-token',
    places: signedIn?.places ?? [],
    friendships: signedIn?.friendships ?? [],
    categories: signedIn?.categories ?? [],
    recommendations: signedIn?.recommendations ?? [],
  };
  const network = new FakeNetwork(apiUrl !== undefined, isOnline);
  const keyValueStorage = new FakeKeyValueStorage();
  const tokenStorage = new FakeTokenStorage();
  const createTab = createBrowser();
  const foregroundListeners = new Set<() => void>();

  if (apiUrl === undefined) stubPullRequests(network, serverData);
  if (signedIn) {
    fillCache(keyValueStorage, serverData, apiUrl === undefined);
    tokenStorage.credentials = { token: serverData.token, userId: serverData.me.id };
  }

  const services: FakeSyncServices = {
    apiUrl: apiUrl ?? 'http://api.invalid',
    keyValueStorage,
    tokenStorage,
    photoStorage: new FakePhotoStorage(network),
    tabCoordinator: createTab(),
    network,
    serverData,
    imageCacheClearCount: 0,
    async clearImageCache() {
      services.imageCacheClearCount += 1;
    },
    fetch: network.fetch,
    openSocket: network.openSocket,
    createId: () => randomUUID(),
    getCurrentTime: () => Date.now(),
    subscribeToConnectivity: network.subscribeToConnectivity,
    subscribeToForeground(listener) {
      foregroundListeners.add(listener);
      return () => void foregroundListeners.delete(listener);
    },
    enterForeground: () => foregroundListeners.forEach((listener) => listener()),
    openTab: () => ({ ...services, tabCoordinator: createTab() }),
  };
  return services;
}
