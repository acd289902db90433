import type {
  NotificationPermission,
  NotificationService,
  PushToken,
} from '@/services/notifications';

interface FakeNotificationsOptions {
  permission?: NotificationPermission;
  /** What the user answers to the system prompt. */
  promptResult?: NotificationPermission;
  /** The data of the notification whose tap launched the app. */
  launchData?: unknown;
}

export function createFakeNotifications({
  permission = 'blocked',
  promptResult = 'granted',
  launchData,
}: FakeNotificationsOptions = {}) {
  const tokenListeners = new Set<(token: PushToken) => void>();
  const tapListeners = new Set<(data: unknown) => void>();
  const undeliveredTaps: unknown[] = launchData === undefined ? [] : [launchData];
  const device = { permission, token: 'first-token', promptCount: 0, dismissCount: 0 };

  const service: NotificationService = {
    getPermission: async () => device.permission,
    async requestPermission() {
      device.promptCount += 1;
      device.permission = promptResult;
      return promptResult;
    },
    getToken: async () => ({ token: device.token, platform: 'ios' }),
    async dismissAllNotifications() {
      device.dismissCount += 1;
    },
    subscribeToTokenRotation(listener) {
      tokenListeners.add(listener);
      return () => void tokenListeners.delete(listener);
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      for (const data of undeliveredTaps.splice(0)) listener(data);
      return () => void tapListeners.delete(listener);
    },
  };

  return {
    ...service,
    device,
    rotateToken(token: string) {
      device.token = token;
      for (const listener of tokenListeners) listener({ token, platform: 'ios' });
    },
    tapNotification(data: unknown) {
      if (tapListeners.size === 0) undeliveredTaps.push(data);
      for (const listener of tapListeners) listener(data);
    },
  };
}
