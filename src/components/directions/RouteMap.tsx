import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place, Route } from '@/api/types';
import { MapCanvas } from '@/components/map/MapCanvas';
import type { Coordinates } from '@/domain/distance';
import { getEnclosingRegion } from '@/domain/mapRegions';
import { getRouteCoordinates } from '@/domain/routes';
import { usePlacePins } from '@/hooks/map/usePlacePins';

const MIN_SIDE_METERS = 400;
/** Points kept free at each edge of the map, so that a pin at an end of the route shows whole. */
const EDGE_MARGIN = 64;
const MAX_FIT_SCALE = 2;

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
  const [shortSide, setShortSide] = useState(0);
  const line = useMemo(() => (route ? getRouteCoordinates(route) : undefined), [route]);

  const camera = useMemo(() => {
    const positions = [{ lat, lng }, ...(origin ? [origin] : []), ...(line ?? [])];
    const freeSide = shortSide - 2 * EDGE_MARGIN;
    const scale = freeSide > 0 ? Math.min(MAX_FIT_SCALE, shortSide / freeSide) : MAX_FIT_SCALE;
    return { region: getEnclosingRegion(positions, { scale, minSideMeters: MIN_SIDE_METERS }) };
  }, [lat, line, lng, origin, shortSide]);

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) =>
        setShortSide(Math.min(layout.width, layout.height - bottomInset))
      }
    >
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
