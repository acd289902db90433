import { useState } from 'react';

import { type Coordinates, getDistanceMeters, isWithinDistance } from '@/domain/distance';
import {
  CITY_RADIUS_METERS,
  coarsenRegion,
  getEnclosingRegion,
  getRegionAround,
  isCenteredOn,
  isInRegion,
  type MapRegion,
  WORLD_REGION,
} from '@/domain/mapRegions';
import { usePreference } from '@/store';

import { type MapCameraControls, useMapCamera } from './useMapCamera';

const NEIGHBORHOOD_SIDE_METERS = 880;
/** A view of whole continents is not an area worth returning to. */
const MAX_STORED_LNG_DELTA = 90;

interface InitialArea {
  /** A higher priority replaces a lower one that the user has not moved away from. */
  priority: number;
  getRegion: () => MapRegion;
}

interface MapViewport extends MapCameraControls {
  showNeighborhood: (center: Coordinates) => void;
  showNearestPins: () => void;
}

/** Frames the `pins` that are in the same city as `anchor`. */
function getCityRegion(pins: readonly Coordinates[], anchor: Coordinates): MapRegion {
  return getEnclosingRegion(
    pins.filter((pin) => isWithinDistance(anchor, pin, CITY_RADIUS_METERS)),
    { scale: 1.6, minSideMeters: NEIGHBORHOOD_SIDE_METERS },
  );
}

function selectInitialArea(
  viewerPosition: Coordinates | null,
  lastArea: MapRegion | null,
  pins: readonly Coordinates[],
): InitialArea {
  const [topPin] = pins;
  if (viewerPosition) {
    return {
      priority: 3,
      getRegion: () => getRegionAround(viewerPosition, NEIGHBORHOOD_SIDE_METERS),
    };
  }
  if (lastArea) return { priority: 2, getRegion: () => lastArea };
  if (topPin) return { priority: 1, getRegion: () => getCityRegion(pins, topPin) };
  return { priority: 0, getRegion: () => WORLD_REGION };
}

/**
 * The Map tab's camera. It opens on the viewer, else on the last viewed area, else on the city of
 * the first of the ranked `pins`, and it stores each area that comes into view.
 */
export function useMapViewport(
  pins: readonly Coordinates[],
  viewerPosition: Coordinates | null,
): MapViewport {
  const [lastArea, setLastArea] = usePreference('lastMapArea');
  const [lastAreaAtMount] = useState(lastArea);
  const initialArea = selectInitialArea(viewerPosition, lastAreaAtMount, pins);
  const controls = useMapCamera(initialArea.getRegion);
  const { visibleRegion, showRegion } = controls;

  // The position and the pins can arrive after the map has opened.
  const [appliedArea, setAppliedArea] = useState({
    priority: initialArea.priority,
    region: visibleRegion,
  });
  if (initialArea.priority > appliedArea.priority) {
    const region = initialArea.getRegion();
    setAppliedArea({ priority: initialArea.priority, region });
    if (appliedArea.priority === 0 || isCenteredOn(visibleRegion, appliedArea.region))
      showRegion(region);
  }

  function setVisibleRegion(region: MapRegion): void {
    controls.setVisibleRegion(region);
    if (region.lngDelta > MAX_STORED_LNG_DELTA) return;
    // The centre of a map that follows the viewer is their position, which is never stored.
    const showsViewer = viewerPosition !== null && isInRegion(viewerPosition, region);
    setLastArea(showsViewer ? coarsenRegion(region) : region);
  }

  function showNearestPins(): void {
    const distances = pins.map((pin) => getDistanceMeters(visibleRegion, pin));
    const nearestPin = pins[distances.indexOf(Math.min(...distances))];
    if (nearestPin) showRegion(getCityRegion(pins, nearestPin));
  }

  return {
    ...controls,
    setVisibleRegion,
    showNeighborhood: (center) => showRegion(getRegionAround(center, NEIGHBORHOOD_SIDE_METERS)),
    showNearestPins,
  };
}
