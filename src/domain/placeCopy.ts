import type { Category, Place } from '@/api/types';

export type PlaceCopyFields = Pick<
  Place,
  | 'name'
  | 'categoryId'
  | 'address'
  | 'city'
  | 'countryCode'
  | 'lat'
  | 'lng'
  | 'phone'
  | 'website'
  | 'tags'
  | 'providerRef'
>;

const FALLBACK_CATEGORY_ID = 'other';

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
