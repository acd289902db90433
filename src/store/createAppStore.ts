import { createStore } from 'zustand';

import { createApiClient } from '@/api/client';
import type { AuthSession, Me } from '@/api/types';
import type { SyncServices, Unsubscribe } from '@/services/syncServices.types';
import type { SyncNotice } from '@/sync/notices';

import { addNotice, EMPTY_USER_STATE, type AppState, type AppStateStore } from './appState';
import { createOutboxActions, type OutboxActions } from './outboxActions';
import {
  DEFAULT_DEVICE_PREFERENCES,
  DEFAULT_USER_PREFERENCES,
  writePreference,
  type Preferences,
} from './preferences';
import { SessionManager } from './SessionManager';

export interface AppActions extends OutboxActions {
  startSession(session: AuthSession): Promise<void>;
  updateMe(me: Me): void;
  /** Revokes the token, and deletes the user's cache, outbox, preferences and cached images. */
  signOut(): Promise<void>;
  /**
   * Keeps the session open after its token is rejected, until the returned function is called.
   * Writes still reach the outbox. `onDeferred` is called at the first rejection.
   */
  deferSessionExpiry(onDeferred: () => void): Unsubscribe;
  /** Replays the outbox and then pulls. Resolves with whether the pull succeeded. */
  refreshData(): Promise<boolean>;
  setPreference<Key extends keyof Preferences>(key: Key, value: Preferences[Key]): void;
  dismissNotice(notice: SyncNotice): void;
}

export interface AppStore {
  services: SyncServices;
  state: AppStateStore;
  actions: AppActions;
  /** Restores the stored session and starts syncing. Resolves when the session status is known. */
  startSync(): Promise<void>;
  stopSync(): void;
}

/** Creates the state of one app instance. Nothing is read or sent before `startSync`. */
export function createAppStore(services: SyncServices): AppStore {
  const state = createStore<AppState>(() => ({
    ...EMPTY_USER_STATE,
    session: { status: 'restoring' },
    me: null,
    api: createApiClient({ baseUrl: services.apiUrl, fetch: services.fetch }),
    preferences: { ...DEFAULT_DEVICE_PREFERENCES, ...DEFAULT_USER_PREFERENCES },
    notices: [],
  }));
  const sessions = new SessionManager(services, state);
  const reportStorageFailure = (): void => addNotice(state, { type: 'storageFull' });

  const actions: AppActions = {
    ...createOutboxActions(services, () => sessions.engine, reportStorageFailure),
    startSession: (session) => sessions.startSession(session),
    updateMe: (me) => sessions.updateMe(me),
    signOut: () => sessions.signOut(),
    deferSessionExpiry: (onDeferred) => sessions.deferExpiry(onDeferred),
    refreshData: async () => (await sessions.engine?.refreshData()) ?? false,

    setPreference(key, value) {
      const { session, preferences } = state.getState();
      const userId = session.status === 'signedIn' ? session.me.id : null;
      state.setState({ preferences: { ...preferences, [key]: value } });
      // The value still applies until the app closes, and panning the map must not raise toasts.
      void Promise.allSettled([writePreference(services.keyValueStorage, userId, key, value)]);
    },

    dismissNotice: (notice) =>
      state.setState(({ notices }) => ({ notices: notices.filter((other) => other !== notice) })),
  };

  return {
    services,
    state,
    actions,
    startSync: () => sessions.startSync(),
    stopSync: () => sessions.stopSync(),
  };
}
