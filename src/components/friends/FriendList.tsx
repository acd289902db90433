import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';

import { rowStyles, SectionedList, type ListContentProps } from '@/components/lists/SectionedList';
import { SectionTitle } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import { useSharingCounts } from '@/hooks/friends/useSharingCounts';

import { FriendCard } from './FriendCard';
import type { FriendRow } from './friendRows';
import { RequestCard } from './RequestCard';

function getFriendRowType(row: FriendRow): string {
  return row.type === 'user' && row.relationship?.status === 'friend' ? 'friend' : row.type;
}

interface FriendListProps extends ListContentProps {
  rows: readonly FriendRow[];
}

export function FriendList(listProps: FriendListProps): ReactNode {
  const { ownPlaceCount, receivedCounts, sharedCounts } = useSharingCounts();

  const renderRow = useCallback<ListRenderItem<FriendRow>>(
    ({ item: row }) => {
      if (row.type === 'heading') {
        const detail = formatCount(row.userCount, 'person', 'people');
        return <SectionTitle title={row.title} detail={detail} style={rowStyles.heading} />;
      }
      const { user, relationship } = row;
      return (
        <View style={rowStyles.card}>
          {relationship?.status === 'friend' ? (
            <FriendCard
              friend={user}
              receivedCount={receivedCounts.get(user.id) ?? 0}
              isSharingOffered={ownPlaceCount > 0 && !sharedCounts.has(user.id)}
            />
          ) : (
            <RequestCard user={user} request={relationship} />
          )}
        </View>
      );
    },
    [ownPlaceCount, receivedCounts, sharedCounts],
  );

  return <SectionedList {...listProps} getItemType={getFriendRowType} renderItem={renderRow} />;
}
