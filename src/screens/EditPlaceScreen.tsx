import { type ReactElement, useState } from 'react';

import { EditPlaceForm } from '@/components/placeForm/EditPlaceForm';
import { PlaceFormSkeleton } from '@/components/placeForm/PlaceFormSkeleton';
import { MissingPlaceState } from '@/components/places/MissingPlaceState';
import { EmptyState, ScrollScreen, StackHeader } from '@/components/ui';
import type { RootScreenProps } from '@/navigation/types';
import { useRequestedPlace, useViewerId } from '@/store';

export function EditPlaceScreen({ navigation, route }: RootScreenProps<'EditPlace'>): ReactElement {
  const { placeId } = route.params;
  const { place, status, retryLookup } = useRequestedPlace(placeId);
  const viewerId = useViewerId();
  // Kept, so that the form and its input outlive the place's deletion on another device.
  const [initialPlace, setInitialPlace] = useState(place);
  if (place && place.id !== initialPlace?.id) setInitialPlace(place);

  if (initialPlace?.id === placeId && initialPlace.ownerId === viewerId) {
    return <EditPlaceForm key={placeId} initialPlace={initialPlace} />;
  }

  return (
    <ScrollScreen header={<StackHeader title="Edit place" />}>
      {status === 'loading' && <PlaceFormSkeleton />}
      {(status === 'error' || status === 'unavailable') && (
        <MissingPlaceState status={status} onRetry={retryLookup} />
      )}
      {status === 'available' && (
        <EmptyState
          illustration="locked"
          title="This is a friend’s place"
          message="Only they can edit it. Save a copy to make your own."
          action={{
            label: 'Open the place',
            onPress: () => navigation.popTo('PlaceDetail', { placeId }),
          }}
        />
      )}
    </ScrollScreen>
  );
}
