import { useMemo } from 'react';

import type { Category, ProviderPlace } from '@/api/types';
import {
  buildNearbySections,
  locateVenues,
  type NearbyOrigin,
  type NearbySections,
  type NearbyVenue,
} from '@/domain/nearby';
import { matchProviderResults } from '@/domain/providerMatches';
import type { RemoteSearch } from '@/hooks/useRemoteSearch';
import { useVenues } from '@/hooks/venues/useVenues';
import type { PlaceSearchResult } from '@/services/geo';
import { useCategories } from '@/store';

import type { NearbyFilterState } from './useNearbyFilters';
import { useProviderSearch } from './useProviderSearch';

/** Its chip is short, so a phone shows part of the next one, which signals that the row scrolls. */
const FIRST_CATEGORY_ID = 'cafe';

export interface NearbyResults {
  /** Every venue that some radius can list, before filtering. */
  locatedVenues: readonly NearbyVenue[];
  sections: NearbySections;
  providerSearch: RemoteSearch<PlaceSearchResult>;
  /** The provider's results without the known venues. */
  moreNearby: readonly ProviderPlace[];
  /** The built-in categories, and the custom ones that occur around the origin. */
  filterCategories: readonly Category[];
}

export function useNearbyResults(origin: NearbyOrigin, filters: NearbyFilterState): NearbyResults {
  const { radiusMeters, query, terms, order, categoryId, friendIds } = filters;
  const venues = useVenues();
  const categories = useCategories();
  const locatedVenues = useMemo(() => locateVenues(venues, origin), [venues, origin]);

  // The provider cannot filter by friend or by custom category.
  const isCustomCategory = categories.some(({ id, ownerId }) => id === categoryId && ownerId);
  const providerSearch = useProviderSearch({
    center: friendIds.length > 0 || isCustomCategory ? null : origin,
    radiusMeters,
    query,
    categoryId,
  });

  const providerResults = providerSearch.data?.results;
  const { matchedVenueIds, unsavedResults } = useMemo(
    () =>
      matchProviderResults(
        locatedVenues.map(({ venue }) => venue),
        providerResults ?? [],
      ),
    [locatedVenues, providerResults],
  );

  const sections = useMemo(
    () =>
      buildNearbySections(locatedVenues, {
        radiusMeters,
        order,
        terms,
        categoryId,
        friendIds,
        categories,
        providerMatchedVenueIds: matchedVenueIds,
      }),
    [locatedVenues, radiusMeters, order, terms, categoryId, friendIds, categories, matchedVenueIds],
  );

  const filterCategories = useMemo(() => {
    const usedIds = new Set(locatedVenues.map(({ place }) => place.categoryId));
    return categories
      .filter(({ id, ownerId }) => !ownerId || usedIds.has(id) || id === categoryId)
      .sort((a, b) => Number(b.id === FIRST_CATEGORY_ID) - Number(a.id === FIRST_CATEGORY_ID));
  }, [locatedVenues, categories, categoryId]);

  return { locatedVenues, sections, providerSearch, moreNearby: unsavedResults, filterCategories };
}
