import { groupByCity } from '@/domain/cities';
import type { VenueEntry } from '@/domain/venueGroups';
import { getDisplayedPlace, type Venue } from '@/domain/venues';

export type FriendPlaceRow =
  | { type: 'heading'; key: string; title: string; placeCount: number }
  | ({ type: 'place'; key: string } & VenueEntry);

function buildSection(key: string, title: string, entries: VenueEntry[]): FriendPlaceRow[] {
  if (entries.length === 0) return [];
  return [
    { type: 'heading', key, title, placeCount: entries.length },
    ...entries.map((entry): FriendPlaceRow => ({ type: 'place', key: entry.place.id, ...entry })),
  ];
}

/** The friend's shared places by city, then the other venues that the friend has liked in. */
export function buildFriendPlaceRows(venues: readonly Venue[], friendId: string): FriendPlaceRow[] {
  const sharedEntries: VenueEntry[] = [];
  const likedEntries: VenueEntry[] = [];
  for (const venue of venues) {
    const place = venue.places.find(({ ownerId }) => ownerId === friendId);
    if (place) sharedEntries.push({ venue, place });
    else if (venue.friendLikeIns.some(({ userId }) => userId === friendId)) {
      likedEntries.push({ venue, place: getDisplayedPlace(venue, 'all') });
    }
  }
  return [
    ...groupByCity(sharedEntries, ({ place }) => place).flatMap(({ key, title, items }) =>
      buildSection(key, title, items),
    ),
    ...buildSection('liked', sharedEntries.length > 0 ? 'Also likes' : 'Likes', likedEntries),
  ];
}
