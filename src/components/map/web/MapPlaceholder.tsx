import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui';
import { spacing, useTheme } from '@/theme';
import { getMapColors } from '@/theme/mapColors';

import { getGridStyle } from './grid';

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
