import type { LngLatBounds } from 'maplibre-gl';

import { wrapLongitude } from '@/domain/distance';
import type { MapRegion } from '@/domain/mapRegions';

/** West, south, east and north. */
type BoundingBox = [number, number, number, number];

export function toBoundingBox({ lat, lng, latDelta, lngDelta }: MapRegion): BoundingBox {
  return [lng - lngDelta / 2, lat - latDelta / 2, lng + lngDelta / 2, lat + latDelta / 2];
}

export function toMapRegion(bounds: LngLatBounds): MapRegion {
  const { lat, lng } = bounds.getCenter();
  return {
    lat,
    lng: wrapLongitude(lng),
    latDelta: bounds.getNorth() - bounds.getSouth(),
    lngDelta: bounds.getEast() - bounds.getWest(),
  };
}
