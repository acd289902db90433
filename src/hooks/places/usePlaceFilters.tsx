import { createContext, use, useState, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { createPlaceFiltersStore, type PlaceFiltersState } from '@/store/placeFiltersStore';

const PlaceFiltersContext = createContext<StoreApi<PlaceFiltersState> | null>(null);

/** Shares the filters between Places and Map. They reset when it unmounts at sign-out. */
export function PlaceFiltersProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createPlaceFiltersStore);
  return <PlaceFiltersContext value={store}>{children}</PlaceFiltersContext>;
}

export function usePlaceFilters(): PlaceFiltersState {
  const store = use(PlaceFiltersContext);
  if (!store) throw new Error('usePlaceFilters requires a PlaceFiltersProvider ancestor');
  return useStore(store);
}
