import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import type MapView from 'react-native-maps';
import { Polyline } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { usePinIndex } from '@/hooks/map/usePinIndex';
import { useTheme } from '@/theme';
import { getMapColors } from '@/theme/mapColors';

import { buildGoogleMapStyle } from './googleMapStyle';
import { CAMERA_ANIMATION_MS, CLUSTER_RADIUS, ROUTE_CASING_WIDTH, ROUTE_WIDTH } from './mapMetrics';
import type { MapCamera, MapCanvasProps } from './mapTypes';
import { toCoordinates, toLatLng, toMapRegion, toNativeRegion } from './nativeCoordinates';
import { type ClusterIndex, ClusterMarker, MarkerStateContext, PinMarker } from './NativeMarkers';

function moveCamera(map: MapView, { region, keepsZoom }: MapCamera, durationMs: number): void {
  const center = toLatLng(region);
  if (!keepsZoom) map.animateToRegion(toNativeRegion(region), durationMs);
  // `animateCamera` replaces a duration of 0 with its default.
  else if (durationMs === 0) map.setCamera({ center });
  else map.animateCamera({ center }, { duration: durationMs });
}

/** The phone's map: Apple Maps on iOS and Google Maps on Android. It fills its parent. */
export function MapCanvas({
  accessibilityLabel,
  camera,
  interaction,
  pins,
  bottomInset = 0,
  selectedPinId,
  viewerPosition,
  route,
  onPress,
  onMarkerPress,
  onPinDragEnd,
  onRegionChange,
}: MapCanvasProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { locations, buildMarker } = usePinIndex(pins, selectedPinId);
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const clusterIndexRef = useRef<ClusterIndex>(null);
  const [initialCamera] = useState(camera);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !mapRef.current || camera === initialCamera) return;
    moveCamera(mapRef.current, camera, isMotionReduced ? 0 : CAMERA_ANIMATION_MS);
  }, [camera, initialCamera, isMotionReduced, isReady]);

  // One memoised array, because the clustering library rebuilds its index for new children.
  const overlays = useMemo(() => {
    const markers = locations.map((location) => (
      <PinMarker key={location.id} pinId={location.id} coordinate={toLatLng(location)} />
    ));
    if (!route) return markers;
    const coordinates = route.map(toLatLng);
    return [
      ...markers,
      <Polyline
        key="route-casing"
        coordinates={coordinates}
        strokeColor={colors.surface}
        strokeWidth={ROUTE_CASING_WIDTH}
      />,
      <Polyline
        key="route"
        coordinates={coordinates}
        strokeColor={colors.primary}
        strokeWidth={ROUTE_WIDTH}
        zIndex={1}
      />,
    ];
  }, [colors, locations, route]);

  function renderCluster({ id }: { id: number }): ReactElement | null {
    const clusterIndex = clusterIndexRef.current;
    return clusterIndex && <ClusterMarker key={id} clusterIndex={clusterIndex} clusterId={id} />;
  }

  const isInteractive = interaction !== 'none';

  return (
    <MarkerStateContext value={{ buildMarker, onMarkerPress, onPinDragEnd }}>
      <ClusteredMapView
        ref={mapRef}
        accessibilityLabel={accessibilityLabel}
        style={StyleSheet.absoluteFill}
        initialRegion={toNativeRegion(initialCamera.region)}
        // Android throws when the padding changes before the map is ready.
        mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        customMapStyle={buildGoogleMapStyle(getMapColors(isDark))}
        showsUserLocation={Boolean(viewerPosition)}
        showsMyLocationButton={false}
        showsPointsOfInterests={false}
        showsIndoors={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        rotateEnabled={false}
        pitchEnabled={false}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        clusteringEnabled={Boolean(onMarkerPress)}
        radius={CLUSTER_RADIUS}
        // The library's layout animation would apply to every view of the next commit.
        animationEnabled={false}
        // Its spiral omits pins when two clusters are in view; `onMarkerPress` reaches them all.
        spiralEnabled={false}
        superClusterRef={clusterIndexRef}
        renderCluster={renderCluster}
        onMapReady={() => setIsReady(true)}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== 'marker-press') {
            onPress?.(toCoordinates(nativeEvent.coordinate));
          }
        }}
        onRegionChangeComplete={(region) => onRegionChange?.(toMapRegion(region))}
      >
        {overlays}
      </ClusteredMapView>
    </MarkerStateContext>
  );
}
