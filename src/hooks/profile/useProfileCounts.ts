import { useMemo } from 'react';

import { groupByCity } from '@/domain/cities';
import { useVenues } from '@/hooks/venues/useVenues';
import { useFriends } from '@/store';

type ProfileCounts = Record<'placeCount' | 'cityCount' | 'likeInCount' | 'friendCount', number>;

/** Places and cities are the viewer's own. A like-in counts once for each venue. */
export function useProfileCounts(): ProfileCounts {
  const venues = useVenues();
  const friendCount = useFriends().length;

  return useMemo(() => {
    const ownPlaces = venues.flatMap(({ ownPlace }) => ownPlace ?? []);
    const cities = groupByCity(ownPlaces, (place) => place).filter(({ name }) => name !== null);
    return {
      placeCount: ownPlaces.length,
      cityCount: cities.length,
      likeInCount: venues.filter((venue) => venue.isLikedByViewer).length,
      friendCount,
    };
  }, [venues, friendCount]);
}
