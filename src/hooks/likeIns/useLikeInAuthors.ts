import type { Friend } from '@/api/types';
import { getFirstName, type LikeInSummary } from '@/domain/likeInSummary';
import type { Venue } from '@/domain/venues';
import { useFriendsById } from '@/store';

interface LikeInAuthors {
  /** The friends who like the venue: those in `preferredFriendIds`, then the newest. */
  friends: Friend[];
  summary: LikeInSummary;
}

export function useLikeInAuthors(
  venue: Venue,
  preferredFriendIds: readonly string[] = [],
): LikeInAuthors {
  const friendsById = useFriendsById();
  const getPriority = ({ id }: Friend) => Number(preferredFriendIds.includes(id));
  const friends = venue.friendLikeIns
    .flatMap(({ userId }) => friendsById.get(userId) ?? [])
    .sort((a, b) => getPriority(b) - getPriority(a));

  return {
    friends,
    summary: {
      friendNames: friends.map(getFirstName),
      isLikedByViewer: venue.isLikedByViewer,
      likeInCount: venue.likeInCount,
    },
  };
}
