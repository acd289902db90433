import type { TravelMode } from '@/services/routing';

import type { Coordinates } from './distance';

type MapsProvider = 'apple' | 'google';

const APPLE_DIRECTION_FLAGS = { drive: 'd', walk: 'w' };
const GOOGLE_TRAVEL_MODES = { drive: 'driving', walk: 'walking' };

/**
 * A universal link that starts directions from the device's position. It names `destination` by
 * coordinates, because a name could resolve to another branch of a chain.
 */
export function buildDeviceMapsUrl(
  provider: MapsProvider,
  destination: Coordinates,
  mode: TravelMode,
): string {
  // `toFixed` keeps a value near 0 out of exponent notation.
  const coordinates = `${destination.lat.toFixed(6)},${destination.lng.toFixed(6)}`;
  return provider === 'apple'
    ? `https://maps.apple.com/?daddr=${coordinates}&dirflg=${APPLE_DIRECTION_FLAGS[mode]}`
    : `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(coordinates)}` +
        `&travelmode=${GOOGLE_TRAVEL_MODES[mode]}`;
}
