import { type ApiClient, unwrapResponse } from '@/api/client';
import type { paths } from '@/api/schema.generated';
import type { Route } from '@/api/types';
import type { Coordinates } from '@/domain/distance';

export type TravelMode = paths['/geo/route']['get']['parameters']['query']['mode'];

export interface Routing {
  /** Rejects with an `ApiError`, whose code is `outside_coverage` or `no_route` without a route. */
  findRoute(from: Coordinates, to: Coordinates, mode: TravelMode): Promise<Route>;
}

export function createServerRouting(api: ApiClient): Routing {
  return {
    findRoute(from, to, mode) {
      const query = { fromLat: from.lat, fromLng: from.lng, toLat: to.lat, toLng: to.lng, mode };
      return unwrapResponse(api.GET('/geo/route', { params: { query } }));
    },
  };
}
