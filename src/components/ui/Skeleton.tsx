import { useEffect, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing, useTheme } from '@/theme';

import { Card } from './Card';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.round,
}: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.skeleton }} />;
}

interface SkeletonGroupProps {
  /** The accessible name, such as "Loading places". */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses its children and presents them to screen readers as one progress indicator. */
export function SkeletonGroup({ label, style, children }: SkeletonGroupProps): ReactNode {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonGridProps extends SkeletonGroupProps {
  rowCount: number;
  columnCount: number;
}

/** A grid of cards that each hold `children`. */
export function SkeletonGrid({
  rowCount,
  columnCount,
  children,
  ...groupProps
}: SkeletonGridProps): ReactNode {
  return (
    <SkeletonGroup {...groupProps}>
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.gridRow}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <Card key={columnIndex} style={styles.card} contentStyle={styles.cardContent}>
              {children}
            </Card>
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

interface SkeletonRowsProps {
  label: string;
  rowCount?: number;
  columnCount?: number;
}

export function SkeletonRows({
  label,
  rowCount = 4,
  columnCount = 1,
}: SkeletonRowsProps): ReactNode {
  return (
    <SkeletonGrid label={label} rowCount={rowCount} columnCount={columnCount}>
      <View style={styles.row}>
        <Skeleton width={56} height={56} radius={radii.tile} />
        <View style={styles.lines}>
          <Skeleton width="70%" height={16} />
          <Skeleton width="45%" height={12} />
        </View>
      </View>
    </SkeletonGrid>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  gridRow: { flexDirection: 'row', gap: spacing.lg },
  card: { flex: 1 },
  cardContent: { padding: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: 10 },
});
