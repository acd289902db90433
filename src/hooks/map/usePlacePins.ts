import { useMemo } from 'react';

import type { Place } from '@/api/types';
import { DEFAULT_PIN_ICON, type MapPin } from '@/components/map/mapTypes';
import { useCategoriesById, useViewerId } from '@/store';

/** The pins of a map that shows only `place`, without a like-in count. */
export function usePlacePins(place: Place): readonly MapPin[] {
  const { id, name, lat, lng } = place;
  const icon = useCategoriesById().get(place.categoryId)?.icon ?? DEFAULT_PIN_ICON;
  const owner = place.ownerId === useViewerId() ? 'viewer' : 'friend';

  return useMemo(
    () => [{ id, lat, lng, icon, owner, likeInCount: 0, accessibilityLabel: `Pin of ${name}` }],
    [icon, id, lat, lng, name, owner],
  );
}
