import { useEffect, type ReactElement } from 'react';

import { PlaceDetail } from '@/components/placeDetail/PlaceDetail';
import { PlaceDetailSkeleton } from '@/components/placeDetail/PlaceDetailSkeleton';
import { MissingPlaceState } from '@/components/places/MissingPlaceState';
import { ScrollScreen, StackHeader } from '@/components/ui';
import { useVenue } from '@/hooks/venues/useVenues';
import type { RootScreenProps } from '@/navigation/types';
import { useRequestedPlace } from '@/store';

export function PlaceDetailScreen({
  navigation,
  route,
}: RootScreenProps<'PlaceDetail'>): ReactElement {
  const { placeId } = route.params;
  const { place, status, retryLookup } = useRequestedPlace(placeId);
  const venue = useVenue(placeId);
  const title = place?.name ?? 'Place';

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (status === 'error' || status === 'unavailable') {
    return (
      <ScrollScreen header={<StackHeader title={title} />}>
        <MissingPlaceState status={status} onRetry={retryLookup} />
      </ScrollScreen>
    );
  }
  if (!place || !venue) return <PlaceDetailSkeleton />;
  return <PlaceDetail key={placeId} venue={venue} place={place} />;
}
