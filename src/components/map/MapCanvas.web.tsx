import { useQuery } from '@tanstack/react-query';
import { type ReactElement, Suspense, useState } from 'react';

import { useIsOnline } from '@/store';

import type { MapCanvasProps } from './mapTypes';
import { MapPlaceholder } from './web/MapPlaceholder';

/**
 * Imports MapLibre directly, as its React wrapper does. With a static import in the canvas's chunk,
 * Metro would move it to the common chunk that every page loads.
 */
async function loadMapModules() {
  const [{ MapLibreCanvas }, maplibre] = await Promise.all([
    import('./web/MapLibreCanvas'),
    import('maplibre-gl'),
  ]);
  return { MapLibreCanvas, maplibre };
}

/** The web's map. It fills its parent, and downloads MapLibre on first use. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const isOnline = useIsOnline();
  const [isUnsupported, setIsUnsupported] = useState(false);
  // `React.lazy` would cache a failed download, while a query repeats it on reconnection.
  const { data: modules, isError } = useQuery({
    queryKey: ['mapModules'],
    queryFn: loadMapModules,
    enabled: isOnline,
    staleTime: Infinity,
    gcTime: Infinity,
  });

  if (isUnsupported) return <MapPlaceholder status="unsupported" />;
  if (!modules) return <MapPlaceholder status={isError || !isOnline ? 'offline' : 'loading'} />;

  const { MapLibreCanvas, maplibre } = modules;
  return (
    // React suspends until MapLibre's stylesheet has loaded.
    <Suspense fallback={<MapPlaceholder status="loading" />}>
      <MapLibreCanvas {...props} maplibre={maplibre} onUnsupported={() => setIsUnsupported(true)} />
    </Suspense>
  );
}
