import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { Friendship } from '@/api/types';
import { showToast } from '@/components/ui';
import { findNewRelationship, type Relationship } from '@/domain/relationships';
import { getFirstName } from '@/domain/userNames';
import { useFriendships, useHasCompletedPull } from '@/store';

/** Announces each new request, and offers "Share places" when a friendship starts. */
export function FriendshipNotices(): null {
  const navigation = useNavigation();
  const friendships = useFriendships();
  const hasCompletedPull = useHasCompletedPull();
  const previousFriendshipsRef = useRef<readonly Friendship[] | null>(null);

  const showNotice = useEffectEvent(({ status, user }: Relationship) => {
    if (status === 'incoming') {
      showToast({
        icon: 'account-plus',
        message: `${user.displayName} wants to be your friend`,
        action: {
          label: 'View',
          onPress: () => navigation.navigate('Tabs', { screen: 'Friends' }, { pop: true }),
        },
      });
      return;
    }
    showToast({
      variant: 'success',
      message: `${getFirstName(user)} is now your friend`,
      action: {
        label: 'Share places',
        onPress: () => navigation.navigate('SharePlaces', { friendId: user.id }),
      },
    });
  });

  useEffect(() => {
    // The first pull on a device returns existing friendships, which are not announced.
    if (!hasCompletedPull) return;
    const relationship =
      previousFriendshipsRef.current &&
      findNewRelationship(previousFriendshipsRef.current, friendships);
    previousFriendshipsRef.current = friendships;
    if (relationship) showNotice(relationship);
  }, [friendships, hasCompletedPull]);

  return null;
}
