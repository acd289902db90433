import type { ProviderPlace } from '@/api/types';

import { appendToGroup } from './collections';
import { isWithinDistance } from './distance';
import { getNameKeys, VENUE_RADIUS_METERS } from './venueNames';
import type { Venue } from './venues';

interface ProviderMatches {
  /** The venues that a provider result describes. */
  matchedVenueIds: ReadonlySet<string>;
  /** The remaining results, closest first. */
  unsavedResults: readonly ProviderPlace[];
}

/** Pairs provider `results` with `venues`, by the rule that merges places into a venue. */
export function matchProviderResults(
  venues: readonly Venue[],
  results: readonly ProviderPlace[],
): ProviderMatches {
  const matchedVenueIds = new Set<string>();
  if (results.length === 0) return { matchedVenueIds, unsavedResults: results };

  const resultsByProviderRef = new Map(results.map((result) => [result.providerRef, result]));
  const resultsByNameKey = new Map<string, ProviderPlace[]>();
  for (const result of results) {
    for (const key of getNameKeys(result)) appendToGroup(resultsByNameKey, key, result);
  }

  function findResult({ places }: Venue): ProviderPlace | undefined {
    const providerRef = places.find((place) => place.providerRef !== null)?.providerRef;
    if (providerRef) return resultsByProviderRef.get(providerRef);
    for (const key of getNameKeys(places[0])) {
      const match = resultsByNameKey
        .get(key)
        ?.find((result) => isWithinDistance(places[0], result, VENUE_RADIUS_METERS));
      if (match) return match;
    }
    return undefined;
  }

  const savedResults = new Set<ProviderPlace>();
  for (const venue of venues) {
    const result = findResult(venue);
    if (!result) continue;
    matchedVenueIds.add(venue.id);
    savedResults.add(result);
  }
  const unsavedResults = results
    .filter((result) => !savedResults.has(result))
    .sort((a, b) => a.distanceMeters - b.distanceMeters);
  return { matchedVenueIds, unsavedResults };
}
