import * as Location from 'expo-location';

import {
  MAX_POSITION_AGE_MS,
  type LocationPermission,
  type LocationService,
} from '@/services/location';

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
        { enableHighAccuracy: true, maximumAge: MAX_POSITION_AGE_MS, timeout: 15_000 },
      );
    });
  },
};
