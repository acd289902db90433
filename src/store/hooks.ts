import { useCallback, useState } from 'react';

import type { ApiClient } from '@/api/client';
import type { Category, Friend, Friendship, Me, Place, Recommendation } from '@/api/types';
import type { Draft } from '@/sync/drafts';
import type { SyncNotice } from '@/sync/notices';

import type { Session } from './appState';
import type { AppActions } from './createAppStore';
import type { Preferences } from './preferences';
import { useAppState, useAppStore } from './StoreProvider';

/** The actions keep their identity for the life of the app. */
export function useActions(): AppActions {
  return useAppStore().actions;
}

/** The client for requests that the user waits for. A 401 expires the session. */
export function useApi(): ApiClient {
  return useAppState((state) => state.api);
}

export function useApiUrl(): string {
  return useAppStore().services.apiUrl;
}

export function useSession(): Session {
  return useAppState((state) => state.session);
}

function requireMe(me: Me | null): Me {
  if (!me) throw new Error('useMe and useViewerId require a signed-in session');
  return me;
}

export function useMe(): Me {
  return useAppState((state) => requireMe(state.me));
}

export function useViewerId(): string {
  return useAppState((state) => requireMe(state.me).id);
}

/** Every readable place, unordered, with pending operations applied. */
export function usePlaces(): readonly Place[] {
  return useAppState((state) => state.places);
}

export function usePlace(placeId: string | null | undefined): Place | undefined {
  return useAppState((state) => (placeId ? state.placesById.get(placeId) : undefined));
}

/** Whether any of `placeIds` has a change that the server has not confirmed. */
export function useIsPending(placeIds: readonly string[]): boolean {
  return useAppState((state) => placeIds.some((id) => state.pendingPlaceIds.has(id)));
}

type LoadStatus = 'loading' | 'error' | 'ready';

/** `ready` as soon as there is anything to show, from the cache or from the server. */
export function useLoadStatus(): LoadStatus {
  return useAppState(({ hasCompletedPull, hasPullFailed, places }) => {
    if (hasCompletedPull || places.length > 0) return 'ready';
    return hasPullFailed ? 'error' : 'loading';
  });
}

/** Whether the cache has held the server's whole state at least once. */
export function useHasCompletedPull(): boolean {
  return useAppState((state) => state.hasCompletedPull);
}

/** Pending and accepted friendships. */
export function useFriendships(): readonly Friendship[] {
  return useAppState((state) => state.friendships);
}

/** Accepted friends, ordered by name. */
export function useFriends(): readonly Friend[] {
  return useAppState((state) => state.friends);
}

export function useFriendsById(): ReadonlyMap<string, Friend> {
  return useAppState((state) => state.friendsById);
}

/** Built-in categories, the viewer's own, and friends' that a readable place uses. */
export function useCategories(): readonly Category[] {
  return useAppState((state) => state.categories);
}

export function useCategoriesById(): ReadonlyMap<string, Category> {
  return useAppState((state) => state.categoriesById);
}

/** Incoming recommendations, newest first. */
export function useRecommendations(): readonly Recommendation[] {
  return useAppState((state) => state.recommendations);
}

export function useUnreadCount(): number {
  return useAppState((state) => state.recommendations.filter(({ read }) => !read).length);
}

export function useDrafts(): readonly Draft[] {
  return useAppState((state) => state.drafts);
}

/** The number of changes that signing out would lose. */
export function useUnsyncedCount(): number {
  return useAppState(
    (state) => state.outboxEntries.filter(({ status }) => status !== 'accepted').length,
  );
}

/** False while the device has no connection or the server does not answer. */
export function useIsOnline(): boolean {
  return useAppState((state) => state.isOnline);
}

/** The props of a list's pull-to-refresh. */
export function useRefreshControl(): { refreshing: boolean; onRefresh: () => void } {
  const { refreshData } = useActions();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = useCallback(() => {
    setRefreshing(true);
    void refreshData().finally(() => setRefreshing(false));
  }, [refreshData]);
  return { refreshing, onRefresh };
}

export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const { setPreference } = useActions();
  const value = useAppState((state) => state.preferences[key]);
  const setValue = useCallback(
    (nextValue: Preferences[Key]) => setPreference(key, nextValue),
    [key, setPreference],
  );
  return [value, setValue];
}

/** The oldest notice that has not been passed to `dismissNotice`. */
export function useNextNotice(): SyncNotice | undefined {
  return useAppState((state) => state.notices[0]);
}
