import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/api/types';
import { Touchable } from '@/components/ui';
import { getRegionAround } from '@/domain/mapRegions';
import { usePlacePins } from '@/hooks/map/usePlacePins';
import { radii } from '@/theme';

import { MapCanvas } from './MapCanvas';
import { MapFrame } from './MapFrame';

const SNIPPET_SIDE_METERS = 260;

interface MapSnippetProps {
  place: Place;
  /** Makes the whole snippet one button, named `label`. */
  action?: { label: string; onPress: () => void };
}

/** A static map of the streets around `place`. */
export function MapSnippet({ place, action }: MapSnippetProps): ReactElement {
  const { lat, lng } = place;
  const pins = usePlacePins(place);
  const camera = useMemo(
    () => ({ region: getRegionAround({ lat, lng }, SNIPPET_SIDE_METERS) }),
    [lat, lng],
  );

  return (
    <MapFrame style={styles.frame}>
      <View style={[StyleSheet.absoluteFill, styles.map]}>
        <MapCanvas
          accessibilityLabel={`Map around ${place.name}`}
          camera={camera}
          interaction="none"
          pins={pins}
        />
      </View>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.target} />
      )}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  frame: { height: 168 },
  map: { pointerEvents: 'none' },
  target: { flex: 1, borderRadius: radii.card, outlineOffset: -3 },
});
