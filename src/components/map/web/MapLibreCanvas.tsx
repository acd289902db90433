import { Map as MapLibreMap, type MapRef } from '@vis.gl/react-maplibre';
import type * as MapLibre from 'maplibre-gl';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { wrapLongitude } from '@/domain/distance';
import { useApiUrl, useIsOnline } from '@/store';
import { fonts, useTheme } from '@/theme';
import { getMapColors } from '@/theme/mapColors';

import { CAMERA_ANIMATION_MS } from '@/components/map/mapMetrics';
import type { MapCanvasProps } from '@/components/map/mapTypes';
import { buildBaseMapStyle, TILE_SOURCE_ID } from './baseMapStyle';
import { ClusteredMarkers, MAX_ZOOM, type Viewport } from './ClusteredMarkers';
import { getCoverageCaption } from './coverageCaption';
import { drawGridImage, getGridStyle } from './grid';
import { MapFootnotes } from './MapFootnotes';
import { toBoundingBox, toMapRegion } from './regionBounds';
import { addRouteToStyle } from './routeStyle';
import { ViewerMarker } from './ViewerMarker';

const TILE_RETRY_DELAY_MS = 2000;

function getPadding(bottom: number): Required<MapLibre.PaddingOptions> {
  return { top: 0, right: 0, bottom, left: 0 };
}

interface MapLibreCanvasProps extends MapCanvasProps {
  maplibre: typeof MapLibre;
  /** Called when the map cannot be created, as in a browser without WebGL. */
  onUnsupported: () => void;
}

export function MapLibreCanvas({
  maplibre,
  accessibilityLabel,
  camera,
  interaction,
  bottomInset = 0,
  captionOffset = 0,
  viewerPosition,
  route,
  onPress,
  onRegionChange,
  onUnsupported,
  ...markerProps
}: MapLibreCanvasProps): ReactElement {
  const { colors, isDark } = useTheme();
  const mapColors = getMapColors(isDark);
  const apiUrl = useApiUrl();
  const isOnline = useIsOnline();
  const [mapRef, setMapRef] = useState<MapRef | null>(null);
  const map = mapRef?.getMap();
  const [initialCamera] = useState(camera);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [isIdle, setIsIdle] = useState(false);
  const [caption, setCaption] = useState<string | null>(null);
  const [hasFailedTiles, setHasFailedTiles] = useState(false);

  const mapStyle = useMemo(() => {
    const baseStyle = buildBaseMapStyle({
      apiUrl,
      colors: mapColors,
      fonts: { regular: fonts.medium, bold: fonts.semiBold },
    });
    const routeColors = { line: colors.primary, casing: colors.surface };
    return route ? addRouteToStyle(baseStyle, route, routeColors) : baseStyle;
  }, [apiUrl, colors, mapColors, route]);

  const reportViewport = useEffectEvent((source: MapLibre.Map) => {
    // A screen that is hidden has no size, and MapLibre then reports an arbitrary viewport.
    if (source.getContainer().clientWidth === 0) return;
    const region = toMapRegion(source.getBounds());
    setViewport({ region, zoom: source.getZoom() });
    onRegionChange?.(region);
  });

  useEffect(() => {
    if (!map) return;
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    // The grid is the style's only image.
    map.setMissingStyleImageResolver((imageId) => {
      map.addImage(imageId, drawGridImage());
    });
    const subscription = map.on('moveend', () => reportViewport(map));
    // Resizing emits the first `moveend`, without waiting for tiles as `load` would.
    map.resize();
    return () => subscription.unsubscribe();
  }, [map]);

  // MapLibre reads its `locale` option only once, and the label can change.
  useEffect(() => {
    map?.getCanvas().setAttribute('aria-label', accessibilityLabel);
  }, [map, accessibilityLabel]);

  useEffect(() => {
    if (!map || camera === initialCamera) return;
    const { region, keepsZoom } = camera;
    const animation = { duration: CAMERA_ANIMATION_MS };
    // MapLibre's own resize is throttled, and a fit to the previous size would crop `region`.
    if (map.getCanvas().clientHeight !== map.getContainer().clientHeight) map.resize();
    if (keepsZoom) map.panTo(region, animation);
    else map.fitBounds(toBoundingBox(region), { ...animation, padding: getPadding(bottomInset) });
  }, [bottomInset, camera, initialCamera, map]);

  useEffect(() => {
    if (!isOnline || !hasFailedTiles) return;
    // MapLibre never requests a failed tile again by itself.
    const timer = setTimeout(() => {
      setHasFailedTiles(false);
      map?.refreshTiles(TILE_SOURCE_ID);
    }, TILE_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasFailedTiles, isOnline, map]);

  // scripts/copyMapLibreWorker.mjs writes this file. The version invalidates cached copies.
  const workerUrl = `/maplibre/worker.js?v=${maplibre.getVersion()}`;

  return (
    <View aria-busy={!isIdle} style={[StyleSheet.absoluteFill, getGridStyle(mapColors)]}>
      <MapLibreMap
        ref={setMapRef}
        mapLib={maplibre}
        workerUrl={workerUrl}
        mapStyle={mapStyle}
        initialViewState={{
          bounds: toBoundingBox(initialCamera.region),
          fitBoundsOptions: { padding: getPadding(bottomInset) },
        }}
        // Its own stacking context keeps the markers' z-index from reaching the attribution.
        style={{ isolation: 'isolate' }}
        interactive={interaction !== 'none'}
        cooperativeGestures={interaction === 'embedded'}
        maxZoom={MAX_ZOOM}
        maxPitch={0}
        dragRotate={false}
        attributionControl={false}
        onClick={({ lngLat, originalEvent, target }) => {
          if (originalEvent.target !== target.getCanvas()) return;
          onPress?.({ lat: lngLat.lat, lng: wrapLongitude(lngLat.lng) });
        }}
        onMoveStart={() => setIsIdle(false)}
        onStyleData={() => setIsIdle(false)}
        onIdle={({ target }) => {
          setIsIdle(true);
          setCaption(getCoverageCaption(target));
        }}
        onError={({ target, error }) => {
          if (!target) onUnsupported();
          else if (error instanceof maplibre.AJAXError) setHasFailedTiles(true);
          else console.error(error);
        }}
      >
        {viewerPosition && <ViewerMarker position={viewerPosition} />}
        {viewport && <ClusteredMarkers viewport={viewport} {...markerProps} />}
      </MapLibreMap>
      <MapFootnotes caption={caption} captionOffset={captionOffset} bottomInset={bottomInset} />
    </View>
  );
}
