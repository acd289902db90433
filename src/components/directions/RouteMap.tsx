import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place, Route } from '@/api/types';
import { MapCanvas } from '@/components/map/MapCanvas';
import type { Coordinates } from '@/domain/distance';
import { getEnclosingRegion, padRegion } from '@/domain/mapRegions';
import { getRouteCoordinates } from '@/domain/routes';
import { usePlacePins } from '@/hooks/map/usePlacePins';

const FIT_OPTIONS = { scale: 1, minSideMeters: 300 };
/** In points. A pin extends upwards from its position, and the header's wave overlaps the map. */
const PADDING = { top: 76, bottom: 44, horizontal: 48 };
/** The padding shrinks on a map smaller than this, and before the first layout. */
const MIN_MAP_SIDE = 140;

interface RouteMapProps {
  place: Place;
  origin: Coordinates | null;
  route: Route | null;
  bottomInset: number;
}

/** Frames the place, the viewer and the route, if there is one. */
export function RouteMap({ place, origin, route, bottomInset }: RouteMapProps): ReactElement {
  const { lat, lng } = place;
  const pins = usePlacePins(place);
  const [mapSize, setMapSize] = useState({ width: 0, height: 0 });
  const line = useMemo(() => (route ? getRouteCoordinates(route) : undefined), [route]);

  const camera = useMemo(() => {
    const positions = [{ lat, lng }, ...(origin ? [origin] : []), ...(line ?? [])];
    const height = Math.max(MIN_MAP_SIDE, mapSize.height - bottomInset);
    const region = padRegion(getEnclosingRegion(positions, FIT_OPTIONS), {
      top: PADDING.top / height,
      bottom: PADDING.bottom / height,
      horizontal: PADDING.horizontal / Math.max(MIN_MAP_SIDE, mapSize.width),
    });
    return { region };
  }, [bottomInset, lat, line, lng, mapSize.height, mapSize.width, origin]);

  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setMapSize(nativeEvent.layout)}>
      <MapCanvas
        accessibilityLabel={`Map of the ${route ? 'route to' : 'area around'} ${place.name}`}
        camera={camera}
        interaction="full"
        pins={pins}
        bottomInset={bottomInset}
        viewerPosition={origin}
        route={line}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
