import { useMemo } from 'react';

import type { Place } from '@/api/types';
import type { MapPin } from '@/components/map/mapTypes';
import { useCategory } from '@/hooks/places/useCategory';
import { useViewerId } from '@/store';

/** The pins of a map that shows only `place`, without a like-in count. */
export function usePlacePins(place: Place): readonly MapPin[] {
  const { id, name, lat, lng } = place;
  const { icon } = useCategory(place.categoryId);
  const owner = place.ownerId === useViewerId() ? 'viewer' : 'friend';

  return useMemo(
    () => [{ id, lat, lng, icon, owner, likeInCount: 0, accessibilityLabel: `Pin of ${name}` }],
    [icon, id, lat, lng, name, owner],
  );
}
