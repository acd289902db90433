import type { ReactElement } from 'react';

import { DirectionsSkeleton } from '@/components/directions/DirectionsSkeleton';
import { PlaceDirections } from '@/components/directions/PlaceDirections';
import { MissingPlaceState } from '@/components/places/MissingPlaceState';
import { Screen, ScrollScreen, StackHeader } from '@/components/ui';
import type { RootScreenProps } from '@/navigation/types';
import { useRequestedPlace } from '@/store';

export function DirectionsScreen({ route }: RootScreenProps<'Directions'>): ReactElement {
  const { place, status, retryLookup } = useRequestedPlace(route.params.placeId);
  const header = <StackHeader title="Directions" maxWidth="100%" />;

  if (status === 'error' || status === 'unavailable') {
    return (
      <ScrollScreen header={header}>
        <MissingPlaceState status={status} onRetry={retryLookup} />
      </ScrollScreen>
    );
  }

  return (
    <Screen header={header}>
      {place ? <PlaceDirections place={place} /> : <DirectionsSkeleton />}
    </Screen>
  );
}
