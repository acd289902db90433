import { selectFeaturedLikeIn } from '@/domain/featuredLikeIn';
import type { QueryTerms } from '@/domain/search';
import { getFirstName } from '@/domain/userNames';
import type { Venue } from '@/domain/venues';
import { useFriendsById } from '@/store';

interface FeaturedNote {
  text: string;
  authorName: string;
}

/** The one note that a card quotes; see `selectFeaturedLikeIn`. */
export function useFeaturedNote(
  venue: Venue,
  terms?: QueryTerms,
  preferredFriendIds?: readonly string[],
): FeaturedNote | null {
  const friendsById = useFriendsById();
  const likeIn = selectFeaturedLikeIn(venue, terms, preferredFriendIds);
  if (!likeIn?.note) return null;
  if (likeIn === venue.viewerLikeIn) return { text: likeIn.note, authorName: 'You' };
  const author = friendsById.get(likeIn.userId);
  return author ? { text: likeIn.note, authorName: getFirstName(author) } : null;
}
