import { Marker } from '@vis.gl/react-maplibre';
import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Supercluster from 'supercluster';

import { Touchable } from '@/components/ui';
import { wrapLongitude } from '@/domain/distance';
import { type MapRegion, scaleRegion } from '@/domain/mapRegions';
import { type PinLocation, usePinIndex } from '@/hooks/map/usePinIndex';
import { radii } from '@/theme';

import { CLUSTER_RADIUS, getMarkerZIndex } from '@/components/map/mapMetrics';
import type { MapCanvasProps, MapMarker } from '@/components/map/mapTypes';
import { getMarkerLabel, MarkerGlyph } from '@/components/map/MarkerGlyph';
import { toBoundingBox } from './regionBounds';

export const MAX_ZOOM = 19;
/** Markers just outside the viewport are rendered too, so that they pan in with the map. */
const OVERSCAN_SCALE = 1.4;

export interface Viewport {
  region: MapRegion;
  zoom: number;
}

type ClusterIndex = Supercluster<{ pinId: string }>;

function buildClusterIndex(locations: readonly PinLocation[]): ClusterIndex {
  return new Supercluster<{ pinId: string }>({ radius: CLUSTER_RADIUS, maxZoom: MAX_ZOOM }).load(
    locations.map(({ id, lat, lng }) => ({
      type: 'Feature',
      properties: { pinId: id },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  );
}

/** One array of pin ids for each marker. */
function groupPinIds(clusterIndex: ClusterIndex, { region, zoom }: Viewport): string[][] {
  const boundingBox = toBoundingBox(scaleRegion(region, OVERSCAN_SCALE));
  return clusterIndex.getClusters(boundingBox, zoom).map(({ properties }) => {
    if ('pinId' in properties) return [properties.pinId];
    const leaves = clusterIndex.getLeaves(properties.cluster_id, Infinity);
    return leaves.map((leaf) => leaf.properties.pinId);
  });
}

interface WebMarkerProps extends Pick<MapCanvasProps, 'onMarkerPress' | 'onPinDragEnd'> {
  marker: MapMarker;
}

function WebMarker({ marker, onMarkerPress, onPinDragEnd }: WebMarkerProps): ReactElement {
  const glyph = <MarkerGlyph marker={marker} />;
  return (
    <Marker
      latitude={marker.leadPin.lat}
      longitude={marker.leadPin.lng}
      anchor="bottom"
      style={{ zIndex: getMarkerZIndex(marker) }}
      draggable={Boolean(onPinDragEnd)}
      onDragEnd={({ lngLat }) =>
        onPinDragEnd?.({ lat: lngLat.lat, lng: wrapLongitude(lngLat.lng) })
      }
    >
      {onMarkerPress ? (
        <Touchable
          aria-label={getMarkerLabel(marker)}
          aria-expanded={marker.isSelected}
          onPress={() => onMarkerPress(marker)}
          style={{ borderRadius: marker.showsLeadPin ? radii.input : radii.round }}
        >
          {glyph}
        </Touchable>
      ) : (
        <View role="img" aria-label={getMarkerLabel(marker)}>
          {glyph}
        </View>
      )}
    </Marker>
  );
}

type ClusteredMarkersProps = { viewport: Viewport } & Pick<
  MapCanvasProps,
  'pins' | 'selectedPinId' | 'onMarkerPress' | 'onPinDragEnd'
>;

/** The pins and clusters in and around `viewport`. */
export const ClusteredMarkers = memo(function ClusteredMarkers({
  viewport,
  pins,
  selectedPinId,
  ...callbacks
}: ClusteredMarkersProps): ReactElement[] {
  const { locations, buildMarker } = usePinIndex(pins, selectedPinId);
  const clusterIndex = useMemo(() => buildClusterIndex(locations), [locations]);
  const pinIdGroups = useMemo(() => groupPinIds(clusterIndex, viewport), [clusterIndex, viewport]);

  return pinIdGroups
    .flatMap((pinIds) => buildMarker(pinIds) ?? [])
    .map((marker) => <WebMarker key={marker.leadPin.id} marker={marker} {...callbacks} />);
});
