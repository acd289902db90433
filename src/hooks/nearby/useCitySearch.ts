import type { City } from '@/api/types';
import { truncateQuery } from '@/domain/search';
import { useGeo } from '@/hooks/useGeo';

import { useRemoteSearch, type RemoteSearch } from '@/hooks/useRemoteSearch';

export function useCitySearch(query: string): RemoteSearch<City[]> {
  const geo = useGeo();
  const text = truncateQuery(query);
  return useRemoteSearch({
    queryKey: ['cities', text],
    text,
    fetchData: text === '' ? null : () => geo.searchCities(text),
  });
}
