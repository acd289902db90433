import { createStore, type StoreApi } from 'zustand';

import type { GroupingMode } from '@/domain/venueGroups';
import type { PlaceScope } from '@/domain/venues';

export interface PlaceFiltersState {
  scope: PlaceScope;
  query: string;
  /** Null shows one ranked list. */
  groupingMode: GroupingMode | null;
  setScope(scope: PlaceScope): void;
  setQuery(query: string): void;
  setGroupingMode(groupingMode: GroupingMode | null): void;
}

export function createPlaceFiltersStore(): StoreApi<PlaceFiltersState> {
  return createStore<PlaceFiltersState>((set) => ({
    scope: 'all',
    query: '',
    groupingMode: null,
    setScope: (scope) => set({ scope }),
    setQuery: (query) => set({ query }),
    setGroupingMode: (groupingMode) => set({ groupingMode }),
  }));
}
