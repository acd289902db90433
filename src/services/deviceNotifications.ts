import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { hasInAppNotice } from '@/domain/pushData';

import type { NotificationPermission, NotificationService, PushToken } from './notifications';

/** Must equal `defaultChannel` of the expo-notifications plugin in app.config.ts. */
const ANDROID_CHANNEL_ID = 'default';

/** Android 13 shows no permission prompt until a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Friends and recommendations',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'blocked';
}

function convertToken({ data }: Notifications.DevicePushToken): PushToken {
  return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}

/** Also sets how notifications appear while the app is open. Returns null on the web. */
export function createDeviceNotifications(): NotificationService | null {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isShown = !hasInAppNotice(request.content.data);
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createAndroidChannel();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },

    async getToken() {
      await createAndroidChannel();
      return convertToken(await Notifications.getDevicePushTokenAsync());
    },

    subscribeToTokenRotation(listener) {
      const subscription = Notifications.addPushTokenListener((token) =>
        listener(convertToken(token)),
      );
      return () => subscription.remove();
    },

    subscribeToTaps(listener) {
      function deliverResponse({ notification }: Notifications.NotificationResponse): void {
        // Otherwise the next subscription, as after a sign-in, would deliver the same tap again.
        Notifications.clearLastNotificationResponse();
        listener(notification.request.content.data);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) deliverResponse(launchResponse);
      return () => subscription.remove();
    },
    dismissAllNotifications: Notifications.dismissAllNotificationsAsync,
  };
}
