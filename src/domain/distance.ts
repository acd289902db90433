export interface Coordinates {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** Great-circle distance by the haversine formula, which also holds across the antimeridian. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latitudeSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latitudeSine * latitudeSine + cosineProduct * longitudeSine * longitudeSine;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** A lower bound of `getDistanceMeters`, which rejects most pairs without trigonometry. */
export function getLatitudeDistanceMeters(from: Coordinates, to: Coordinates): number {
  return Math.abs(to.lat - from.lat) * METERS_PER_LATITUDE_DEGREE;
}

export function isWithinDistance(from: Coordinates, to: Coordinates, meters: number): boolean {
  return getLatitudeDistanceMeters(from, to) <= meters && getDistanceMeters(from, to) <= meters;
}

/** Maps a longitude from a repeating web map into [-180, 180]: -182.81 becomes 177.19. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}
