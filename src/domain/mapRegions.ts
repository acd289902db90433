import { type Coordinates, METERS_PER_LATITUDE_DEGREE, wrapLongitude } from './distance';

/** A rectangle of the map: its centre and its full height and width in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

/** Web Mercator ends at this latitude. */
const MAX_LATITUDE = 85;
/** Google Maps cannot express bounds that span the whole circle. */
const MAX_LNG_DELTA = 340;
const COARSE_DEGREES = 0.01;
const CENTER_SCALE = 0.08;

/** Positions within this distance count as one city. */
export const CITY_RADIUS_METERS = 15_000;
export const WORLD_REGION: MapRegion = { lat: 30, lng: 10, latDelta: 80, lngDelta: 120 };

/** Native maps throw on a region that extends past a pole. */
function clampRegion({ lat, lng, latDelta, lngDelta }: MapRegion): MapRegion {
  const clampedLat = Math.min(MAX_LATITUDE - 0.01, Math.max(0.01 - MAX_LATITUDE, lat));
  return {
    lat: clampedLat,
    lng: wrapLongitude(lng),
    latDelta: Math.min(latDelta, 2 * (MAX_LATITUDE - Math.abs(clampedLat))),
    lngDelta: Math.min(lngDelta, MAX_LNG_DELTA),
  };
}

/** The square of `sideMeters` around `center`. */
export function getRegionAround(center: Coordinates, sideMeters: number): MapRegion {
  const latDelta = sideMeters / METERS_PER_LATITUDE_DEGREE;
  const lngDelta = latDelta / Math.cos((center.lat * Math.PI) / 180);
  return clampRegion({ lat: center.lat, lng: center.lng, latDelta, lngDelta });
}

export function scaleRegion(region: MapRegion, factor: number): MapRegion {
  return clampRegion({
    ...region,
    latDelta: region.latDelta * factor,
    lngDelta: region.lngDelta * factor,
  });
}

/**
 * The region that holds all `positions`, enlarged by `scale` and at least `minSideMeters` wide.
 * It crosses the antimeridian when that is the shorter way from the first position.
 */
export function getEnclosingRegion(
  positions: readonly Coordinates[],
  { scale, minSideMeters }: { scale: number; minSideMeters: number },
): MapRegion {
  const [origin] = positions;
  if (!origin) return WORLD_REGION;

  let [south, north, westOffset, eastOffset] = [origin.lat, origin.lat, 0, 0];
  for (const { lat, lng } of positions) {
    const lngOffset = wrapLongitude(lng - origin.lng);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    westOffset = Math.min(westOffset, lngOffset);
    eastOffset = Math.max(eastOffset, lngOffset);
  }

  const center = { lat: (south + north) / 2, lng: origin.lng + (westOffset + eastOffset) / 2 };
  const minRegion = getRegionAround(center, minSideMeters);
  return clampRegion({
    ...center,
    latDelta: Math.max(minRegion.latDelta, (north - south) * scale),
    lngDelta: Math.max(minRegion.lngDelta, (eastOffset - westOffset) * scale),
  });
}

/** The fractions of a map's height (`top`, `bottom`) and width (`horizontal`, for each side). */
interface RegionPadding {
  top: number;
  bottom: number;
  horizontal: number;
}

/** The larger region that, fitted to a map, keeps `region` inside `padding`. */
export function padRegion(
  region: MapRegion,
  { top, bottom, horizontal }: RegionPadding,
): MapRegion {
  const latDelta = region.latDelta / (1 - top - bottom);
  return clampRegion({
    lat: region.lat + (latDelta * (top - bottom)) / 2,
    lng: region.lng,
    latDelta,
    lngDelta: region.lngDelta / (1 - 2 * horizontal),
  });
}

/** `region` with its centre rounded to about a kilometre, enlarged to still hold the true centre. */
export function coarsenRegion({ lat, lng, latDelta, lngDelta }: MapRegion): MapRegion {
  const roundDegrees = (degrees: number): number =>
    Math.round(degrees / COARSE_DEGREES) * COARSE_DEGREES;
  return clampRegion({
    lat: roundDegrees(lat),
    lng: roundDegrees(lng),
    latDelta: Math.max(latDelta, 2 * COARSE_DEGREES),
    lngDelta: Math.max(lngDelta, 2 * COARSE_DEGREES),
  });
}

/** Whether `position` is near enough to the centre of `region` to look centred. */
export function isCenteredOn(region: MapRegion, position: Coordinates): boolean {
  return isInRegion(position, scaleRegion(region, CENTER_SCALE));
}

export function isInRegion(position: Coordinates, region: MapRegion): boolean {
  return (
    Math.abs(position.lat - region.lat) <= region.latDelta / 2 &&
    Math.abs(wrapLongitude(position.lng - region.lng)) <= region.lngDelta / 2
  );
}
