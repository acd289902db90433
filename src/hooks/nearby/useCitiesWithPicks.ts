import { useMemo } from 'react';

import { listCitiesWithPicks, type CityWithPicks } from '@/domain/cities';
import { useVenues } from '@/hooks/venues/useVenues';

export function useCitiesWithPicks(): readonly CityWithPicks[] {
  const venues = useVenues();
  return useMemo(() => listCitiesWithPicks(venues), [venues]);
}
