import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGridColumnCount } from '@/components/lists/cardGrid';
import { Skeleton, SkeletonGrid } from '@/components/ui';
import { spacing } from '@/theme';

import { PLACE_COVER_HEIGHT } from './PlaceCard';

export function PlaceCardSkeletons(): ReactNode {
  const columnCount = useGridColumnCount();
  return (
    <SkeletonGrid label="Loading places" rowCount={3} columnCount={columnCount} style={styles.grid}>
      <Skeleton height={PLACE_COVER_HEIGHT} radius={0} />
      <View style={styles.lines}>
        <Skeleton width="60%" height={18} />
        <Skeleton width="30%" height={12} />
        <Skeleton width="45%" height={16} />
      </View>
    </SkeletonGrid>
  );
}

const styles = StyleSheet.create({
  grid: { paddingTop: spacing.sm },
  lines: { gap: 10, padding: 14 },
});
