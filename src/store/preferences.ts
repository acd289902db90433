import { parseJson } from '@/domain/json';
import type { CityOption } from '@/domain/cityOptions';
import type { KeyValueStorage } from '@/services/syncServices.types';
import { getUserPrefix, NamespacedStorage } from '@/sync/NamespacedStorage';

/** Shared by everyone who uses the device, and kept at sign-out. */
interface DevicePreferences {
  theme: 'system' | 'light' | 'dark';
  pendingInviteCode: string | null;
  hasAskedNotificationPermission: boolean;
}

/** Stored for each user, and deleted at sign-out. */
interface UserPreferences {
  nearbyRadiusMeters: number;
  lastMapArea: { lat: number; lng: number; latDelta: number; lngDelta: number } | null;
  /** The last city that the user chose. It replaces their position while there is none. */
  lastCity: CityOption | null;
  onboardingStep: 'location' | 'done' | null;
  /** The name from Apple or Google, which onboarding offers. */
  suggestedDisplayName: string | null;
  shouldReviewFriends: boolean;
  /** Feedback that an expired session could not send. The form offers it after the next sign-in. */
  unsentFeedback: string;
}

export type Preferences = DevicePreferences & UserPreferences;

export const DEFAULT_DEVICE_PREFERENCES: DevicePreferences = {
  theme: 'system',
  pendingInviteCode: null,
  hasAskedNotificationPermission: false,
};

export const DEFAULT_USER_PREFERENCES: UserPreferences = {
  nearbyRadiusMeters: 1000,
  lastMapArea: null,
  lastCity: null,
  onboardingStep: null,
  suggestedDisplayName: null,
  shouldReviewFriends: false,
  unsentFeedback: '',
};

/** Opens the preferences of `userId`, or those of the device for null. */
function openPreferences(storage: KeyValueStorage, userId: string | null): NamespacedStorage {
  const ownerPrefix = userId === null ? 'pinfolk:device:' : getUserPrefix(userId);
  return new NamespacedStorage(storage, `${ownerPrefix}preferences.v1:`);
}

/** Returns the stored preferences of `userId`, or those of the device for null. */
export async function readPreferences(
  storage: KeyValueStorage,
  userId: string | null,
): Promise<Partial<Preferences>> {
  const pairs = [...(await openPreferences(storage, userId).readAllValues())];
  return Object.fromEntries(
    pairs.map(([key, json]) => [key, parseJson(json)]).filter(([, value]) => value !== undefined),
  );
}

/** Stores nothing for a user preference when `userId` is null. */
export async function writePreference<Key extends keyof Preferences>(
  storage: KeyValueStorage,
  userId: string | null,
  key: Key,
  value: Preferences[Key],
): Promise<void> {
  const isDevicePreference = key in DEFAULT_DEVICE_PREFERENCES;
  if (!isDevicePreference && userId === null) return;
  const preferences = openPreferences(storage, isDevicePreference ? null : userId);
  await preferences.writeValues([[key, JSON.stringify(value)]]);
}
