import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { lightTheme } from '@/theme';

/** A pin with a heart-shaped hole, on a 100 × 100 grid. `assets/mark.svg` has the same outline. */
const MARK_PATH =
  'M50 17C37 17 27 27 27 40C27 54 41 72 48 81.5Q50 84 52 81.5C59 72 73 54 73 40C73 27 63 17 50 17Z' +
  'M50 52C43 46 38 42 38 36.5C38 32.8 40.9 30 44.5 30C46.8 30 48.8 31.1 50 33' +
  'C51.2 31.1 53.2 30 55.5 30C59.1 30 62 32.8 62 36.5C62 42 57 46 50 52Z';

/** The brand mark on its white tile, identical in both themes. */
export function PinfolkMark({ size = 88 }: { size?: number }): ReactNode {
  return (
    <View aria-hidden style={[styles.tile, { width: size, borderRadius: size * 0.3 }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={MARK_PATH} fill={lightTheme.colors.primary} fillRule="evenodd" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { backgroundColor: lightTheme.colors.surface, boxShadow: lightTheme.shadows.card },
});
