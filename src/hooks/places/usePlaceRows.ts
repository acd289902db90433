import { useMemo } from 'react';

import { getCategory } from '@/domain/categories';
import { groupVenues, type GroupingMode, type VenueEntry } from '@/domain/venueGroups';
import { getDisplayedPlace, type PlaceScope, type Venue } from '@/domain/venues';
import { useCategoriesById, useFriendsById } from '@/store';

export type PlaceRow =
  | { type: 'heading'; key: string; title: string; placeCount: number }
  | ({ type: 'card'; key: string } & VenueEntry);

const SCOPE_TITLES: Record<PlaceScope, string> = {
  mine: 'Your places',
  friends: 'From friends',
  all: 'Most liked',
};

/** Flattens ranked `venues` into list rows: a heading, then its cards, for each group. */
export function usePlaceRows(
  venues: readonly Venue[],
  scope: PlaceScope,
  groupingMode: GroupingMode | null,
): readonly PlaceRow[] {
  const categoriesById = useCategoriesById();
  const friendsById = useFriendsById();

  return useMemo(() => {
    if (venues.length === 0) return [];
    const groups = groupingMode
      ? groupVenues(venues, {
          mode: groupingMode,
          scope,
          getCategoryName: (categoryId) => getCategory(categoriesById, categoryId).name,
          getFriendName: (userId) => friendsById.get(userId)?.displayName ?? 'A friend',
        })
      : [
          {
            key: scope,
            title: SCOPE_TITLES[scope],
            entries: venues.map((venue) => ({ venue, place: getDisplayedPlace(venue, scope) })),
          },
        ];

    const rows: PlaceRow[] = [];
    for (const { key, title, entries } of groups) {
      rows.push({ type: 'heading', key: `heading/${key}`, title, placeCount: entries.length });
      for (const { venue, place } of entries) {
        rows.push({ type: 'card', key: place.id, venue, place });
      }
    }
    return rows;
  }, [venues, scope, groupingMode, categoriesById, friendsById]);
}
