import * as Location from 'expo-location';
import { Platform } from 'react-native';

import {
  MAX_POSITION_AGE_MS,
  type LocationPermission,
  type LocationService,
} from '@/services/location';

const RECENT_POSITION = { maxAge: MAX_POSITION_AGE_MS, requiredAccuracy: 100 };
// Closing Android's settings dialog returns the app to the foreground, which reads the position
// again, so a read that may open the dialog would reopen it after every refusal.
const FRESH_POSITION = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

function parsePermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.granted) return 'granted';
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

/** iOS makes the same offer as part of its permission prompt. */
async function offerToEnableLocationServices(): Promise<void> {
  if (Platform.OS !== 'android' || (await Location.hasServicesEnabledAsync())) return;
  // After a refusal, `getPosition` reports the failure.
  await Promise.allSettled([Location.enableNetworkProviderAsync()]);
}

export const deviceLocation: LocationService = {
  async getPermission() {
    return parsePermission(await Location.getForegroundPermissionsAsync());
  },
  async requestPermission() {
    const permission = parsePermission(await Location.requestForegroundPermissionsAsync());
    if (permission === 'granted') await offerToEnableLocationServices();
    return permission;
  },
  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync(RECENT_POSITION)) ??
      (await Location.getCurrentPositionAsync(FRESH_POSITION));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
