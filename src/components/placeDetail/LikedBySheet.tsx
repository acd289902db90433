import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FriendRows } from '@/components/sharing/FriendRows';
import { Avatar, ListRow, Sheet } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import type { Venue } from '@/domain/venues';
import { useLikeInAuthors } from '@/hooks/likeIns/useLikeInAuthors';
import { useMe } from '@/store';

interface LikedBySheetProps {
  venue: Venue;
  isOpen: boolean;
  onClose: () => void;
}

/** Everyone who likes the venue: the viewer and friends by name, and the rest as a count. */
export function LikedBySheet({ venue, isOpen, onClose }: LikedBySheetProps): ReactNode {
  const navigation = useNavigation();
  const me = useMe();
  const { friends } = useLikeInAuthors(venue);
  const namedCount = friends.length + Number(venue.isLikedByViewer);
  const unnamedCount = venue.likeInCount - namedCount;

  function openProfile(userId: string): void {
    onClose();
    navigation.navigate('FriendProfile', { userId });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={formatCount(venue.likeInCount, 'like-in')}
      icon="heart"
      iconColor="likeIn"
    >
      <View>
        {venue.isLikedByViewer && <ListRow title="You" leading={<Avatar user={me} size={38} />} />}
        <FriendRows
          friends={friends}
          getActionProps={({ id }) => ({ onPress: () => openProfile(id) })}
        />
        {unnamedCount > 0 && (
          <ListRow
            icon="account-multiple-outline"
            title={
              namedCount > 0
                ? formatCount(unnamedCount, 'other person', 'other people')
                : formatCount(unnamedCount, 'person', 'people')
            }
            subtitle="Only your friends who can see this place are named."
          />
        )}
      </View>
    </Sheet>
  );
}
