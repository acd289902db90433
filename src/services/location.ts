import type { Coordinates } from '@/domain/distance';

/** `blocked` means that the system shows no further prompt, so only Settings can grant access. */
export type LocationPermission = 'granted' | 'undetermined' | 'denied' | 'blocked';

/** An older position can be further away than the 75 m within which places form one venue. */
export const MAX_POSITION_AGE_MS = 5000;

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when the device cannot determine its position. */
  getPosition(): Promise<Coordinates>;
}
