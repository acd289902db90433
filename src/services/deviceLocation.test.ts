import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { deviceLocation } from './deviceLocation';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  hasServicesEnabledAsync: async () => false,
  enableNetworkProviderAsync: jest.fn(async () => {
    throw new Error('The user declined the dialog');
  }),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 60, longitude: 25 } })),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('reading the position never opens the settings dialog', async () => {
  await deviceLocation.getPosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

test('a position from half a minute ago is not reused', async () => {
  jest
    .mocked(Location.getLastKnownPositionAsync)
    .mockImplementationOnce(async ({ maxAge }) =>
      maxAge >= 30_000 ? { coords: { latitude: 59, longitude: 24 } } : null,
    );

  expect(await deviceLocation.getPosition()).toEqual({ lat: 60, lng: 25 });
});

test('a permission request offers to enable location services', async () => {
  await deviceLocation.requestPermission();

  expect(Location.enableNetworkProviderAsync).toHaveBeenCalledTimes(1);
});

test('declining to enable location services keeps the permission', async () => {
  await expect(deviceLocation.requestPermission()).resolves.toBe('granted');
});
