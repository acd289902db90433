import type { Coordinates } from '@/domain/distance';
import type { MapRegion } from '@/domain/mapRegions';

export interface PinAppearance {
  /** A MaterialCommunityIcons name. */
  icon: string;
  owner: 'viewer' | 'friend';
  likeInCount: number;
}

export interface MapPin extends Coordinates, PinAppearance {
  id: string;
  accessibilityLabel: string;
}

/** What the map draws at one position: a single pin, or a cluster of pins. */
export interface MapMarker {
  pinIds: readonly string[];
  /** The selected pin among `pinIds`, or else the highest ranked. The marker is at its position. */
  leadPin: MapPin;
  isSelected: boolean;
  /** False for a cluster that is drawn as a count only. */
  showsLeadPin: boolean;
}

export interface MapCamera {
  region: MapRegion;
  /** Pans to the centre of `region` and ignores its size. */
  keepsZoom?: boolean;
}

/** The one interface of the phone's map (`MapCanvas.tsx`) and the web's (`MapCanvas.web.tsx`). */
export interface MapCanvasProps {
  accessibilityLabel: string;
  /** The map opens here, and moves whenever it receives a different object. */
  camera: MapCamera;
  /** `embedded` leaves the web page's scroll gestures to the page. */
  interaction: 'full' | 'embedded' | 'none';
  /** Highest ranked first. Memoise the array. Overlapping pins merge into clusters. */
  pins: readonly MapPin[];
  /** The points of the map's bottom edge that other content covers. */
  bottomInset?: number;
  /** The points by which the web map raises its coverage caption, to clear a card. */
  captionOffset?: number;
  selectedPinId?: string;
  viewerPosition?: Coordinates | null;
  /** Memoise the array. */
  route?: readonly Coordinates[];
  /** Longitudes are within [-180, 180] in every callback. */
  onPress?: (position: Coordinates) => void;
  /** Makes the markers buttons. Required for a map with more than one pin. */
  onMarkerPress?: (marker: MapMarker) => void;
  /** Makes the pins draggable. */
  onPinDragEnd?: (position: Coordinates) => void;
  /** Called when the map comes to rest. */
  onRegionChange?: (region: MapRegion) => void;
}
