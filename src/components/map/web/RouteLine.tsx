import { Layer, Source } from '@vis.gl/react-maplibre';
import type { LineString } from 'geojson';
import { type ReactElement, useMemo } from 'react';

import type { Coordinates } from '@/domain/distance';
import { useTheme } from '@/theme';

import { ROUTE_CASING_WIDTH, ROUTE_WIDTH } from '@/components/map/mapMetrics';

const LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;

export function RouteLine({ route }: { route: readonly Coordinates[] }): ReactElement {
  const { colors } = useTheme();
  const line = useMemo<LineString>(
    () => ({ type: 'LineString', coordinates: route.map(({ lat, lng }) => [lng, lat]) }),
    [route],
  );

  return (
    <Source id="route" type="geojson" data={line}>
      <Layer
        id="route-casing"
        type="line"
        layout={LINE_LAYOUT}
        paint={{ 'line-color': colors.surface, 'line-width': ROUTE_CASING_WIDTH }}
      />
      <Layer
        id="route"
        type="line"
        layout={LINE_LAYOUT}
        paint={{ 'line-color': colors.primary, 'line-width': ROUTE_WIDTH }}
      />
    </Source>
  );
}
