import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { MapMarker, MapPin } from '@/components/map/mapTypes';
import { isWithinDistance } from '@/domain/distance';
import { getEnclosingRegion, isInRegion, scaleRegion } from '@/domain/mapRegions';
import type { Venue } from '@/domain/venues';

import type { MapCameraControls } from './useMapCamera';

/** Pins this close may stay clustered at the highest zoom, so the preview pages through them. */
const SAME_POSITION_METERS = 20;
/** The view centres on the lead pin, which can be at an edge of its cluster. */
const CLUSTER_FIT_OPTIONS = { scale: 2.6, minSideMeters: 60 };
/** The fractions of the map's height and width that the controls and the preview leave uncovered. */
const UNCOVERED_AREA = { height: 0.42, width: 0.8, centerOffset: 0.09 };

interface PinSelection {
  /** The selected venues that still exist and pass the filters. A like-in does not reorder them. */
  selectedVenues: readonly Venue[];
  /** Previews the pin that `marker` shows, and zooms in when that separates its pins. */
  openMarker: (marker: MapMarker) => void;
  clearSelection: () => void;
}

export function usePinSelection(
  venues: readonly Venue[],
  pins: readonly MapPin[],
  { visibleRegion, showRegion, panTo }: MapCameraControls,
): PinSelection {
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const selectedVenues = useMemo(() => {
    if (selectedIds.length === 0) return [];
    const venuesById = new Map(venues.map((venue) => [venue.id, venue]));
    return selectedIds.flatMap((id) => venuesById.get(id) ?? []);
  }, [selectedIds, venues]);
  const hasSelection = selectedVenues.length > 0;

  useFocusEffect(
    useCallback(() => {
      if (!hasSelection || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds([]);
        return true;
      });
      return () => subscription.remove();
    }, [hasSelection]),
  );

  function panToUncoveredArea(pin: MapPin): void {
    const { lat, lng, latDelta, lngDelta } = visibleRegion;
    const uncoveredRegion = {
      lat: lat + latDelta * UNCOVERED_AREA.centerOffset,
      lng,
      latDelta: latDelta * UNCOVERED_AREA.height,
      lngDelta: lngDelta * UNCOVERED_AREA.width,
    };
    if (!isInRegion(pin, uncoveredRegion)) panTo(pin);
  }

  function zoomToCluster(leadPin: MapPin, members: readonly MapPin[]): void {
    const { latDelta, lngDelta } = getEnclosingRegion(members, CLUSTER_FIT_OPTIONS);
    // A cluster can be nearly as large as the view, and every press must still zoom in.
    const maxScale = Math.min(visibleRegion.latDelta / latDelta, visibleRegion.lngDelta / lngDelta);
    const region = { lat: leadPin.lat, lng: leadPin.lng, latDelta, lngDelta };
    showRegion(scaleRegion(region, Math.min(1, maxScale / 2)));
  }

  function openMarker({ pinIds, leadPin, showsLeadPin }: MapMarker): void {
    const memberIds = new Set(pinIds);
    const members = pins.filter(({ id }) => memberIds.has(id));
    if (members.every((pin) => isWithinDistance(leadPin, pin, SAME_POSITION_METERS))) {
      setSelectedIds(members.map(({ id }) => id));
      panToUncoveredArea(leadPin);
    } else {
      setSelectedIds(showsLeadPin ? [leadPin.id] : []);
      zoomToCluster(leadPin, members);
    }
  }

  return { selectedVenues, openMarker, clearSelection: () => setSelectedIds([]) };
}
