import { useQuery } from '@tanstack/react-query';
import { type ReactElement, Suspense, useState } from 'react';

import { useIsOnline } from '@/store';

import type { MapCanvasProps } from './mapTypes';
import { MapPlaceholder } from './web/MapPlaceholder';

/** The web's map. It fills its parent, and downloads MapLibre on first use. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const isOnline = useIsOnline();
  const [isUnsupported, setIsUnsupported] = useState(false);
  // `React.lazy` would cache a failed download, while a query repeats it on reconnection.
  const { data: MapLibreCanvas, isError } = useQuery({
    queryKey: ['mapLibreCanvas'],
    queryFn: async () => (await import('./web/MapLibreCanvas')).MapLibreCanvas,
    enabled: isOnline,
    staleTime: Infinity,
    gcTime: Infinity,
  });

  if (isUnsupported) return <MapPlaceholder status="unsupported" />;
  if (!MapLibreCanvas)
    return <MapPlaceholder status={isError || !isOnline ? 'offline' : 'loading'} />;
  return (
    // React suspends until MapLibre's stylesheet has loaded.
    <Suspense fallback={<MapPlaceholder status="loading" />}>
      <MapLibreCanvas {...props} onUnsupported={() => setIsUnsupported(true)} />
    </Suspense>
  );
}
