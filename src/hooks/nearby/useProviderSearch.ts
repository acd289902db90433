import type { Coordinates } from '@/domain/distance';
import { truncateQuery } from '@/domain/search';
import { useGeo } from '@/hooks/useGeo';
import type { PlaceSearchResult } from '@/services/geo';

import { useRemoteSearch, type RemoteSearch } from '@/hooks/useRemoteSearch';

interface ProviderSearchOptions {
  /** Null leaves the search idle. */
  center: Coordinates | null;
  radiusMeters: number;
  query: string;
  categoryId?: string | null;
}

/** The provider's places around `center`. */
export function useProviderSearch({
  center,
  radiusMeters,
  query,
  categoryId,
}: ProviderSearchOptions): RemoteSearch<PlaceSearchResult> {
  const geo = useGeo();
  const text = truncateQuery(query);
  const parameters = center && {
    lat: center.lat,
    lng: center.lng,
    radiusMeters,
    query: text || undefined,
    categoryId: categoryId ?? undefined,
  };
  return useRemoteSearch({
    queryKey: ['providerPlaces', parameters],
    text,
    fetchData: parameters && (() => geo.searchPlaces(parameters)),
  });
}
