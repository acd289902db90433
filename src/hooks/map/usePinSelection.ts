import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { MapPin } from '@/components/map/mapTypes';
import { isWithinDistance } from '@/domain/distance';
import { getEnclosingRegion, isInRegion, scaleRegion } from '@/domain/mapRegions';
import type { Venue } from '@/domain/venues';

import type { MapCameraControls } from './useMapCamera';

/** Pins this close may stay clustered at the highest zoom, so the preview pages through them. */
const SAME_POSITION_METERS = 20;
const CLUSTER_FIT_OPTIONS = { scale: 1.8, minSideMeters: 60 };
/** The fractions of the map's height and width that the controls and the preview leave uncovered. */
const UNCOVERED_AREA = { height: 0.42, width: 0.8, centerOffset: 0.09 };

export interface PinSelection {
  /** Those that still exist and pass the filters. A like-in does not reorder them. */
  selectedVenues: readonly Venue[];
  selectPin: (pinId: string) => void;
  openCluster: (pinIds: string[]) => void;
  clearSelection: () => void;
}

export function usePinSelection(
  venues: readonly Venue[],
  pins: readonly MapPin[],
  { visibleRegion, showRegion, panTo }: MapCameraControls,
): PinSelection {
  const [pressedIds, setPressedIds] = useState<readonly string[]>([]);
  const selectedVenues = useMemo(() => {
    if (pressedIds.length === 0) return [];
    const venuesById = new Map(venues.map((venue) => [venue.id, venue]));
    return pressedIds.flatMap((id) => venuesById.get(id) ?? []);
  }, [pressedIds, venues]);
  const hasSelection = selectedVenues.length > 0;

  useFocusEffect(
    useCallback(() => {
      if (!hasSelection || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setPressedIds([]);
        return true;
      });
      return () => subscription.remove();
    }, [hasSelection]),
  );

  function selectPins(members: readonly MapPin[]): void {
    setPressedIds(members.map(({ id }) => id));
    const { lat, lng, latDelta, lngDelta } = visibleRegion;
    const uncoveredRegion = {
      lat: lat + latDelta * UNCOVERED_AREA.centerOffset,
      lng,
      latDelta: latDelta * UNCOVERED_AREA.height,
      lngDelta: lngDelta * UNCOVERED_AREA.width,
    };
    if (members[0] && !isInRegion(members[0], uncoveredRegion)) panTo(members[0]);
  }

  function openCluster(pinIds: string[]): void {
    const memberIds = new Set(pinIds);
    const members = pins.filter(({ id }) => memberIds.has(id));
    const [first] = members;
    if (!first || members.every((pin) => isWithinDistance(first, pin, SAME_POSITION_METERS))) {
      selectPins(members);
      return;
    }
    setPressedIds([]);
    const region = getEnclosingRegion(members, CLUSTER_FIT_OPTIONS);
    // A cluster can be nearly as large as the view, and every press must still zoom in.
    const maxScale = Math.min(
      visibleRegion.latDelta / region.latDelta,
      visibleRegion.lngDelta / region.lngDelta,
    );
    showRegion(scaleRegion(region, Math.min(1, maxScale / 2)));
  }

  return {
    selectedVenues,
    selectPin: (pinId) => selectPins(pins.filter(({ id }) => id === pinId)),
    openCluster,
    clearSelection: () => setPressedIds([]),
  };
}
