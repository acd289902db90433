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
  const previousRef = useRef<readonly Friendship[] | null>(null);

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
    // Until onboarding, a user who signed up with an invite has only a provisional username.
    const hasName = user.displayName !== user.username;
    showToast({
      variant: 'success',
      message: hasName ? `${getFirstName(user)} is now your friend` : 'You have a new friend',
      action: {
        label: 'Share places',
        onPress: () => navigation.navigate('SharePlaces', { friendId: user.id }),
      },
    });
  });

  useEffect(() => {
    // The first pull on a device brings old friendships, which are not announced.
    if (!hasCompletedPull) return;
    const relationship =
      previousRef.current && findNewRelationship(previousRef.current, friendships);
    previousRef.current = friendships;
    if (relationship) showNotice(relationship);
  }, [friendships, hasCompletedPull]);

  return null;
}
