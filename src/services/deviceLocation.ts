import * as Location from 'expo-location';

import type { LocationPermission, LocationService } from '@/services/location';

const RECENT_POSITION = { maxAge: 60_000, requiredAccuracy: 100 };

function parsePermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.granted) return 'granted';
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

export const deviceLocation: LocationService = {
  async getPermission() {
    return parsePermission(await Location.getForegroundPermissionsAsync());
  },
  async requestPermission() {
    return parsePermission(await Location.requestForegroundPermissionsAsync());
  },
  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync(RECENT_POSITION)) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
