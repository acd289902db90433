import type { Category, Place } from '@/api/types';
import type { PlaceFields } from '@/sync/operations';

import { FALLBACK_CATEGORY_ID } from './categories';

type PlaceCopyFields = Omit<PlaceFields, 'notes'>;

/** The fields that "Save copy" takes from a friend's place: no notes, photos or shares. */
export function getPlaceCopyFields(place: Place, categories: readonly Category[]): PlaceCopyFields {
  const isBuiltIn = categories.some(
    ({ id, ownerId }) => id === place.categoryId && ownerId === null,
  );
  return {
    name: place.name,
    categoryId: isBuiltIn ? place.categoryId : FALLBACK_CATEGORY_ID,
    address: place.address,
    city: place.city,
    countryCode: place.countryCode,
    lat: place.lat,
    lng: place.lng,
    phone: place.phone,
    website: place.website,
    tags: [...place.tags],
    providerRef: place.providerRef,
  };
}
