import type { Coordinates } from '@/domain/distance';
import type { LocationPermission, LocationService } from '@/services/location';

export const HELSINKI: Coordinates = { lat: 60.1699, lng: 24.9445 };

interface FakeLocationOptions {
  permission?: LocationPermission;
  /** The answer that the user gives to the permission prompt. */
  promptResult?: LocationPermission;
  /** Null makes `getPosition` reject. */
  position?: Coordinates | null;
}

export function createFakeLocation({
  permission = 'granted',
  promptResult = 'granted',
  position = HELSINKI,
}: FakeLocationOptions = {}): LocationService {
  let currentPermission = permission;
  return {
    getPermission: async () => currentPermission,
    async requestPermission() {
      if (currentPermission === 'undetermined') currentPermission = promptResult;
      return currentPermission;
    },
    async getPosition() {
      if (!position) throw new Error('The position is unavailable');
      return position;
    },
  };
}
