import { useMemo, useState } from 'react';

import type { MapMarker, MapPin } from '@/components/map/mapTypes';

export type PinLocation = Pick<MapPin, 'id' | 'lat' | 'lng'>;

export interface PinIndex {
  /** Keeps its identity until a pin is added, removed or moved. */
  locations: readonly PinLocation[];
  /** Returns null when none of `pinIds` is in `pins`. */
  buildMarker: (pinIds: readonly string[]) => MapMarker | null;
}

/**
 * Separates the locations of the ranked `pins` from their appearance. Clustering thousands of
 * locations is the map's slowest step, and a like-in or a selection must not repeat it.
 */
export function usePinIndex(pins: readonly MapPin[], selectedPinId?: string): PinIndex {
  const ranksById = useMemo(() => new Map(pins.map(({ id }, rank) => [id, rank])), [pins]);
  const [locations, setLocations] = useState<readonly PinLocation[]>(pins);

  const areLocationsCurrent = useMemo(
    () =>
      locations.length === pins.length &&
      locations.every(({ id, lat, lng }) => {
        const pin = pins[ranksById.get(id) ?? pins.length];
        return pin?.lat === lat && pin.lng === lng;
      }),
    [locations, pins, ranksById],
  );
  if (!areLocationsCurrent) setLocations(pins);

  function buildMarker(pinIds: readonly string[]): MapMarker | null {
    const isSelected = selectedPinId !== undefined && pinIds.includes(selectedPinId);
    const leadRank = (isSelected ? [selectedPinId] : pinIds).reduce(
      (minRank, id) => Math.min(minRank, ranksById.get(id) ?? minRank),
      pins.length,
    );
    const leadPin = pins[leadRank];
    if (!leadPin) return null;
    const showsLeadPin = pinIds.length === 1 || isSelected || leadPin.likeInCount > 1;
    return { pinIds, leadPin, isSelected, showsLeadPin };
  }

  return { locations, buildMarker };
}
