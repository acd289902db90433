import type { ReactElement } from 'react';

import { PlaceDirections } from '@/components/directions/PlaceDirections';
import {
  EmptyState,
  ErrorState,
  Screen,
  ScrollScreen,
  SkeletonRows,
  StackHeader,
} from '@/components/ui';
import type { RootScreenProps } from '@/navigation/types';
import { useIsOnline, useRequestedPlace } from '@/store';

export function DirectionsScreen({
  navigation,
  route,
}: RootScreenProps<'Directions'>): ReactElement {
  const { place, status, retry } = useRequestedPlace(route.params.placeId);
  const isOnline = useIsOnline();
  const header = <StackHeader title="Directions" />;

  if (place) {
    return (
      <Screen header={header}>
        <PlaceDirections place={place} />
      </Screen>
    );
  }

  return (
    <ScrollScreen header={header}>
      {status === 'loading' && <SkeletonRows label="Loading the place" rowCount={2} />}
      {status === 'error' && (
        <ErrorState
          illustration={isOnline ? 'error' : 'offline'}
          title={isOnline ? undefined : 'Needs a connection'}
          message="This place isn’t on this device yet."
          onRetry={retry}
        />
      )}
      {status === 'unavailable' && (
        <EmptyState
          illustration="locked"
          title="No longer shared"
          message="This place was deleted, or its owner stopped sharing it."
          action={{
            label: 'Back to Places',
            onPress: () => navigation.popTo('Tabs', { screen: 'Places' }),
          }}
        />
      )}
    </ScrollScreen>
  );
}
