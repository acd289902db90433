import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { useIsOnline } from '@/store';

import type { MapCanvasProps } from './mapTypes';
import { loadMapModules } from './web/loadMapModules';
import { MapPlaceholder } from './web/MapPlaceholder';

const DOWNLOAD_RETRY_INTERVAL_MS = 2000;

/** The web's map. It fills its parent, and downloads MapLibre on first use. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const isOnline = useIsOnline();
  const [isUnsupported, setIsUnsupported] = useState(false);
  // `React.lazy` would cache a failed download, while a query can repeat it.
  const { data: modules, errorUpdateCount } = useQuery({
    queryKey: ['mapModules'],
    queryFn: loadMapModules,
    enabled: isOnline,
    refetchInterval: ({ state }) => (state.data ? false : DOWNLOAD_RETRY_INTERVAL_MS),
    staleTime: Infinity,
    gcTime: Infinity,
  });

  if (isUnsupported) return <MapPlaceholder status="unsupported" />;
  if (!modules)
    return <MapPlaceholder status={errorUpdateCount > 0 || !isOnline ? 'offline' : 'loading'} />;

  const { MapLibreCanvas, maplibre } = modules;
  return (
    <MapLibreCanvas {...props} maplibre={maplibre} onUnsupported={() => setIsUnsupported(true)} />
  );
}
