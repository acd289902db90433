import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/ui';
import { findSavedPlace } from '@/domain/placeForm/suggestions';
import { DEFAULT_CATEGORY_ID, type PlaceFormValues } from '@/domain/placeForm/values';
import { usePlaces, useViewerId } from '@/store';

/** Offers the viewer's existing place when the form describes a venue that they already saved. */
export function SavedPlaceNotice({ onOpen }: { onOpen: (placeId: string) => void }): ReactNode {
  const places = usePlaces();
  const viewerId = useViewerId();
  const [name, categoryId, position, providerRef] = useWatch<
    PlaceFormValues,
    ['name', 'categoryId', 'position', 'providerRef']
  >({ name: ['name', 'categoryId', 'position', 'providerRef'] });

  const savedPlace =
    position &&
    findSavedPlace(places, viewerId, {
      ...position,
      name,
      categoryId: categoryId ?? DEFAULT_CATEGORY_ID,
      providerRef,
    });
  if (!savedPlace) return null;

  return (
    <Banner
      icon="bookmark-check-outline"
      message={`${savedPlace.name} is already in your places.`}
      action={{ label: 'Open it', onPress: () => onOpen(savedPlace.id) }}
    />
  );
}
