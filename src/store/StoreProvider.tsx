import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { SyncServices } from '@/services/syncServices.types';

import type { AppState } from './appState';
import { createAppStore, type AppStore } from './createAppStore';

const StoreContext = createContext<AppStore | null>(null);

interface StoreProviderProps {
  /** Read once, when the provider mounts. */
  services: SyncServices;
  children: ReactNode;
}

export function StoreProvider({ services, children }: StoreProviderProps): ReactElement {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    void store.startSync();
    return store.stopSync;
  }, [store]);

  return <StoreContext value={store}>{children}</StoreContext>;
}

export function useAppStore(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error('useAppStore requires a StoreProvider ancestor');
  return store;
}

/** Renders again only when the result of `selector` changes identity. */
export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useAppStore().state, selector);
}
