import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifications } from './deviceNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const library = jest.mocked(Notifications);
const service = createDeviceNotifications();
const [[handler]] = library.setNotificationHandler.mock.calls;

function buildNotification(data) {
  return { request: { content: { data } } };
}

test.each([
  [{ type: 'recommendation', placeId: 'place', recommendationId: 'recommendation' }, false],
  [{ type: 'friend_request', friendshipId: 'friendship' }, false],
  [{ type: 'like_in', placeId: 'place' }, true],
  [undefined, true],
])('while the app is open, the banner for %j is %s', async (data, shouldShowBanner) => {
  expect(await handler.handleNotification(buildNotification(data))).toMatchObject({
    shouldShowBanner,
  });
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('reads the permission %j as %s', async (status, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValue(status);
  expect(await service.getPermission()).toBe(expectedPermission);
});

test('creates the Android channel before asking for permission', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await service.requestPermission();
  platform.restore();
  expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    library.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('delivers the tap that launched the app once', () => {
  library.getLastNotificationResponse.mockReturnValue({ notification: buildNotification('data') });
  library.clearLastNotificationResponse.mockImplementation(() => {
    library.getLastNotificationResponse.mockReturnValue(null);
  });
  const listener = jest.fn();
  service.subscribeToTaps(listener);
  service.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([['data']]);
});
