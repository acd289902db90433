import type { Friend, LikeIn } from '@/api/types';
import type { LikeInSummary } from '@/domain/likeInSummary';
import { getFirstName } from '@/domain/userNames';
import type { Venue } from '@/domain/venues';
import { useFriendsById } from '@/store';

interface LikeInAuthors {
  /** Those in `preferredFriendIds` first, then those with a note, then the newest. */
  friends: Friend[];
  summary: LikeInSummary;
}

export function useLikeInAuthors(
  venue: Venue,
  preferredFriendIds: readonly string[] = [],
): LikeInAuthors {
  const friendsById = useFriendsById();
  const getPriority = ({ userId, note }: LikeIn) =>
    2 * Number(preferredFriendIds.includes(userId)) + Number(Boolean(note));
  const friends = [...venue.friendLikeIns]
    .sort((a, b) => getPriority(b) - getPriority(a))
    .flatMap(({ userId }) => friendsById.get(userId) ?? []);

  return {
    friends,
    summary: {
      friendNames: friends.map(getFirstName),
      isLikedByViewer: venue.isLikedByViewer,
      likeInCount: venue.likeInCount,
    },
  };
}
