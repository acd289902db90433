import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { PublicUser } from '@/api/types';
import { Button, Card, Icon } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import { getFirstName, isOnboarding } from '@/domain/userNames';
import { spacing } from '@/theme';

import { UserSummary } from './UserSummary';

interface FriendCardProps {
  friend: PublicUser;
  /** The number of the friend's places that the viewer can read. */
  receivedCount: number;
  /** Adds "Share places", for a friend who can read none of the viewer's places yet. */
  isSharingOffered: boolean;
}

export const FriendCard = memo(function FriendCard({
  friend,
  receivedCount,
  isSharingOffered,
}: FriendCardProps) {
  const navigation = useNavigation();
  const detail =
    receivedCount > 0 ? `${formatCount(receivedCount, 'place')} shared with you` : undefined;
  const hasName = !isOnboarding(friend);
  const displayName = hasName ? friend.displayName : 'New friend';
  const subtitle = hasName ? `@${friend.username}` : 'Just joined';

  return (
    <Card
      label={[displayName, subtitle, detail].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('FriendProfile', { userId: friend.id })}
      contentStyle={styles.content}
      accessory={
        isSharingOffered &&
        hasName && (
          <Button
            variant="tonal"
            size="small"
            icon="share-variant"
            label={`Share places with ${getFirstName(friend)}`}
            onPress={() => navigation.navigate('SharePlaces', { friendId: friend.id })}
            style={styles.shareButton}
          />
        )
      }
    >
      <UserSummary user={{ ...friend, displayName }} subtitle={subtitle} detail={detail} />
      <Icon name="chevron-right" />
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  shareButton: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
