import { Platform } from 'react-native';

import type { NotificationPermission, NotificationService } from '@/services/notifications';

/** Expo Go has no remote push. The server's fake sender lists its pushes at `GET /dev/pushes`. */
export function createDemoNotifications(): NotificationService | null {
  const platform = Platform.OS;
  if (platform !== 'ios' && platform !== 'android') return null;

  let permission: NotificationPermission = 'undetermined';
  return {
    getPermission: async () => permission,
    async requestPermission() {
      permission = 'granted';
      return permission;
    },
    getToken: async () => ({ token: `demo-${platform}-token`, platform }),
    subscribeToTokenRotation: () => () => {},
    subscribeToTaps: () => () => {},
    dismissAllNotifications: async () => {},
  };
}
