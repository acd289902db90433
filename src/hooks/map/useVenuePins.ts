import { useMemo } from 'react';

import type { MapPin } from '@/components/map/mapTypes';
import { getCategory } from '@/domain/categories';
import { formatCount } from '@/domain/formatting';
import { getDisplayedPlace, type PlaceScope, type Venue } from '@/domain/venues';
import { useCategoriesById } from '@/store';

/** One pin for each venue, in the same order and with the venue's id. */
export function useVenuePins(venues: readonly Venue[], scope: PlaceScope): readonly MapPin[] {
  const categoriesById = useCategoriesById();

  return useMemo(
    () =>
      venues.map((venue): MapPin => {
        const place = getDisplayedPlace(venue, scope);
        const category = getCategory(categoriesById, place.categoryId);
        const isOwn = place === venue.ownPlace;
        const likeIns = formatCount(venue.likeInCount, 'like-in');
        return {
          id: venue.id,
          lat: place.lat,
          lng: place.lng,
          icon: category.icon,
          owner: isOwn ? 'viewer' : 'friend',
          likeInCount: venue.likeInCount,
          accessibilityLabel: `${place.name}, ${isOwn ? 'your' : 'a friend’s'} pin, ${likeIns}`,
        };
      }),
    [categoriesById, scope, venues],
  );
}
