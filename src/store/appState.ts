import type { StoreApi } from 'zustand';

import type { ApiClient } from '@/api/client';
import type { Me } from '@/api/types';
import type { SyncNotice } from '@/sync/notices';
import { createProjector, type Projection } from '@/sync/projection';
import { EMPTY_SERVER_STATE } from '@/sync/ServerCache';
import { INITIAL_SYNC_STATUS, type SyncStatus } from '@/sync/SyncEngine';

import type { Preferences } from './preferences';

export type Session =
  | { status: 'restoring' }
  | { status: 'signedOut'; isExpired: boolean }
  | { status: 'signedIn'; me: Me; token: string };

export interface AppState extends Projection, SyncStatus {
  session: Session;
  /** The last signed-in user. It outlives the session while the signed-in screens unmount. */
  me: Me | null;
  /** Carries the session's token, when there is one. */
  api: ApiClient;
  preferences: Preferences;
  /** Not yet dismissed, oldest first. */
  notices: readonly SyncNotice[];
}

export type AppStateStore = StoreApi<AppState>;

export const EMPTY_USER_STATE = {
  ...createProjector('')(EMPTY_SERVER_STATE, []),
  ...INITIAL_SYNC_STATUS,
  notices: [],
} satisfies Partial<AppState>;

/** Ignores a repeat of a queued notice, as from liking the several places of one venue. */
export function addNotice(store: AppStateStore, notice: SyncNotice): void {
  const { notices } = store.getState();
  if (notices.some((queued) => JSON.stringify(queued) === JSON.stringify(notice))) return;
  store.setState({ notices: [...notices, notice] });
}
