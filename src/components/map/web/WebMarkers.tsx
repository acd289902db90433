import { Marker } from '@vis.gl/react-maplibre';
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Supercluster from 'supercluster';

import { Touchable } from '@/components/ui';
import { type Coordinates, wrapLongitude } from '@/domain/distance';
import { type MapRegion, scaleRegion } from '@/domain/mapRegions';
import { type PinLocation, usePinIndex } from '@/hooks/map/usePinIndex';
import { radii, useTheme } from '@/theme';
import { VIEWER_DOT_COLOR } from '@/theme/mapColors';

import { ClusterGlyph, getClusterLabel } from '@/components/map/ClusterGlyph';
import { CLUSTER_RADIUS, getPinZIndex } from '@/components/map/mapMetrics';
import type { MapCanvasProps, MapPin } from '@/components/map/mapTypes';
import { PinGlyph } from '@/components/map/PinGlyph';
import { toBoundingBox } from './regionBounds';

export const MAX_ZOOM = 19;
/** Markers just outside the viewport are rendered too, so that they pan in with the map. */
const OVERSCAN_SCALE = 1.4;

export interface Viewport {
  region: MapRegion;
  zoom: number;
}

function buildClusterIndex(locations: readonly PinLocation[]): Supercluster<{ pinId: string }> {
  return new Supercluster<{ pinId: string }>({ radius: CLUSTER_RADIUS, maxZoom: MAX_ZOOM }).load(
    locations.map(({ id, lat, lng }) => ({
      type: 'Feature',
      properties: { pinId: id },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  );
}

interface PinMarkerProps extends Pick<MapCanvasProps, 'onPinPress' | 'onPinDragEnd'> {
  pin: MapPin;
  isSelected: boolean;
}

function PinMarker({ pin, isSelected, onPinPress, onPinDragEnd }: PinMarkerProps): ReactElement {
  const glyph = <PinGlyph {...pin} isSelected={isSelected} />;
  return (
    <Marker
      latitude={pin.lat}
      longitude={pin.lng}
      anchor="bottom"
      style={{ zIndex: getPinZIndex(pin.likeInCount, isSelected) }}
      draggable={Boolean(onPinDragEnd)}
      onDragEnd={({ lngLat }) =>
        onPinDragEnd?.({ lat: lngLat.lat, lng: wrapLongitude(lngLat.lng) })
      }
    >
      {onPinPress ? (
        <Touchable
          aria-label={pin.accessibilityLabel}
          aria-expanded={isSelected}
          onPress={() => onPinPress(pin.id)}
          style={styles.pinTarget}
        >
          {glyph}
        </Touchable>
      ) : (
        <View role="img" aria-label={pin.accessibilityLabel}>
          {glyph}
        </View>
      )}
    </Marker>
  );
}

type ClusteredMarkersProps = { viewport: Viewport } & Pick<
  MapCanvasProps,
  'pins' | 'selectedPinId' | 'onPinPress' | 'onPinDragEnd' | 'onClusterPress'
>;

/** The pins and clusters in and around `viewport`. */
export const ClusteredMarkers = memo(function ClusteredMarkers({
  viewport,
  pins,
  selectedPinId,
  onClusterPress,
  ...pinCallbacks
}: ClusteredMarkersProps): (ReactElement | undefined)[] {
  const { pinsById, locations } = usePinIndex(pins);
  const clusterIndex = useMemo(() => buildClusterIndex(locations), [locations]);
  const boundingBox = toBoundingBox(scaleRegion(viewport.region, OVERSCAN_SCALE));

  return clusterIndex.getClusters(boundingBox, viewport.zoom).map(({ geometry, properties }) => {
    if ('pinId' in properties) {
      const pin = pinsById.get(properties.pinId);
      return (
        pin && (
          <PinMarker
            key={pin.id}
            pin={pin}
            isSelected={pin.id === selectedPinId}
            {...pinCallbacks}
          />
        )
      );
    }

    const { cluster_id: clusterId, point_count: pinCount } = properties;
    const [longitude = 0, latitude = 0] = geometry.coordinates;
    const listPinIds = (): string[] =>
      clusterIndex.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.pinId);
    return (
      <Marker key={clusterId} latitude={latitude} longitude={longitude}>
        <Touchable
          aria-label={getClusterLabel(pinCount)}
          onPress={() => onClusterPress?.(listPinIds())}
          style={styles.clusterTarget}
        >
          <ClusterGlyph pinCount={pinCount} />
        </Touchable>
      </Marker>
    );
  });
});

export function ViewerMarker({ position }: { position: Coordinates }): ReactElement {
  const { colors } = useTheme();
  const fill = { backgroundColor: VIEWER_DOT_COLOR };
  return (
    <Marker latitude={position.lat} longitude={position.lng} style={{ pointerEvents: 'none' }}>
      <View role="img" aria-label="Your position" style={styles.viewer}>
        <View style={[StyleSheet.absoluteFill, styles.viewerHalo, fill]} />
        <View style={[styles.viewerDot, fill, { borderColor: colors.onArtwork }]} />
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  pinTarget: { borderRadius: radii.input },
  clusterTarget: { borderRadius: radii.round },
  viewer: { padding: 13 },
  viewerHalo: { borderRadius: radii.round, opacity: 0.2 },
  viewerDot: { width: 18, height: 18, borderWidth: 3, borderRadius: radii.round },
});
