import type { Map as MapLibreMap } from 'maplibre-gl';

import { getDistanceMeters } from '@/domain/distance';

import { TILE_SOURCE_ID } from './baseMapStyle';

/** Below this zoom, coasts and city names fill the map everywhere. */
const STREET_MIN_ZOOM = 12;

function findNearestCityName(map: MapLibreMap): string | undefined {
  const labels = map
    .querySourceFeatures(TILE_SOURCE_ID, { sourceLayer: 'city_label' })
    .flatMap(({ geometry, properties }) => {
      if (geometry.type !== 'Point') return [];
      const [lng = 0, lat = 0] = geometry.coordinates;
      const distanceMeters = getDistanceMeters(map.getCenter(), { lat, lng });
      return { name: String(properties.name), distanceMeters };
    });
  return labels.sort((a, b) => a.distanceMeters - b.distanceMeters)[0]?.name;
}

/** Says why the idle `map` shows no streets, or returns null when it shows all that it should. */
export function getCoverageCaption(map: MapLibreMap): string | null {
  // Every loaded tile has a `sea` feature.
  if (map.querySourceFeatures(TILE_SOURCE_ID, { sourceLayer: 'sea' }).length === 0) {
    return 'This area needs a connection';
  }
  const detailedLand = map.querySourceFeatures(TILE_SOURCE_ID, {
    sourceLayer: 'land',
    filter: ['get', 'detailed'],
  });
  if (map.getZoom() < STREET_MIN_ZOOM || detailedLand.length > 0) return null;
  const cityName = findNearestCityName(map);
  return cityName ? `${cityName} · no street map yet` : 'No street map here yet';
}
