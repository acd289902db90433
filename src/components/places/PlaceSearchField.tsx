import type { ReactNode } from 'react';

import { SearchField } from '@/components/ui';
import { usePlaceFilters } from '@/hooks/places/usePlaceFilters';
import { useIsCompactLayout } from '@/theme';

const LABEL = 'Search names and tags';
/** Fits beside the bell in a collapsed header that is 320 pt wide. */
const COMPACT_PLACEHOLDER = 'Name or tag';

export function PlaceSearchField(): ReactNode {
  const { query, setQuery } = usePlaceFilters();
  const isCompact = useIsCompactLayout();
  return (
    <SearchField
      label={LABEL}
      placeholder={isCompact ? COMPACT_PLACEHOLDER : LABEL}
      value={query}
      onChangeText={setQuery}
    />
  );
}
