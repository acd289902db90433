import { useMemo, useState } from 'react';

import type { MapPin } from '@/components/map/mapTypes';

export type PinLocation = Pick<MapPin, 'id' | 'lat' | 'lng'>;

interface PinIndex {
  pinsById: ReadonlyMap<string, MapPin>;
  /** Keeps its identity until a pin is added, removed or moved. */
  locations: readonly PinLocation[];
}

/**
 * Separates where `pins` are from how they look. Clustering thousands of locations is the map's
 * slowest step, and a like-in or a new rank must not repeat it.
 */
export function usePinIndex(pins: readonly MapPin[]): PinIndex {
  const pinsById = useMemo(() => new Map(pins.map((pin) => [pin.id, pin])), [pins]);
  const [locations, setLocations] = useState<readonly PinLocation[]>(pins);

  const areLocationsCurrent = useMemo(
    () =>
      locations.length === pinsById.size &&
      locations.every(({ id, lat, lng }) => {
        const pin = pinsById.get(id);
        return pin?.lat === lat && pin.lng === lng;
      }),
    [locations, pinsById],
  );
  if (!areLocationsCurrent) setLocations(pins);

  return { pinsById, locations };
}
