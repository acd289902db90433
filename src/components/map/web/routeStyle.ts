import type { LineLayerSpecification, StyleSpecification } from 'maplibre-gl';

import type { Coordinates } from '@/domain/distance';

import { ROUTE_CASING_WIDTH, ROUTE_WIDTH } from '@/components/map/mapMetrics';

const ROUTE_SOURCE_ID = 'route';

function buildLineLayer(id: string, color: string, width: number): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source: ROUTE_SOURCE_ID,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}

/**
 * `style` with `route` drawn on top. A `<Source>` element is not used, because MapLibre removes
 * every source that a new style lacks, so the route would disappear on each theme change.
 */
export function addRouteToStyle(
  style: StyleSpecification,
  route: readonly Coordinates[],
  colors: { line: string; casing: string },
): StyleSpecification {
  const coordinates = route.map(({ lat, lng }) => [lng, lat]);
  return {
    ...style,
    sources: {
      ...style.sources,
      [ROUTE_SOURCE_ID]: { type: 'geojson', data: { type: 'LineString', coordinates } },
    },
    layers: [
      ...style.layers,
      buildLineLayer('route-casing', colors.casing, ROUTE_CASING_WIDTH),
      buildLineLayer('route', colors.line, ROUTE_WIDTH),
    ],
  };
}
