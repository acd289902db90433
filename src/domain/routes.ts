import type { Route } from '@/api/types';

import type { Coordinates } from './distance';

export function getRouteCoordinates(route: Route): Coordinates[] {
  return route.geometry.map(([lng = 0, lat = 0]) => ({ lat, lng }));
}
