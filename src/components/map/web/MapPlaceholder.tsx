import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';

import { Banner } from '@/components/ui';
import { spacing, useTheme } from '@/theme';
import { getMapColors, type MapColors } from '@/theme/mapColors';

export const GRID_CELL_SIZE = 32;

/** The grid that stands in for map data, as CSS that react-native-web passes through. */
export function getGridStyle({ land, grid }: MapColors): ViewStyle {
  const gridLine = `${grid} 1px, transparent 1px`;
  return {
    backgroundColor: land,
    backgroundImage: `linear-gradient(${gridLine}), linear-gradient(90deg, ${gridLine})`,
    backgroundSize: `${GRID_CELL_SIZE}px ${GRID_CELL_SIZE}px`,
  };
}

interface MapPlaceholderProps {
  status: 'loading' | 'offline' | 'unsupported';
}

export function MapPlaceholder({ status }: MapPlaceholderProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.container, getGridStyle(getMapColors(isDark))]}>
      {status === 'loading' && (
        <ActivityIndicator aria-label="Loading the map" size="large" color={colors.primary} />
      )}
      {status === 'offline' && (
        <Banner variant="offline" message="The map appears when you’re back online." />
      )}
      {status === 'unsupported' && (
        <Banner
          variant="warning"
          message="This browser can’t draw maps. Turn on WebGL to see it."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
});
