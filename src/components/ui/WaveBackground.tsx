import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { FocusedStatusBar } from './FocusedStatusBar';
import { IconPattern } from './IconPattern';

const WAVE_LENGTH = 40;
const WAVE_HEIGHT = 10;
const PATTERN_ICONS = [
  'silverware-fork-knife',
  'map-marker',
  'coffee',
  'heart',
  'glass-cocktail',
  'bank',
] as const;

function buildWavePath(width: number): string {
  const amplitude = WAVE_HEIGHT - 2;
  const period = `c8 0 12 ${amplitude} 20 ${amplitude}s12 ${-amplitude} 20 ${-amplitude}`;
  return `M0 0v1.5${period.repeat(Math.ceil(width / WAVE_LENGTH))}V0Z`;
}

interface WaveBackgroundProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The patterned blue area under the status bar. Its wave overlaps the content that follows. */
export function WaveBackground({ children, style }: WaveBackgroundProps): ReactNode {
  const { headerGradient } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  return (
    <View style={[styles.container, { paddingTop: insets.top }]}>
      <FocusedStatusBar contentStyle="light" />
      <LinearGradient colors={headerGradient} style={StyleSheet.absoluteFill} />
      <IconPattern icons={PATTERN_ICONS} opacity={0.09} />
      <View style={style}>{children}</View>
      <View aria-hidden style={styles.wave}>
        <Svg width={width} height={WAVE_HEIGHT}>
          <Path d={buildWavePath(width)} fill={headerGradient[1]} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { zIndex: 1 },
  wave: {
    position: 'absolute',
    left: 0,
    right: 0,
    // The one-point overlap hides the seam at fractional pixel ratios.
    bottom: 1 - WAVE_HEIGHT,
    height: WAVE_HEIGHT,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
