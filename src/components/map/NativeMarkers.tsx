import { createContext, type ReactElement, useContext } from 'react';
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
  const { pinsById, selectedPinId, onPinPress, onPinDragEnd } = useContext(PinStateContext);
  const pin = pinsById.get(pinId);
  if (!pin) return null;

  const { icon, owner, likeInCount } = pin;
  const isSelected = pinId === selectedPinId;

  return (
    <Marker
      accessible
      accessibilityRole={onPinPress ? 'button' : 'image'}
      accessibilityLabel={pin.accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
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
      {/* Android draws the glyph into a bitmap, which it redraws only for a new child or layout. */}
      <PinGlyph
        key={`${icon} ${owner} ${likeInCount} ${isSelected}`}
        {...{ icon, owner, likeInCount, isSelected }}
      />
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
      accessible
      accessibilityRole="button"
      accessibilityLabel={getClusterLabel(pinCount)}
      coordinate={coordinate}
      anchor={{ x: 0.5, y: 0.5 }}
      stopPropagation
      onPress={onPress}
    >
      <ClusterGlyph key={pinCount} pinCount={pinCount} />
    </Marker>
  );
}
