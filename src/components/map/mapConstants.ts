/** Pins closer than this many points merge into a cluster. */
export const CLUSTER_RADIUS = 44;
export const CAMERA_ANIMATION_MS = 400;
export const ROUTE_WIDTH = 6;
export const ROUTE_CASING_WIDTH = 10;
export const SELECTED_PIN_Z_INDEX = 10_000;
