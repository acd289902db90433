import { createStore, type StoreApi } from 'zustand';

import type { Coordinates } from '@/domain/distance';
import type { LocationPermission, LocationService } from '@/services/location';

/** Held in memory only: the viewer's position is never persisted. */
export interface LocationState {
  /** `unknown` until the first permission check has finished. */
  permission: LocationPermission | 'unknown';
  position: Coordinates | null;
  isLocating: boolean;
  /** True when access is granted and the device gave no position. */
  hasFailed: boolean;
  /** Prompts for permission if needed, and reads the position. */
  requestPosition(): Promise<Coordinates | null>;
  /** Reads the position if access is already granted. Never prompts. */
  refreshPosition(): Promise<Coordinates | null>;
}

export function createLocationStore(location: LocationService): StoreApi<LocationState> {
  return createStore<LocationState>((set) => {
    async function updatePosition(
      permissionRequest: Promise<LocationPermission>,
    ): Promise<Coordinates | null> {
      const permission = await permissionRequest.catch(() => 'blocked' as const);
      if (permission !== 'granted') {
        set({ permission, position: null, isLocating: false, hasFailed: false });
        return null;
      }
      set({ permission, isLocating: true, hasFailed: false });
      const position = await location.getPosition().catch(() => null);
      set({ position, isLocating: false, hasFailed: position === null });
      return position;
    }

    return {
      permission: 'unknown',
      position: null,
      isLocating: false,
      hasFailed: false,
      requestPosition: () => updatePosition(location.requestPermission()),
      refreshPosition: () => updatePosition(location.getPermission()),
    };
  });
}
