import type { ReactElement } from 'react';

import { PlaceDirections } from '@/components/directions/PlaceDirections';
import { MissingPlaceState } from '@/components/places/MissingPlaceState';
import { Screen, ScrollScreen, SkeletonRows, StackHeader } from '@/components/ui';
import type { RootScreenProps } from '@/navigation/types';
import { useRequestedPlace } from '@/store';

export function DirectionsScreen({ route }: RootScreenProps<'Directions'>): ReactElement {
  const { place, status, retryLookup } = useRequestedPlace(route.params.placeId);
  const header = <StackHeader title="Directions" maxWidth="100%" />;

  if (place) {
    return (
      <Screen header={header}>
        <PlaceDirections place={place} />
      </Screen>
    );
  }

  return (
    <ScrollScreen header={header}>
      {status === 'error' || status === 'unavailable' ? (
        <MissingPlaceState status={status} onRetry={retryLookup} />
      ) : (
        <SkeletonRows label="Loading the place" rowCount={2} />
      )}
    </ScrollScreen>
  );
}
