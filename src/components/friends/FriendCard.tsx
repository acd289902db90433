import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { PublicUser } from '@/api/types';
import { Button, Card, Icon, ListRow } from '@/components/ui';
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
  const openProfile = () => navigation.navigate('FriendProfile', { userId: friend.id });

  if (isOnboarding(friend)) {
    return (
      <Card contentStyle={styles.onboardingContent}>
        <ListRow
          icon="account-clock-outline"
          title="New friend"
          subtitle="Setting up their profile"
          onPress={openProfile}
        />
      </Card>
    );
  }
  return (
    <Card
      label={[friend.displayName, `@${friend.username}`, detail].filter(Boolean).join(', ')}
      onPress={openProfile}
      contentStyle={styles.content}
      accessory={
        isSharingOffered && (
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
      <UserSummary user={friend} detail={detail} />
      <Icon name="chevron-right" />
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  onboardingContent: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  shareButton: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
