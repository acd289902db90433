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
  /** Memoise the array. Overlapping pins merge into clusters. */
  pins: readonly MapPin[];
  /** The points of the map's bottom edge that other content covers. */
  bottomInset?: number;
  selectedPinId?: string | null;
  viewerPosition?: Coordinates | null;
  /** Memoise the array. */
  route?: readonly Coordinates[];
  /** Longitudes are within [-180, 180] in every callback. */
  onPress?: (position: Coordinates) => void;
  /** Makes the pins buttons. */
  onPinPress?: (pinId: string) => void;
  /** Makes the pins draggable. */
  onPinDragEnd?: (position: Coordinates) => void;
  /** Required for a map with more than one pin. */
  onClusterPress?: (pinIds: string[]) => void;
  /** Called when the map comes to rest. */
  onRegionChange?: (region: MapRegion) => void;
}
