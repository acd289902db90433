import { createContext, use, type ReactElement } from 'react';
import { View } from 'react-native';
import { type LatLng, Marker } from 'react-native-maps';

import { type Coordinates, wrapLongitude } from '@/domain/distance';

import { ClusterGlyph, getClusterLabel } from './ClusterGlyph';
import { getPinZIndex } from './mapMetrics';
import type { MapCanvasProps, MapPin } from './mapTypes';
import { measurePin, PinGlyph } from './PinGlyph';

interface PinState extends Pick<MapCanvasProps, 'selectedPinId' | 'onPinPress' | 'onPinDragEnd'> {
  pinsById: ReadonlyMap<string, MapPin>;
}

/**
 * The clustering library rebuilds its index whenever a marker element changes, so everything but
 * a marker's id and coordinate reaches it through this context.
 */
export const PinStateContext = createContext<PinState>({ pinsById: new Map() });

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: wrapLongitude(longitude) };
}

interface PinMarkerProps {
  pinId: string;
  /** The clustering library recognises a marker by this prop. */
  coordinate: LatLng;
}

export function PinMarker({ pinId, coordinate }: PinMarkerProps): ReactElement | null {
  const { pinsById, selectedPinId, onPinPress, onPinDragEnd } = use(PinStateContext);
  const pin = pinsById.get(pinId);
  if (!pin) return null;

  const { icon, owner, likeInCount } = pin;
  const isSelected = pinId === selectedPinId;

  return (
    <Marker
      // A mounted marker keeps its z-index and bitmap on Android, and never shrinks on iOS.
      key={`${icon} ${owner} ${likeInCount} ${isSelected}`}
      coordinate={coordinate}
      // Google Maps anchors the bottom centre by default; Apple Maps anchors the middle.
      centerOffset={{ x: 0, y: -measurePin(likeInCount, isSelected).height / 2 }}
      zIndex={getPinZIndex(likeInCount, isSelected)}
      draggable={Boolean(onPinDragEnd)}
      isPreselected={Boolean(onPinDragEnd)}
      stopPropagation
      onPress={() => onPinPress?.(pinId)}
      onDragEnd={({ nativeEvent }) => onPinDragEnd?.(toCoordinates(nativeEvent.coordinate))}
    >
      {/* Neither map passes a marker's own accessibility props to the view that it displays. */}
      <View
        accessible
        role={onPinPress ? 'button' : 'img'}
        aria-label={pin.accessibilityLabel}
        aria-selected={isSelected}
        collapsable={false}
      >
        <PinGlyph {...{ icon, owner, likeInCount, isSelected }} />
      </View>
    </Marker>
  );
}

interface ClusterMarkerProps {
  coordinate: LatLng;
  pinCount: number;
  onPress: () => void;
}

export function ClusterMarker({ coordinate, pinCount, onPress }: ClusterMarkerProps): ReactElement {
  return (
    <Marker
      key={pinCount}
      coordinate={coordinate}
      anchor={{ x: 0.5, y: 0.5 }}
      stopPropagation
      onPress={onPress}
    >
      <View accessible role="button" aria-label={getClusterLabel(pinCount)} collapsable={false}>
        <ClusterGlyph pinCount={pinCount} />
      </View>
    </Marker>
  );
}
