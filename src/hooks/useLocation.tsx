import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { type StoreApi, useStore } from 'zustand';

import { useServices } from '@/services/ServicesProvider';
import { createLocationStore, type LocationState } from '@/store/locationStore';

const LocationContext = createContext<StoreApi<LocationState> | null>(null);

/** Shares one position between all screens, and refreshes it on each return to the foreground. */
export function LocationProvider({ children }: PropsWithChildren): ReactElement {
  const { location, subscribeToForeground } = useServices();
  const [store] = useState(() => createLocationStore(location));

  useEffect(() => {
    const { refreshPosition } = store.getState();
    void refreshPosition();
    return subscribeToForeground(() => void refreshPosition());
  }, [store, subscribeToForeground]);

  return <LocationContext value={store}>{children}</LocationContext>;
}

export function useLocation(): LocationState {
  const store = use(LocationContext);
  if (!store) throw new Error('useLocation requires a LocationProvider ancestor');
  return useStore(store);
}
