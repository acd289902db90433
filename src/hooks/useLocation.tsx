import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AppState } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { useServices } from '@/services/ServicesProvider';
import { createLocationStore, type LocationState } from '@/store/locationStore';

const LocationContext = createContext<StoreApi<LocationState> | null>(null);

/** Shares one position between all screens, and refreshes it on each return to the foreground. */
export function LocationProvider({ children }: PropsWithChildren): ReactElement {
  const { location } = useServices();
  const [store] = useState(() => createLocationStore(location));

  useEffect(() => {
    const { refreshPosition } = store.getState();
    void refreshPosition();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshPosition();
    });
    return () => subscription.remove();
  }, [store]);

  return <LocationContext value={store}>{children}</LocationContext>;
}

export function useLocation(): LocationState {
  const store = useContext(LocationContext);
  if (!store) throw new Error('useLocation was called outside LocationProvider');
  return useStore(store);
}
