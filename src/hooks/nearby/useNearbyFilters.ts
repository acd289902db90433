import { useDeferredValue, useMemo, useState } from 'react';

import type { NearbyOrder } from '@/domain/nearby';
import { parseQuery, type QueryTerms } from '@/domain/search';
import { useCategoriesById, useFriendsById, usePreference } from '@/store';

export interface NearbyFilterState {
  radiusMeters: number;
  query: string;
  /** Parsed from a deferred `query`, so that rendering the list never blocks typing. */
  terms: QueryTerms;
  order: NearbyOrder;
  categoryId: string | null;
  friendIds: readonly string[];
  /** Whether the query, category or friends narrow the list. */
  isFiltered: boolean;
  setRadiusMeters: (radiusMeters: number) => void;
  setQuery: (query: string) => void;
  setOrder: (order: NearbyOrder) => void;
  setCategoryId: (categoryId: string | null) => void;
  setFriendIds: (friendIds: readonly string[]) => void;
  clearFilters: () => void;
}

export function useNearbyFilters(): NearbyFilterState {
  const friendsById = useFriendsById();
  const categoriesById = useCategoriesById();
  const [radiusMeters, setRadiusMeters] = usePreference('nearbyRadiusMeters');
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<NearbyOrder>('mostLiked');
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const [friendIds, setFriendIds] = useState<readonly string[]>([]);
  const deferredQuery = useDeferredValue(query);
  const terms = useMemo(() => parseQuery(deferredQuery), [deferredQuery]);

  // A removed friend or category has no chip, so its filter could not be cleared.
  if (categoryId !== null && !categoriesById.has(categoryId)) setCategoryId(null);
  if (friendIds.some((id) => !friendsById.has(id))) {
    setFriendIds(friendIds.filter((id) => friendsById.has(id)));
  }

  return {
    radiusMeters,
    query,
    terms,
    order,
    categoryId,
    friendIds,
    isFiltered: terms.length > 0 || categoryId !== null || friendIds.length > 0,
    setRadiusMeters,
    setQuery,
    setOrder,
    setCategoryId,
    setFriendIds,
    clearFilters: () => {
      setQuery('');
      setCategoryId(null);
      setFriendIds([]);
    },
  };
}
