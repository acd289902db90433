import type { NotificationService } from './notifications';

/** The web client has no push. It learns of events through the socket while it is open. */
export function createDeviceNotifications(): NotificationService | null {
  return null;
}
