import { formatFirstNames } from '@/domain/userNames';
import type { Venue } from '@/domain/venues';
import { useFriendsById } from '@/store';

const DEFAULT_HINT = 'Friends who can see this place can read it.';

/**
 * Says who can read a like-in's note. It is saved on every place of `venue`, so friends who saved
 * the venue can read it even when the viewer's own place is private.
 */
export function useNoteHint(venue: Venue | undefined): string {
  const friendsById = useFriendsById();
  const owners = venue?.places.flatMap(({ ownerId }) => friendsById.get(ownerId) ?? []) ?? [];
  if (!venue?.ownPlace || owners.length === 0) return DEFAULT_HINT;
  return `${DEFAULT_HINT} That includes ${formatFirstNames(owners)}, who also saved it.`;
}
