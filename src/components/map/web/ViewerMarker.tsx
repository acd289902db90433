import { Marker } from '@vis.gl/react-maplibre';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@/domain/distance';
import { radii, useTheme } from '@/theme';
import { VIEWER_DOT_COLOR } from '@/theme/mapColors';

export function ViewerMarker({ position }: { position: Coordinates }): ReactElement {
  const { colors } = useTheme();
  return (
    <Marker latitude={position.lat} longitude={position.lng} style={{ pointerEvents: 'none' }}>
      <View role="img" aria-label="Your position" style={styles.bounds}>
        <View style={[StyleSheet.absoluteFill, styles.circle, styles.halo]} />
        <View style={[styles.circle, styles.dot, { borderColor: colors.onArtwork }]} />
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  bounds: { padding: 13 },
  circle: { borderRadius: radii.round, backgroundColor: VIEWER_DOT_COLOR },
  halo: { opacity: 0.2 },
  dot: { width: 18, height: 18, borderWidth: 3 },
});
