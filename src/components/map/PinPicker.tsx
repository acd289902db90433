import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Icon } from '@/components/ui';
import type { Coordinates } from '@/domain/distance';
import { getRegionAround, isCenteredOn, type MapRegion, WORLD_REGION } from '@/domain/mapRegions';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { usePreference } from '@/store';
import { spacing, useTheme } from '@/theme';

import { MapCanvas } from './MapCanvas';
import { MapFrame } from './MapFrame';
import type { MapPin } from './mapTypes';
import { ZoomButtons } from './ZoomButtons';

const STREET_SIDE_METERS = 300;
const CITY_SIDE_METERS = 1600;
/** In a wider view, the centre is too imprecise to offer as a position. */
const MAX_PICKABLE_LNG_DELTA = 5;

interface PinPickerProps {
  /** Null until the pin is placed. The map follows a change that the user did not make on it. */
  position: Coordinates | null;
  /** Called only for the user's own tap, drag or key press, with a longitude in [-180, 180]. */
  onChange: (position: Coordinates) => void;
  /** Moves the map to a city, and leaves the pin where it is. */
  cityCenter?: Coordinates | null;
  onChooseCity: () => void;
  viewerPosition?: Coordinates | null;
  /** The category icon on the pin. */
  icon: string;
  hasError?: boolean;
}

function isSamePosition(a: Coordinates | null, b: Coordinates | null): boolean {
  return a?.lat === b?.lat && a?.lng === b?.lng;
}

/**
 * A small map for a form. The user taps it, drags the pin, or pans (also with the arrow keys) and
 * presses "Put pin here".
 */
export function PinPicker({
  position,
  onChange,
  cityCenter = null,
  onChooseCity,
  viewerPosition,
  icon,
  hasError = false,
}: PinPickerProps): ReactElement {
  const { colors, shadows } = useTheme();
  const frameRef = useRef<View>(null);
  const [lastMapArea] = usePreference('lastMapArea');
  const { camera, visibleRegion, setVisibleRegion, showRegion, panTo, scaleBy } = useMapCamera(
    (): MapRegion => {
      if (position) return getRegionAround(position, STREET_SIDE_METERS);
      if (cityCenter) return getRegionAround(cityCenter, CITY_SIDE_METERS);
      return lastMapArea ?? WORLD_REGION;
    },
  );

  const [shownCityCenter, setShownCityCenter] = useState(cityCenter);
  if (!isSamePosition(cityCenter, shownCityCenter)) {
    setShownCityCenter(cityCenter);
    if (cityCenter) showRegion(getRegionAround(cityCenter, CITY_SIDE_METERS));
  }

  const [pickedPosition, setPickedPosition] = useState<Coordinates | null>(null);
  const [shownPosition, setShownPosition] = useState(position);
  if (!isSamePosition(position, shownPosition)) {
    setShownPosition(position);
    if (position && isSamePosition(position, pickedPosition)) panTo(position);
    else if (position) showRegion(getRegionAround(position, STREET_SIDE_METERS));
  }

  function pickPosition({ lat, lng }: Coordinates): void {
    setPickedPosition({ lat, lng });
    onChange({ lat, lng });
  }

  function pickCenter(): void {
    pickPosition(visibleRegion);
    // The pressed button disappears, and keyboard focus would return to the top of the page.
    frameRef.current?.focus();
  }

  const pins = useMemo((): MapPin[] => {
    if (!shownPosition) return [];
    const { lat, lng } = shownPosition;
    return [
      { id: 'pin', lat, lng, icon, owner: 'viewer', likeInCount: 0, accessibilityLabel: 'Pin' },
    ];
  }, [icon, shownPosition]);

  const isZoomedOut = visibleRegion.lngDelta > MAX_PICKABLE_LNG_DELTA;
  const buttonStyle = [styles.button, { boxShadow: shadows.raised }];
  const isPinCentered = position !== null && isCenteredOn(visibleRegion, position);

  return (
    <MapFrame
      ref={frameRef}
      tabIndex={-1}
      style={[styles.frame, hasError && { borderColor: colors.error }]}
    >
      <MapCanvas
        accessibilityLabel="Map for placing the pin"
        camera={camera}
        interaction="embedded"
        pins={pins}
        viewerPosition={viewerPosition}
        onPress={pickPosition}
        onPinDragEnd={pickPosition}
        onRegionChange={setVisibleRegion}
      />
      {isZoomedOut && (
        <Button
          size="small"
          icon="magnify"
          label="Find a city"
          onPress={onChooseCity}
          style={buttonStyle}
        />
      )}
      {!isZoomedOut && !isPinCentered && (
        <>
          <View style={[StyleSheet.absoluteFill, styles.crosshair]}>
            <Icon name="crosshairs" size={32} color="textHeading" />
          </View>
          <Button
            size="small"
            icon="map-marker"
            label="Put pin here"
            onPress={pickCenter}
            style={buttonStyle}
          />
        </>
      )}
      <ZoomButtons onScale={scaleBy} style={styles.zoomButtons} />
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  frame: { height: 232, outlineWidth: 0, outlineStyle: 'solid' },
  crosshair: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  button: { position: 'absolute', top: spacing.md, left: spacing.md, maxWidth: '70%' },
  zoomButtons: { position: 'absolute', top: spacing.md, right: spacing.md },
});
