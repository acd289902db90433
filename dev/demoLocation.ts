import type { LocationService } from '@/services/location';

/** Reports central Helsinki, where the demo places and the bundled map region are. */
export const demoLocation: LocationService = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  getPosition: async () => ({ lat: 60.1712, lng: 24.9445 }),
};
