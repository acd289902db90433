import { useCallback, useEffect, useState } from 'react';

import type { Place } from '@/api/types';

import { useActions, usePlace } from './hooks';
import { useAppState } from './StoreProvider';

type MissingPlaceStatus = 'loading' | 'unavailable' | 'error';

type RequestedPlace = { retryLookup: () => void } & (
  { place: Place; status: 'available' } | { place: undefined; status: MissingPlaceStatus }
);

/**
 * A place that a link or notification names, which can be newer than the cache. `unavailable`
 * means deleted or no longer shared, and `error` that the server could not be asked.
 */
export function useRequestedPlace(placeId: string): RequestedPlace {
  const { refreshData } = useActions();
  const place = usePlace(placeId);
  const hasPullFailed = useAppState((state) => state.hasPullFailed);
  const [lookup, setLookup] = useState<{ placeId: string; isConclusive: boolean } | null>(null);
  const currentLookup = lookup?.placeId === placeId ? lookup : null;

  // Once a place has been on screen, its absence needs no further request to explain it.
  if (place && !currentLookup?.isConclusive) setLookup({ placeId, isConclusive: true });

  const isLookupDue = !place && !currentLookup;
  useEffect(() => {
    if (!isLookupDue) return;
    let isCurrent = true;
    void refreshData().then((isConclusive) => {
      if (isCurrent) setLookup({ placeId, isConclusive });
    });
    return () => {
      isCurrent = false;
    };
  }, [isLookupDue, placeId, refreshData]);

  const retryLookup = useCallback(() => setLookup(null), []);
  if (place) return { place, status: 'available', retryLookup };
  if (!currentLookup) return { place, status: 'loading', retryLookup };
  const isUnknown = !currentLookup.isConclusive && hasPullFailed;
  return { place, status: isUnknown ? 'error' : 'unavailable', retryLookup };
}
