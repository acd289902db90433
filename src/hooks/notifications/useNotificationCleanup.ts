import { useEffect } from 'react';

import { useServices } from '@/services/ServicesProvider';
import { useSession } from '@/store';

/** Dismisses the delivered notifications once a session has ended, since they quote friends. */
export function useNotificationCleanup(): void {
  const { notifications } = useServices();
  const isSignedOut = useSession().status === 'signedOut';

  useEffect(() => {
    if (isSignedOut) void Promise.allSettled([notifications?.dismissAllNotifications()]);
  }, [isSignedOut, notifications]);
}
