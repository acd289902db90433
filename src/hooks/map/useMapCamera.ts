import { useCallback, useState } from 'react';

import type { MapCamera } from '@/components/map/mapTypes';
import type { Coordinates } from '@/domain/distance';
import { type MapRegion, scaleRegion } from '@/domain/mapRegions';

export interface MapCameraControls {
  /** For the `camera` prop of `MapCanvas`. */
  camera: MapCamera;
  /** What the map shows, or is moving to. */
  visibleRegion: MapRegion;
  /** For the `onRegionChange` prop of `MapCanvas`. */
  setVisibleRegion: (region: MapRegion) => void;
  showRegion: (region: MapRegion) => void;
  panTo: (center: Coordinates) => void;
  scaleBy: (factor: number) => void;
}

export function useMapCamera(getInitialRegion: () => MapRegion): MapCameraControls {
  const [camera, setCamera] = useState<MapCamera>(() => ({ region: getInitialRegion() }));
  const [visibleRegion, setVisibleRegion] = useState(camera.region);

  const moveCamera = useCallback((nextCamera: MapCamera) => {
    setCamera(nextCamera);
    setVisibleRegion(nextCamera.region);
  }, []);
  const showRegion = useCallback((region: MapRegion) => moveCamera({ region }), [moveCamera]);

  return {
    camera,
    visibleRegion,
    setVisibleRegion,
    showRegion,
    panTo: ({ lat, lng }) =>
      moveCamera({ region: { ...visibleRegion, lat, lng }, keepsZoom: true }),
    scaleBy: (factor) => showRegion(scaleRegion(visibleRegion, factor)),
  };
}
