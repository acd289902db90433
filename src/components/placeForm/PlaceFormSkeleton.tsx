import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui';
import { radii, spacing } from '@/theme';

function FieldSkeleton({ inputHeight }: { inputHeight: number }): ReactElement {
  return (
    <View style={styles.field}>
      <Skeleton width={120} />
      <Skeleton height={inputHeight} radius={radii.input} />
    </View>
  );
}

/** The layout of `PlaceForm`, shown while the place loads. */
export function PlaceFormSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading the place" style={styles.group}>
      <Skeleton height={64} radius={radii.card} />
      <Skeleton height={140} radius={radii.card} />
      <FieldSkeleton inputHeight={50} />
      <FieldSkeleton inputHeight={76} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.lg },
  field: { gap: spacing.sm },
});
