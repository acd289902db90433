import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Banner } from '@/components/ui';
import { FALLBACK_CATEGORY_ID } from '@/domain/categories';
import { findSavedPlace } from '@/domain/placeForm/suggestions';
import { getProviderRef, type PlaceFormValues } from '@/domain/placeForm/values';
import { usePlaces, useViewerId } from '@/store';

/** Offers the viewer's existing place when the form describes a venue that they already saved. */
export function SavedPlaceNotice({ onOpen }: { onOpen: (placeId: string) => void }): ReactNode {
  const places = usePlaces();
  const viewerId = useViewerId();
  const { control } = useFormContext<PlaceFormValues>();
  const [name, categoryId, position, providerRef, providerName] = useWatch({
    control,
    name: ['name', 'categoryId', 'position', 'providerRef', 'providerName'],
  });

  const savedPlace =
    position &&
    findSavedPlace(places, viewerId, {
      ...position,
      name,
      categoryId: categoryId ?? FALLBACK_CATEGORY_ID,
      providerRef: getProviderRef({ name, providerName, providerRef }),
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
