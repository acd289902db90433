import type { ReactNode } from 'react';

import type { Friend } from '@/api/types';
import { PagedRows } from '@/components/lists/PagedRows';
import { Avatar, ListRow, type ListRowProps } from '@/components/ui';

interface FriendRowsProps {
  friends: readonly Friend[];
  /** The action of a friend's row: a press handler or a trailing control. */
  getActionProps: (friend: Friend) => Pick<ListRowProps, 'onPress' | 'trailing'>;
}

export function FriendRows({ friends, getActionProps }: FriendRowsProps): ReactNode {
  return (
    <PagedRows
      items={friends}
      moreLabel="Show more friends"
      renderItem={(friend) => (
        <ListRow
          key={friend.id}
          title={friend.displayName}
          subtitle={`@${friend.username}`}
          leading={<Avatar user={friend} size={38} />}
          {...getActionProps(friend)}
        />
      )}
    />
  );
}
