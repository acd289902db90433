import type { ReactNode } from 'react';

import { SearchField } from '@/components/ui';
import { usePlaceFilters } from '@/hooks/places/usePlaceFilters';

export function PlaceSearchField(): ReactNode {
  const { query, setQuery } = usePlaceFilters();
  return <SearchField label="Search names and tags" value={query} onChangeText={setQuery} />;
}
