import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui';
import { FALLBACK_CATEGORY_ID } from '@/domain/categories';
import { useCategory } from '@/hooks/places/useCategory';
import { radii, spacing } from '@/theme';

import { DetailLayout } from './DetailLayout';

const ACTION_COUNT = 4;

export function PlaceDetailSkeleton(): ReactNode {
  const category = useCategory(FALLBACK_CATEGORY_ID);
  return (
    <DetailLayout title="Place" category={category}>
      <SkeletonGroup label="Loading the place">
        <Skeleton width="60%" height={26} />
        <Skeleton width="85%" />
        <Skeleton width="70%" height={30} />
        <View style={styles.actions}>
          {Array.from({ length: ACTION_COUNT }, (_action, index) => (
            <Skeleton key={index} width={50} height={50} />
          ))}
        </View>
        <Skeleton width="45%" height={20} />
        <Skeleton height={76} radius={radii.tile} />
        <Skeleton height={168} radius={radii.card} />
      </SkeletonGroup>
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', justifyContent: 'space-around', paddingVertical: spacing.sm },
});
