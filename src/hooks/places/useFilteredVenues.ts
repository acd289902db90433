import { useDeferredValue, useMemo } from 'react';

import { searchVenues } from '@/domain/search';
import { filterVenuesByScope, type PlaceScope, type Venue } from '@/domain/venues';
import { useVenues } from '@/hooks/venues/useVenues';

import { usePlaceFilters } from './usePlaceFilters';

interface FilteredVenues {
  /** Ranked. */
  venues: readonly Venue[];
  scope: PlaceScope;
  /** The query that produced `venues`. It lags the input, so typing never waits for a list. */
  query: string;
  unfilteredCount: number;
}

export function useFilteredVenues(): FilteredVenues {
  const allVenues = useVenues();
  const { scope, query: inputQuery } = usePlaceFilters();
  const query = useDeferredValue(inputQuery.trim());
  const venues = useMemo(
    () => searchVenues(filterVenuesByScope(allVenues, scope), query),
    [allVenues, scope, query],
  );
  return { venues, scope, query, unfilteredCount: allVenues.length };
}
