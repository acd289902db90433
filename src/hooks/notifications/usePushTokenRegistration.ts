import { useEffect } from 'react';

import { unwrapResponse } from '@/api/client';
import type { PushToken } from '@/services/notifications';
import { useServices } from '@/services/ServicesProvider';
import { useApi, useIsOnline } from '@/store';

import { useNotificationPermission } from './useNotificationPermission';

/** Keeps the device's push token registered for the current session, which it ends with. */
export function usePushTokenRegistration(): void {
  const { notifications, subscribeToForeground } = useServices();
  const { permission } = useNotificationPermission();
  const api = useApi();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!notifications || permission !== 'granted' || !isOnline) return;
    let sentToken: string | null = null;

    async function registerToken(pushToken: PushToken): Promise<void> {
      // Reading the token also reports it as a rotation.
      if (pushToken.token === sentToken) return;
      sentToken = pushToken.token;
      await unwrapResponse(api.PUT('/me/push-token', { body: pushToken }));
    }
    // The next reconnection or return to the foreground repeats a failed registration.
    const resetSentToken = (): void => {
      sentToken = null;
    };
    const registerCurrentToken = (): void =>
      void notifications.getToken().then(registerToken).catch(resetSentToken);

    const subscriptions = [
      notifications.subscribeToTokenRotation(
        (pushToken) => void registerToken(pushToken).catch(resetSentToken),
      ),
      subscribeToForeground(registerCurrentToken),
    ];
    registerCurrentToken();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [notifications, subscribeToForeground, permission, api, isOnline]);
}
