import type { ReactNode } from 'react';

import { FriendPlaceList } from '@/components/friends/FriendPlaceList';
import { FriendProfileHeader } from '@/components/friends/FriendProfileHeader';
import { MissingFriendState } from '@/components/friends/MissingFriendState';
import { Screen, StackHeader, useConfirm } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import { getFirstName } from '@/domain/userNames';
import { useChangeFriendship } from '@/hooks/friends/useChangeFriendship';
import { useFriendship } from '@/hooks/friends/useFriendship';
import { useSharingCounts } from '@/hooks/friends/useSharingCounts';
import type { RootScreenProps } from '@/navigation/types';

function describeRemoval(name: string, receivedCount = 0, sharedCount = 0): string {
  const sentences = [
    receivedCount > 0 &&
      `You’ll lose ${formatCount(receivedCount, 'place')} that ${name} shares with you.`,
    sharedCount > 0 && `${name} will lose ${formatCount(sharedCount, 'place')} that you share.`,
    'Neither of you will see the other’s notes or phone number. Copies you’ve saved stay.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function FriendProfileScreen({
  navigation,
  route,
}: RootScreenProps<'FriendProfile'>): ReactNode {
  const friendship = useFriendship(route.params.userId);
  const { receivedCounts, sharedCounts } = useSharingCounts();
  const changeFriendship = useChangeFriendship();
  const confirm = useConfirm();

  if (!friendship) return <MissingFriendState title="Friend" />;
  const { friend, friendshipId } = friendship;
  const name = getFirstName(friend);

  async function removeFriend(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${name}?`,
      message: describeRemoval(name, receivedCounts.get(friend.id), sharedCounts.get(friend.id)),
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    changeFriendship({ type: 'remove', user: friend, friendshipId });
    navigation.goBack();
  }

  return (
    <Screen header={<StackHeader title={name} />}>
      <FriendPlaceList
        friend={friend}
        header={
          <FriendProfileHeader
            friend={friend}
            onSharePlaces={() => navigation.navigate('SharePlaces', { friendId: friend.id })}
            onRemove={removeFriend}
          />
        }
      />
    </Screen>
  );
}
