/** Pins closer than this many points merge into a cluster. */
export const CLUSTER_RADIUS = 52;
export const CAMERA_ANIMATION_MS = 400;
export const ROUTE_WIDTH = 6;
export const ROUTE_CASING_WIDTH = 10;

const MAX_PIN_Z_INDEX = 1000;

/** Draws the selected pin on top, and a more liked pin over a less liked one. */
export function getPinZIndex(likeInCount: number, isSelected: boolean): number {
  return isSelected ? MAX_PIN_Z_INDEX : Math.min(likeInCount, MAX_PIN_Z_INDEX - 1);
}
