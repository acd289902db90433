import type { ReactNode } from 'react';

import { OPEN_SETTINGS_ACTION } from '@/components/links/systemSettings';
import { Banner } from '@/components/ui';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';

/** Says why this device gets no notifications, and how to change that. */
export function NotificationPermissionBanner(): ReactNode {
  const { permission, requestPermission } = useNotificationPermission();
  switch (permission) {
    case 'unsupported':
      return (
        <Banner
          icon="cellphone"
          message="These choices apply to the Pinfolk app on your phone. The website sends no notifications."
        />
      );
    case 'undetermined':
      return (
        <Banner
          icon="bell-off-outline"
          title="Notifications are off"
          message="Turn them on to hear from your friends on this phone."
          action={{ label: 'Turn on', onPress: requestPermission }}
        />
      );
    case 'blocked':
      return (
        <Banner
          variant="warning"
          icon="bell-off-outline"
          title="Notifications are blocked"
          message="Allow notifications for Pinfolk in Settings."
          action={OPEN_SETTINGS_ACTION}
        />
      );
    default:
      return null;
  }
}
