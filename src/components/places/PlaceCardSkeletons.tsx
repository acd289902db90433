import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '@/components/ui';
import { spacing } from '@/theme';

import { PLACE_COVER_HEIGHT } from './PlaceCard';

const ROW_COUNT = 3;

export function PlaceCardSkeletons({ columnCount }: { columnCount: number }): ReactNode {
  return (
    <SkeletonGroup label="Loading places" style={styles.group}>
      {Array.from({ length: ROW_COUNT }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <Card key={columnIndex} style={styles.card} contentStyle={styles.content}>
              <Skeleton height={PLACE_COVER_HEIGHT} radius={0} />
              <View style={styles.lines}>
                <Skeleton width="60%" height={18} />
                <Skeleton width="30%" height={12} />
                <Skeleton width="45%" height={16} />
              </View>
            </Card>
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.lg },
  card: { flex: 1 },
  content: { padding: 0 },
  lines: { gap: 10, padding: 14 },
});
