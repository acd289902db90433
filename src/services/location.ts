import type { Coordinates } from '@/domain/distance';

/** `blocked` means that the system shows no further prompt, so only Settings can grant access. */
export type LocationPermission = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when the device cannot determine its position. */
  getPosition(): Promise<Coordinates>;
}
