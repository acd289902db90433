import type { Schemas } from '@/api/types';

import type { Unsubscribe } from './syncServices.types';

/** `undetermined` while the system still shows its prompt; `blocked` when only Settings helps. */
export type NotificationPermission = 'granted' | 'undetermined' | 'blocked';

export type PushToken = Schemas['PushTokenRequest'];

/** The device's push notifications. */
export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Rejects when the platform's push service is unreachable. */
  getToken(): Promise<PushToken>;
  subscribeToTokenRotation(listener: (token: PushToken) => void): Unsubscribe;
  /** Delivers each tapped notification's data once, including a tap that launched the app. */
  subscribeToTaps(listener: (data: unknown) => void): Unsubscribe;
  /** Removes the delivered notifications from the system's list. */
  dismissAllNotifications(): Promise<void>;
}
