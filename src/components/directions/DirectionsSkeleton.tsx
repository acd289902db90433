import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui';
import { radii, spacing } from '@/theme';

import { DirectionsLayout } from './DirectionsLayout';

/** The layout of `PlaceDirections`, shown while the place loads. */
export function DirectionsSkeleton(): ReactElement {
  return (
    <DirectionsLayout map={<View style={styles.map} />}>
      <SkeletonGroup label="Loading the place" style={styles.group}>
        <View style={styles.destination}>
          <Skeleton width={48} height={48} radius={radii.input} />
          <View style={styles.lines}>
            <Skeleton width="55%" height={16} />
            <Skeleton width="70%" height={12} />
          </View>
        </View>
        <Skeleton height={44} />
        <Skeleton width={200} height={34} />
        <Skeleton height={52} />
      </SkeletonGroup>
    </DirectionsLayout>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  // The margin cancels the panel's padding above `footer`, so its height stays the same on load.
  group: { gap: spacing.lg, marginBottom: -spacing.xs },
  destination: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
