import type { Friend, Place } from '@/api/types';
import type { IconName } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import { getFirstName } from '@/domain/userNames';
import type { Venue } from '@/domain/venues';
import { useFriendsById } from '@/store';

export interface SharingSummary {
  text: string;
  /** Null when the avatars of `friends` accompany the text. */
  icon: IconName | null;
  /** The friends who shared the venue, starting with the owner of the displayed place. */
  friends: Friend[];
}

/** Who can see the viewer's own `place`, or who shared a friend's. */
export function useSharingSummary(venue: Venue, place: Place): SharingSummary {
  const friendsById = useFriendsById();

  if (place === venue.ownPlace) {
    const shareCount = place.sharedWith.length;
    if (shareCount === 0) return { text: 'Private', icon: 'lock-outline', friends: [] };
    const text = `Shared with ${formatCount(shareCount, 'friend')}`;
    return { text, icon: 'account-multiple-outline', friends: [] };
  }

  const friends = [place, ...venue.places.filter((other) => other !== place)].flatMap(
    ({ ownerId }) => friendsById.get(ownerId) ?? [],
  );
  const [firstFriend, ...otherFriends] = friends;
  if (!firstFriend) return { text: 'Shared by a friend', icon: 'account-outline', friends };
  const suffix = otherFriends.length > 0 ? ` + ${otherFriends.length}` : '';
  return { text: `Shared by ${getFirstName(firstFriend)}${suffix}`, icon: null, friends };
}
