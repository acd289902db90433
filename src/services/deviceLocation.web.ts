import * as Location from 'expo-location';

import type { LocationPermission, LocationService } from '@/services/location';

// A browser never prompts again after a refusal, so `denied` maps to `blocked`.
const PERMISSIONS: Record<Location.PermissionStatus, LocationPermission> = {
  granted: 'granted',
  undetermined: 'undetermined',
  denied: 'blocked',
};

export const deviceLocation: LocationService = {
  async getPermission() {
    return PERMISSIONS[(await Location.getForegroundPermissionsAsync()).status];
  },
  async requestPermission() {
    return PERMISSIONS[(await Location.requestForegroundPermissionsAsync()).status];
  },
  // `getCurrentPositionAsync` sets `maximumAge: Infinity` and would repeat the first position.
  getPosition() {
    return new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        (error) => reject(new Error(`Geolocation error ${error.code}: ${error.message}`)),
        { enableHighAccuracy: true, maximumAge: 60_000, timeout: 15_000 },
      );
    });
  },
};
