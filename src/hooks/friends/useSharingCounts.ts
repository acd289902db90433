import { useMemo } from 'react';

import { countSharedPlaces, type SharingCounts } from '@/domain/sharingCounts';
import { usePlaces, useViewerId } from '@/store';

export function useSharingCounts(): SharingCounts {
  const places = usePlaces();
  const viewerId = useViewerId();
  return useMemo(() => countSharedPlaces(places, viewerId), [places, viewerId]);
}
