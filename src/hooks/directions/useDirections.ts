import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { ApiError, hasErrorCode } from '@/api/errors';
import type { Route } from '@/api/types';
import { type Coordinates, getDistanceMeters } from '@/domain/distance';
import { useLocation } from '@/hooks/useLocation';
import { useRouting } from '@/hooks/useRouting';
import type { TravelMode } from '@/services/routing';
import { useIsOnline } from '@/store';

/** Up to this straight-line distance the screen opens on walking. */
const MAX_DEFAULT_WALK_METERS = 2000;
const GATEWAY_STATUSES = [502, 503, 504];

export type DirectionsProblem =
  | 'offline'
  | 'locationNotAllowed'
  | 'locationBlocked'
  | 'locationFailed'
  | 'outsideCoverage'
  | 'noRoute'
  | 'error';

type DirectionsResult =
  | { status: 'loading' }
  | { status: 'found'; route: Route }
  | { status: 'problem'; problem: DirectionsProblem };

export interface Directions {
  result: DirectionsResult;
  origin: Coordinates | null;
  straightLineMeters: number | null;
  mode: TravelMode;
  setMode: (mode: TravelMode) => void;
  /** Repeats the step that failed: reading the position, or requesting the route. */
  retry: () => void;
}

function classifyRouteError(error: Error): DirectionsProblem {
  if (hasErrorCode(error, 'outside_coverage')) return 'outsideCoverage';
  if (hasErrorCode(error, 'no_route')) return 'noRoute';
  const isUnreachable =
    error instanceof ApiError && (error.isNetworkError || GATEWAY_STATUSES.includes(error.status));
  return isUnreachable ? 'offline' : 'error';
}

/** The route from the viewer's position to `destination`. It asks for location access on mount. */
export function useDirections({ lat, lng }: Coordinates): Directions {
  const routing = useRouting();
  const isOnline = useIsOnline();
  const { permission, position: origin, hasFailed, requestPosition } = useLocation();
  const [selectedMode, setMode] = useState<TravelMode | null>(null);

  useEffect(() => {
    void requestPosition();
  }, [requestPosition]);

  const destination = { lat, lng };
  const straightLineMeters = origin && getDistanceMeters(origin, destination);
  const mode =
    selectedMode ?? ((straightLineMeters ?? 0) <= MAX_DEFAULT_WALK_METERS ? 'walk' : 'drive');

  const query = useQuery({
    queryKey: ['route', mode, destination, origin],
    queryFn: origin ? () => routing.findRoute(origin, destination, mode) : skipToken,
    enabled: isOnline && origin !== null,
    gcTime: 0,
    // A fresher position keeps the route on screen until its own route arrives.
    placeholderData: (previousRoute, previousQuery) =>
      previousQuery?.queryKey[1] === mode ? previousRoute : undefined,
  });

  function findProblem(): DirectionsProblem | null {
    if (!isOnline) return 'offline';
    if (permission === 'blocked') return 'locationBlocked';
    if (permission === 'denied' || permission === 'undetermined') return 'locationNotAllowed';
    if (hasFailed) return 'locationFailed';
    return query.error && !query.isFetching ? classifyRouteError(query.error) : null;
  }

  function getResult(): DirectionsResult {
    // A route that has loaded stays useful after the connection drops.
    if (origin && query.data) return { status: 'found', route: query.data };
    const problem = findProblem();
    return problem ? { status: 'problem', problem } : { status: 'loading' };
  }

  return {
    result: getResult(),
    origin,
    straightLineMeters,
    mode,
    setMode,
    retry: () => void (origin ? query.refetch() : requestPosition()),
  };
}
