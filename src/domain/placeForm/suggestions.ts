import type { Place } from '@/api/types';
import { isWithinDistance } from '@/domain/distance';
import { compareStrings } from '@/domain/text';
import { getNameKeys, VENUE_RADIUS_METERS } from '@/domain/venueNames';

type PlaceIdentity = Pick<Place, 'name' | 'categoryId' | 'lat' | 'lng' | 'providerRef'>;

/** The place of `ownerId` that is the same venue as `candidate`. */
export function findSavedPlace(
  places: readonly Place[],
  ownerId: string,
  candidate: PlaceIdentity,
): Place | undefined {
  const nameKeys = getNameKeys(candidate);
  return places.find((place) => {
    if (place.ownerId !== ownerId) return false;
    if (place.providerRef && candidate.providerRef) {
      return place.providerRef === candidate.providerRef;
    }
    return (
      isWithinDistance(place, candidate, VENUE_RADIUS_METERS) &&
      getNameKeys(place).some((key) => nameKeys.includes(key))
    );
  });
}

/** The tags on the places of `ownerId`, most used first. */
export function rankOwnTags(places: readonly Place[], ownerId: string): string[] {
  const countsByTag = new Map<string, number>();
  for (const place of places) {
    if (place.ownerId !== ownerId) continue;
    for (const tag of place.tags) countsByTag.set(tag, (countsByTag.get(tag) ?? 0) + 1);
  }
  return Array.from(countsByTag)
    .sort(([tagA, countA], [tagB, countB]) => countB - countA || compareStrings(tagA, tagB))
    .map(([tag]) => tag);
}
