import { createContext, type ReactElement, use, useMemo } from 'react';
import { View } from 'react-native';
import { type LatLng, Marker } from 'react-native-maps';
import type Supercluster from 'supercluster';

import type { PinIndex } from '@/hooks/map/usePinIndex';
import { useTheme } from '@/theme';

import { getMarkerZIndex } from './mapMetrics';
import type { MapCanvasProps } from './mapTypes';
import { getMarkerHeight, getMarkerLabel, MarkerGlyph } from './MarkerGlyph';
import { toCoordinates, toLatLng } from './nativeCoordinates';

export type ClusterIndex = Supercluster<PinMarkerProps>;

type MarkerState = Pick<PinIndex, 'buildMarker'> &
  Pick<MapCanvasProps, 'onMarkerPress' | 'onPinDragEnd'>;

/**
 * The clustering library rebuilds its index whenever a marker element changes, so everything but
 * a marker's id and coordinate reaches it through this context.
 */
export const MarkerStateContext = createContext<MarkerState>({ buildMarker: () => null });

function NativeMarker({ pinIds }: { pinIds: readonly string[] }): ReactElement | null {
  const { isDark } = useTheme();
  const { buildMarker, onMarkerPress, onPinDragEnd } = use(MarkerStateContext);
  const marker = buildMarker(pinIds);
  if (!marker) return null;

  const { leadPin, isSelected } = marker;
  const { icon, owner, likeInCount } = leadPin;

  return (
    <Marker
      // A mounted marker keeps its z-index and bitmap on Android, and never shrinks on iOS.
      key={[icon, owner, likeInCount, pinIds.length, isSelected, isDark].join()}
      coordinate={toLatLng(leadPin)}
      // Google Maps anchors the bottom centre by default; Apple Maps anchors the middle.
      centerOffset={{ x: 0, y: -getMarkerHeight(marker) / 2 }}
      zIndex={getMarkerZIndex(marker)}
      draggable={Boolean(onPinDragEnd)}
      isPreselected={Boolean(onPinDragEnd)}
      stopPropagation
      onPress={() => onMarkerPress?.(marker)}
      onDragEnd={({ nativeEvent }) => onPinDragEnd?.(toCoordinates(nativeEvent.coordinate))}
    >
      {/* Neither map passes a marker's own accessibility props to the view that it displays. */}
      <View
        accessible
        role={onMarkerPress ? 'button' : 'img'}
        aria-label={getMarkerLabel(marker)}
        aria-selected={isSelected}
        collapsable={false}
      >
        <MarkerGlyph marker={marker} />
      </View>
    </Marker>
  );
}

interface PinMarkerProps {
  pinId: string;
  /** Read by the clustering library, which recognises a marker by this prop. */
  coordinate: LatLng;
}

export function PinMarker({ pinId }: PinMarkerProps): ReactElement {
  return <NativeMarker pinIds={[pinId]} />;
}

interface ClusterMarkerProps {
  clusterIndex: ClusterIndex;
  clusterId: number;
}

function listPinIds({ clusterIndex, clusterId }: ClusterMarkerProps): string[] {
  try {
    return clusterIndex.getLeaves(clusterId, Infinity).map(({ properties }) => properties.pinId);
  } catch {
    // A region change during a rebuild makes the library render ids of its previous index.
    return [];
  }
}

export function ClusterMarker({ clusterIndex, clusterId }: ClusterMarkerProps): ReactElement {
  const pinIds = useMemo(() => listPinIds({ clusterIndex, clusterId }), [clusterIndex, clusterId]);
  return <NativeMarker pinIds={pinIds} />;
}
