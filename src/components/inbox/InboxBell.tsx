import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui';
import { useUnreadCount } from '@/store';

export function InboxBell({ variant = 'header' }: { variant?: 'header' | 'raised' }): ReactNode {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      variant={variant}
      icon="bell-outline"
      label={unreadCount === 0 ? 'Inbox' : `Inbox, ${unreadCount} unread`}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
