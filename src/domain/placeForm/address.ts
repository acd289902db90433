import type { Place } from '@/api/types';
import { type Coordinates, isWithinDistance } from '@/domain/distance';

const SAME_ADDRESS_RADIUS_METERS = 150;
const SAME_CITY_RADIUS_METERS = 3000;

export type AddressDetails = Pick<Place, 'address' | 'city' | 'countryCode' | 'providerRef'>;

/** The details of a saved place, a provider result or a chosen city, and where they apply. */
export type AddressAnchor = Coordinates & AddressDetails;

/**
 * The details of `anchor` that still apply with the pin at `position`. They outrank reverse
 * geocoding, so a city that the user once corrected survives a small move of the pin.
 */
export function getAnchoredDetails(
  anchor: AddressAnchor | null,
  position: Coordinates,
): AddressDetails {
  const isNear = (meters: number) => anchor !== null && isWithinDistance(anchor, position, meters);
  const sameAddress = isNear(SAME_ADDRESS_RADIUS_METERS) ? anchor : null;
  const sameCity = isNear(SAME_CITY_RADIUS_METERS) ? anchor : null;
  return {
    address: sameAddress?.address ?? null,
    providerRef: sameAddress?.providerRef ?? null,
    city: sameCity?.city ?? null,
    countryCode: sameCity?.countryCode ?? null,
  };
}
