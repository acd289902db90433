import type { MapMarker } from './mapTypes';

/** Pins closer than this many points merge into a cluster. It exceeds a pin's diameter. */
export const CLUSTER_RADIUS = 64;
export const CAMERA_ANIMATION_MS = 400;
export const ROUTE_WIDTH = 6;
export const ROUTE_CASING_WIDTH = 10;

const MAX_MARKER_Z_INDEX = 1000;

/** Draws the selected marker on top, and a more liked marker over a less liked one. */
export function getMarkerZIndex({ leadPin, isSelected }: MapMarker): number {
  return isSelected ? MAX_MARKER_Z_INDEX : Math.min(leadPin.likeInCount, MAX_MARKER_Z_INDEX - 1);
}
