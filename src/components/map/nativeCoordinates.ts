import type { LatLng, Region } from 'react-native-maps';

import { type Coordinates, wrapLongitude } from '@/domain/distance';
import type { MapRegion } from '@/domain/mapRegions';

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: wrapLongitude(longitude) };
}

export function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta };
}

export function toMapRegion(region: Region): MapRegion {
  const { latitudeDelta, longitudeDelta } = region;
  // Android reports a negative `longitudeDelta` for a region across the antimeridian.
  const lngDelta = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return { ...toCoordinates(region), latDelta: latitudeDelta, lngDelta };
}
